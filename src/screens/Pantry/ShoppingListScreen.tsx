import {useState, type ReactElement, type ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {QueryScreen, QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {DinnerEvent} from '../../entities/event';
import type {MenuContent} from '../../entities/menu';
import {getDefaultGuestCount} from '../../entities/shoppingList';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useShoppingProgress} from '../../hooks/useShoppingProgress';
import {createEventQuery, createRecipeQuery} from '../../services/coreQueries';
import {createIngredientsQuery} from '../../services/pantryQueries';
import {createProposalQuery} from '../../services/proposals';
import {ShoppingListView} from './ShoppingListView';

function EventShoppingList({event, menu}: {event: DinnerEvent; menu: MenuContent}): ReactElement {
    const recipeQuery = useQuery(createRecipeQuery(event.id));
    const recipe = recipeQuery.data;
    const ingredientsQuery = useQuery(
        recipe === undefined ? null : createIngredientsQuery(recipe?.ingredientIds ?? []),
    );
    const {data: booking} = useQuery(event.proposalId ? createProposalQuery(event.proposalId) : null);
    const progressState = useShoppingProgress(event.id);

    // Changing the recipe restarts the ingredients query; the previous result avoids a skeleton in between.
    const [ingredients, setIngredients] = useState(ingredientsQuery.data);
    if (ingredientsQuery.data && ingredientsQuery.data !== ingredients) {
        setIngredients(ingredientsQuery.data);
    }

    if (!ingredients || !progressState || (ingredientsQuery.error && !ingredientsQuery.data)) {
        const pendingQuery = recipe === undefined ? recipeQuery : ingredientsQuery;
        return (
            <Screen>
                <QueryView query={{...pendingQuery, data: undefined}}>{() => null}</QueryView>
            </Screen>
        );
    }
    return (
        <ShoppingListView
            {...progressState}
            event={event}
            menu={menu}
            lines={recipe?.lines ?? {}}
            ingredients={ingredients}
            defaultGuestCount={getDefaultGuestCount(event, booking?.guestCount ?? null)}
        />
    );
}

export function ShoppingListScreen({eventId}: {eventId: string}): ReactNode {
    const navigation = useNavigation();
    return (
        <QueryScreen query={useQuery(createEventQuery(eventId))}>
            {event =>
                event.menu ? (
                    <EventShoppingList event={event} menu={event.menu} />
                ) : (
                    <Screen>
                        <EmptyState
                            illustration="menu"
                            title="This dinner has no menu yet."
                            message="Its shopping list is built from the menu’s ingredients."
                            action={{label: 'Add a menu', onPress: () => navigation.open('Work/EventMenu', {eventId})}}
                        />
                    </Screen>
                )
            }
        </QueryScreen>
    );
}
