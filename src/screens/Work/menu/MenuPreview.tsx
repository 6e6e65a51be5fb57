import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CoverImage} from '../../../components/CoverImage';
import {MenuCard} from '../../../components/MenuCard';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {Tag, type TagProps} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {Cover} from '../../../entities/cover';
import {DINING_STYLE_LABELS, getDishes, type MenuContent} from '../../../entities/menu';
import {RADIUS} from '../../../styles/tokens';
import {formatPrice} from '../../../utils/formatMoney';

interface MenuPreviewProps {
    menu: MenuContent;
    cover: Cover;
    pricePerSeatCents: number;
    status?: TagProps;
}

/** A menu as guests see it. */
export function MenuPreview({menu, cover, pricePerSeatCents, status}: MenuPreviewProps): ReactElement {
    return (
        <Column gap={16}>
            <CoverImage cover={cover} style={styles.cover} />
            <Column gap={8}>
                <Row wrap gap={6}>
                    {status && <Tag {...status} />}
                    {menu.diningStyles.map(style => (
                        <Tag key={style} tone={status ? 'neutral' : 'positive'} label={DINING_STYLE_LABELS[style]} />
                    ))}
                </Row>
                <Text variant="display" role="heading">
                    {menu.title.trim() || 'Untitled menu'}
                </Text>
                {pricePerSeatCents > 0 && (
                    <Text color="onSurfaceVariant">
                        <Text variant="title">{formatPrice(pricePerSeatCents)}</Text> a seat
                    </Text>
                )}
            </Column>
            {getDishes(menu).length > 0 ? (
                <MenuCard menu={menu} />
            ) : (
                <Notice icon="silverware-fork-knife" message="Add a dish and the menu card appears here." />
            )}
        </Column>
    );
}

const styles = StyleSheet.create({cover: {aspectRatio: 1.9, borderRadius: RADIUS.card}});
