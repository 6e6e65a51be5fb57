import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card, DividedList, Divider} from '../../components/Card';
import {CoverThumbnail} from '../../components/CoverImage';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Column, Row} from '../../components/Stack';
import {Stepper} from '../../components/Stepper';
import {Text} from '../../components/Text';
import {isSubscribed} from '../../entities/chefPlan';
import type {DinnerEvent} from '../../entities/event';
import {buildShoppingList, MAX_SHOPPING_GUEST_COUNT, type ShoppingListTerms} from '../../entities/shoppingList';
import {useAction} from '../../hooks/useAction';
import {useChefPlan} from '../../hooks/useChefPlan';
import {useNavigation} from '../../hooks/useNavigation';
import type {ShoppingProgressState} from '../../hooks/useShoppingProgress';
import {useTopBarAction} from '../../hooks/useTopBar';
import {formatDateTime, formatShortDate} from '../../utils/formatDate';
import {formatShoppingList, getShoppingSections} from '../../utils/formatShoppingList';
import {formatCount, formatList, joinDetails} from '../../utils/formatText';
import {DishSuggestionCard} from './DishSuggestionCard';
import {ShoppingItemRow} from './ShoppingItemRow';
import {ShoppingTotal} from './ShoppingTotal';
import {useAiShoppingList} from './useAiShoppingList';

const ORDER_OPTIONS = [
    {value: 'name', label: 'Plain list'},
    {value: 'aisle', label: 'AI list'},
] as const;

interface ShoppingListViewProps extends ShoppingProgressState, Omit<ShoppingListTerms, 'guestCount'> {
    event: DinnerEvent;
    defaultGuestCount: number;
}

function describeGuestCount({proposalId, seatsSold, capacity}: DinnerEvent, defaultGuestCount: number): string {
    return proposalId ? `Booked for ${defaultGuestCount}` : `${seatsSold} of ${capacity} seats sold`;
}

export function ShoppingListView({
    event,
    defaultGuestCount,
    progress,
    updateProgress,
    ...terms
}: ShoppingListViewProps): ReactElement {
    const navigation = useNavigation();
    const {data: plan} = useChefPlan();
    const {checkedIds} = progress;
    const guestCount = progress.guestCount ?? defaultGuestCount;
    const list = buildShoppingList({...terms, guestCount});
    const {items, dishesWithoutLines} = list;

    const hasPlan = plan !== undefined && isSubscribed(plan);
    const isByAisle = hasPlan && progress.order === 'aisle';
    const contentKey = isByAisle ? [...items, ...dishesWithoutLines].map(({id, name}) => id + name).join() : null;
    const aiRequest = useAiShoppingList(event.id, contentKey, aiList => updateProgress(() => ({aiList})));
    const aiList = isByAisle ? progress.aiList : null;
    const sections = getShoppingSections(items, aiList);
    const emptyDishes = dishesWithoutLines.map(dish => ({
        dish,
        suggestion: aiList?.suggestions.find(({dishId}) => dishId === dish.id),
    }));
    const unsuggestedNames = emptyDishes.filter(({suggestion}) => !suggestion).map(({dish}) => dish.name);

    const shareAction = useAction(
        ({platform}) => {
            const heading = joinDetails(event.title, formatShortDate(event.startsAt), formatCount(guestCount, 'guest'));
            const message = formatShoppingList({heading, list, sections, checkedIds});
            return platform.share.share({channel: 'any', title: `Shopping list for ${event.title}`, message});
        },
        {showsErrorToast: true},
    );
    useTopBarAction(
        items.length > 0 ? {label: 'Share list', icon: 'share', onPress: () => void shareAction.run()} : null,
    );

    const editMenu = (): void => navigation.open('Work/EventMenu', {eventId: event.id});
    const setGuestCount = (count: number): void =>
        updateProgress(() => ({guestCount: count === defaultGuestCount ? null : count}));
    const toggleItem = (id: string): void =>
        updateProgress(({checkedIds: ids}) => ({
            checkedIds: ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
        }));
    const checkedCount = items.filter(({id}) => checkedIds.includes(id)).length;

    return (
        <Screen
            offlineDetail="you can still check items off"
            footer={items.length > 0 && <ShoppingTotal list={list} checkedCount={checkedCount} />}>
            <Card>
                <Row gap={12}>
                    <CoverThumbnail cover={event.cover} size={56} />
                    <Column fill gap={2}>
                        <Text variant="dish" role="heading">
                            {event.title}
                        </Text>
                        <Text variant="secondary">{formatDateTime(event.startsAt)}</Text>
                    </Column>
                </Row>
                {event.status === 'cancelled' && <Notice tone="error" message="This dinner was cancelled." />}
                <Divider />
                <Stepper
                    label="Guests"
                    description={describeGuestCount(event, defaultGuestCount)}
                    value={guestCount}
                    min={1}
                    max={MAX_SHOPPING_GUEST_COUNT}
                    onChange={setGuestCount}
                />
            </Card>

            <Column gap={12}>
                {hasPlan && (
                    <SegmentedControl
                        options={ORDER_OPTIONS}
                        value={progress.order}
                        onChange={order => updateProgress(() => ({order}))}
                    />
                )}
                {plan && !hasPlan && items.length > 0 && (
                    <ListRow
                        isCompact
                        icon="creation-outline"
                        tone="positive"
                        title="Sort by aisle"
                        subtitle="AI shopping lists come with Chef Pro"
                        onPress={() => navigation.open('Pantry/ChefPlan')}
                    />
                )}
                {isByAisle && !aiList && !aiRequest.errorMessage && (
                    <Notice
                        icon="creation-outline"
                        message={
                            aiRequest.isPending
                                ? 'Sorting your list by aisle…'
                                : 'Reconnect to sort this list by aisle.'
                        }
                    />
                )}
                <Notice
                    tone="error"
                    message={aiRequest.errorMessage}
                    action={{label: 'Try again', onPress: aiRequest.retry}}
                />
                {sections.map(({title, items: sectionItems}) => (
                    <Column key={title ?? 'all'}>
                        {title ? (
                            <Text variant="overline" color="primary" role="heading">
                                {title}
                            </Text>
                        ) : null}
                        <DividedList>
                            {sectionItems.map(item => (
                                <ShoppingItemRow
                                    key={item.id}
                                    item={item}
                                    isChecked={checkedIds.includes(item.id)}
                                    onToggle={() => toggleItem(item.id)}
                                />
                            ))}
                        </DividedList>
                    </Column>
                ))}
                {checkedCount > 0 && (
                    <Button
                        variant="text"
                        label="Uncheck all"
                        onPress={() => updateProgress(() => ({checkedIds: []}))}
                    />
                )}
            </Column>

            {items.length === 0 && unsuggestedNames.length === emptyDishes.length ? (
                <EmptyState
                    illustration="basket"
                    title="No ingredients yet."
                    message="Add ingredients to this dinner’s dishes, and the list writes itself."
                    action={{label: 'Edit the menu', onPress: editMenu}}
                />
            ) : (
                emptyDishes.length > 0 && (
                    <Section title="Not on the list yet">
                        {emptyDishes.map(
                            ({dish, suggestion}) =>
                                suggestion && (
                                    <DishSuggestionCard
                                        key={dish.id}
                                        eventId={event.id}
                                        dishName={dish.name}
                                        suggestion={suggestion}
                                        guestCount={guestCount}
                                        baseServings={terms.menu.baseServings}
                                    />
                                ),
                        )}
                        {unsuggestedNames.length > 0 && (
                            <Notice
                                message={`No ingredients yet for ${formatList(unsuggestedNames)}.`}
                                action={{label: 'Edit the menu', onPress: editMenu}}
                            />
                        )}
                    </Section>
                )
            )}
        </Screen>
    );
}
