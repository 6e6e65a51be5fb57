import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {GoneState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {Row} from '../../components/Stack';
import type {Menu} from '../../entities/menu';
import {useCallable} from '../../hooks/useAction';
import {useCanPublish} from '../../hooks/useCanPublish';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useIsOnline} from '../../hooks/useSession';
import {createMenuQuery, createRecipeQuery} from '../../services/coreQueries';
import {FoodCostSummary} from '../Pantry/FoodCostSummary';
import {getMenuStatusTag} from './menu/getMenuStatusTag';
import {MenuOptions} from './menu/MenuOptions';
import {MenuPreview} from './menu/MenuPreview';
import {PublishRefusalSheet} from './PublishRefusalSheet';

function MenuFooter({menu}: {menu: Menu}): ReactElement {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const canPublish = useCanPublish();
    const refusalSheet = useDisclosure();
    const publishing = useCallable('publishMenu');
    const menuId = menu.id;

    async function publishMenu(): Promise<void> {
        if (await publishing.run({menuId})) {
            navigation.showToast('Menu published.', 'positive');
        }
    }

    function openBuilder(): void {
        publishing.clearError();
        navigation.open('Work/MenuBuilder', {menuId});
    }

    return (
        <>
            <PublishRefusalSheet sheet={refusalSheet} />
            <Notice tone="error" message={publishing.errorMessage} />
            <Row gap={8} align="stretch">
                <Button variant="secondary" label="Edit" onPress={openBuilder} style={styles.secondary} />
                {menu.published ? (
                    <Button
                        label="Schedule a dinner"
                        onPress={() => navigation.open('Work/NewDinner', {menu})}
                        style={styles.primary}
                    />
                ) : (
                    <Button
                        label={isOnline ? 'Publish' : 'Reconnect to publish'}
                        isLoading={publishing.isPending}
                        isDisabled={!isOnline}
                        onPress={canPublish ? publishMenu : refusalSheet.open}
                        style={styles.primary}
                    />
                )}
            </Row>
        </>
    );
}

/** One library menu as guests see it, with its food cost and the chef's actions. */
export function MenuScreen({menuId}: {menuId: string}): ReactElement {
    const query = useQuery(createMenuQuery(menuId));
    const recipe = useQuery(createRecipeQuery(menuId), {isOptional: true}).data;
    return (
        <QueryScreen
            query={query}
            skeleton={<CardsSkeleton />}
            gone={<GoneState title="This menu was deleted." message="Dinners that used it keep their own copy." />}>
            {menu => (
                <Screen footer={<MenuFooter menu={menu} />}>
                    <MenuPreview
                        menu={menu}
                        cover={menu.cover}
                        pricePerSeatCents={menu.pricePerSeatCents}
                        status={getMenuStatusTag(menu)}
                    />
                    {recipe && (
                        <FoodCostSummary menu={menu} lines={recipe.lines} pricePerSeatCents={menu.pricePerSeatCents} />
                    )}
                    <MenuOptions menu={menu} />
                </Screen>
            )}
        </QueryScreen>
    );
}

const styles = StyleSheet.create({
    secondary: {flex: 1, paddingHorizontal: 8},
    primary: {flex: 2, paddingHorizontal: 8},
});
