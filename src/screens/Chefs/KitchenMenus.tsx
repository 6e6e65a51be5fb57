import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {CoverImage} from '../../components/CoverImage';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {CardsSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Chef} from '../../entities/chef';
import type {Menu} from '../../entities/menu';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createKitchenMenusQuery} from '../../services/chefQueries';
import {RADIUS, SCREEN_PADDING} from '../../styles/tokens';
import {formatMenuSize} from '../../utils/formatMenu';
import {formatPrice} from '../../utils/formatMoney';
import {getFirstName} from '../../utils/formatText';

const TILE_WIDTH = 236;
const TILE_GAP = 14;

function MenuTile({menu}: {menu: Menu}): ReactElement {
    const navigation = useNavigation();
    return (
        <Touchable onPress={() => navigation.open('Chefs/Menu', {menuId: menu.id})} style={styles.tile}>
            <CoverImage cover={menu.cover} style={styles.cover} />
            <Text variant="dish" numberOfLines={2}>
                {menu.title}
            </Text>
            <Text variant="secondary">{formatMenuSize(menu)}</Text>
            <Text variant="secondary">
                <Text variant="label">{formatPrice(menu.pricePerSeatCents)}</Text> a seat
            </Text>
        </Touchable>
    );
}

export function KitchenMenus({chef}: {chef: Chef}): ReactElement {
    const query = useQuery(createKitchenMenusQuery(chef.id), {isOptional: true});
    const isEmpty = query.data?.length === 0;
    return (
        <Section
            title="Menus"
            description={
                isEmpty ? `${getFirstName(chef.name)} has no published menus yet, and cooks to order.` : undefined
            }>
            {!isEmpty && (
                <QueryView query={query} skeleton={<CardsSkeleton cardCount={1} />}>
                    {menus => (
                        <FlatList
                            horizontal
                            data={menus}
                            renderItem={({item}) => <MenuTile menu={item} />}
                            onEndReached={query.loadMore}
                            showsHorizontalScrollIndicator={false}
                            snapToInterval={TILE_WIDTH + TILE_GAP}
                            decelerationRate="fast"
                            style={styles.carousel}
                            contentContainerStyle={styles.tiles}
                        />
                    )}
                </QueryView>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    carousel: {marginHorizontal: -SCREEN_PADDING},
    tiles: {gap: TILE_GAP, paddingHorizontal: SCREEN_PADDING},
    tile: {width: TILE_WIDTH, gap: 2},
    cover: {aspectRatio: 1.5, marginBottom: 8, borderRadius: RADIUS.card},
});
