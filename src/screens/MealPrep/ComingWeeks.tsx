import {Fragment, useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {RowsSkeleton} from '../../components/Skeleton';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import type {QueryResult} from '../../hooks/useQuery';
import {formatCount} from '../../utils/formatText';

const COLLAPSED_WEEK_COUNT = 4;

interface ComingWeeksProps {
    orders: QueryResult<MealPrepOrder[]>;
    renderOrder(order: MealPrepOrder): ReactElement;
}

export function ComingWeeks({orders, renderOrder}: ComingWeeksProps): ReactElement {
    const [isExpanded, setIsExpanded] = useState(false);
    const hiddenCount = isExpanded ? 0 : (orders.data?.length ?? 0) - COLLAPSED_WEEK_COUNT;
    return (
        <Section title="Coming weeks">
            <QueryView query={orders} skeleton={<RowsSkeleton rowCount={3} />}>
                {items => (
                    <Column>
                        {items.length === 0 && <Text color="onSurfaceVariant">There are no more orders.</Text>}
                        <DividedList>
                            {items.slice(0, isExpanded ? undefined : COLLAPSED_WEEK_COUNT).map(order => (
                                <Fragment key={order.id}>{renderOrder(order)}</Fragment>
                            ))}
                        </DividedList>
                        {hiddenCount > 0 && (
                            <Button
                                isCompact
                                variant="text"
                                label={`Show ${formatCount(hiddenCount, 'more week')}`}
                                onPress={() => setIsExpanded(true)}
                            />
                        )}
                    </Column>
                )}
            </QueryView>
        </Section>
    );
}
