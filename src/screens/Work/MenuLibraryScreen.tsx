import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CoverThumbnail} from '../../components/CoverImage';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Menu} from '../../entities/menu';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createMenuLibraryQuery} from '../../services/menus';
import {formatMenuSize} from '../../utils/formatMenu';
import {formatPrice} from '../../utils/formatMoney';
import {getMenuStatusTag} from './menu/getMenuStatusTag';

function MenuRow({menu}: {menu: Menu}): ReactElement {
    const navigation = useNavigation();
    return (
        <Touchable onPress={() => navigation.open('Work/Menu', {menuId: menu.id})} style={styles.row}>
            <CoverThumbnail cover={menu.cover} size={76} />
            <Column fill gap={4}>
                <Text variant="dish" numberOfLines={3}>
                    {menu.title}
                </Text>
                <Text variant="secondary">{formatMenuSize(menu)}</Text>
                <Row wrap gap={8}>
                    <Tag {...getMenuStatusTag(menu)} />
                    {menu.pricePerSeatCents > 0 && (
                        <Text variant="secondary">
                            <Text variant="secondaryLabel">{formatPrice(menu.pricePerSeatCents)}</Text> a seat
                        </Text>
                    )}
                </Row>
            </Column>
            <Icon name="chevron-right" color="onSurfaceVariant" />
        </Touchable>
    );
}

export function MenuLibraryScreen(): ReactElement {
    const navigation = useNavigation();
    const query = useQuery(createMenuLibraryQuery());
    const openBuilder = (): void => navigation.open('Work/MenuBuilder');
    const isEmpty = query.data?.length === 0;
    return (
        <Screen isScrollable={false} footer={!isEmpty && <Button icon="plus" label="New menu" onPress={openBuilder} />}>
            <QueryList
                query={query}
                items={query.data}
                renderItem={menu => <MenuRow menu={menu} />}
                empty={
                    <EmptyState
                        illustration="menu"
                        title="No menus yet."
                        message="Build a menu once, then use it for public dinners and private proposals."
                        action={{label: 'New menu', onPress: openBuilder}}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({row: {paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 14}});
