import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CoverBanner} from '../../components/CoverBanner';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Menu} from '../../entities/menu';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createMenuLibraryQuery} from '../../services/menus';
import {formatMenuSize} from '../../utils/formatMenu';
import {formatPrice} from '../../utils/formatMoney';
import {getMenuStatusTag} from './menu/getMenuStatusTag';

function MenuTile({menu}: {menu: Menu}): ReactElement {
    const navigation = useNavigation();
    return (
        <Touchable onPress={() => navigation.open('Work/Menu', {menuId: menu.id})} style={styles.tile}>
            <CoverBanner cover={menu.cover} tag={getMenuStatusTag(menu)} />
            <Column gap={2}>
                <Text variant="heading">{menu.title}</Text>
                <Row wrap justify="space-between" style={styles.details}>
                    <Text variant="secondary">{formatMenuSize(menu)}</Text>
                    {menu.pricePerSeatCents > 0 && (
                        <Text variant="secondary">
                            <Text variant="label">{formatPrice(menu.pricePerSeatCents)}</Text> a seat
                        </Text>
                    )}
                </Row>
            </Column>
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
                separator="large"
                skeleton={<CardsSkeleton />}
                renderItem={menu => <MenuTile menu={menu} />}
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

const styles = StyleSheet.create({tile: {gap: 10}, details: {columnGap: 12}});
