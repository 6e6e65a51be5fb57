import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CoverImage} from '../../components/CoverImage';
import {GoneState} from '../../components/EmptyState';
import {MenuCard} from '../../components/MenuCard';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {DINING_STYLE_LABELS, type Menu} from '../../entities/menu';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createChefQuery, createMenuQuery} from '../../services/coreQueries';
import {RADIUS} from '../../styles/tokens';
import {formatPrice} from '../../utils/formatMoney';
import {joinDetails} from '../../utils/formatText';
import {BookChefButton} from './BookChefButton';

function MenuPage({menu}: {menu: Menu}): ReactElement {
    const user = useUser();
    const chef = useQuery(createChefQuery(menu.chefId), {isOptional: true}).data;
    return (
        <Screen footer={chef && chef.id !== user.id && <BookChefButton chef={chef} menuId={menu.id} />}>
            <Column gap={8}>
                <CoverImage cover={menu.cover} style={styles.cover} />
                <Row wrap gap={6}>
                    {menu.diningStyles.map(style => (
                        <Tag key={style} label={DINING_STYLE_LABELS[style]} />
                    ))}
                </Row>
                <Text variant="display" role="heading">
                    {menu.title}
                </Text>
                <Text color="onSurfaceVariant">
                    {joinDetails(chef && `By ${chef.name}`, `${formatPrice(menu.pricePerSeatCents)} a seat`)}
                </Text>
            </Column>
            <Column gap={12}>
                <MenuCard menu={menu} allergens={user.allergies.allergens} />
                <Text variant="secondary">
                    The chef confirms the price in a proposal before you pay anything. Tell them about any food allergy
                    in your party.
                </Text>
            </Column>
        </Screen>
    );
}

export function ChefMenuScreen({menuId}: {menuId: string}): ReactElement {
    const gone = (
        <GoneState title="This menu is no longer offered." message="The chef has taken it off their kitchen page." />
    );
    return (
        <QueryScreen query={useQuery(createMenuQuery(menuId))} skeleton={<CardsSkeleton />} gone={gone}>
            {menu => <MenuPage menu={menu} />}
        </QueryScreen>
    );
}

const styles = StyleSheet.create({cover: {aspectRatio: 1.65, marginBottom: 8, borderRadius: RADIUS.card}});
