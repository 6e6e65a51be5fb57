import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Sheet} from '../../components/Sheet';
import {RowsSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {isSameDeliveryTime, type DeliveryTime} from '../../entities/mealPrepCalendar';
import {getFirstMovedDate} from '../../entities/mealPrepOrder';
import {isTimeOffered} from '../../entities/mealPrepPlan';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createPlanQuery} from '../../services/mealPrep/planQueries';
import {formatShortDate} from '../../utils/formatDate';
import {getFirstName} from '../../utils/formatText';
import type {SubscriptionSheetProps} from './CancelSheet';
import {DeliveryTimeFields} from './DeliveryTimeFields';

export function ChangeTimeSheet({subscription, orders, onClose}: SubscriptionSheetProps): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const planQuery = useQuery(createPlanQuery(subscription.planId), {isOptional: true});
    const request = useCallable('requestDeliveryChange');
    const {deliveryDay, slot} = subscription.changeRequest ?? subscription;
    const {control, watch} = useForm<DeliveryTime>({defaultValues: {deliveryDay, slot}});
    const time = watch();
    const isNewTime = planQuery.data && isTimeOffered(planQuery.data, time) && !isSameDeliveryTime(subscription, time);
    const firstDate = getFirstMovedDate(orders, time, subscription.endsOn, now);

    async function sendRequest(): Promise<void> {
        if (await request.run({subscriptionId: subscription.id, time})) {
            onClose();
            navigation.showToast('Your request is sent.', 'positive');
        }
    }

    const footer = (
        <SubmitButton
            label="Send request"
            action={request}
            disabledReason={!isNewTime && 'Choose a different day or time slot.'}
            onPress={sendRequest}
        />
    );
    return (
        <Sheet isOpen title="Ask for another time" onClose={onClose} footer={footer}>
            <Text color="onSurfaceVariant">
                {`Your meals keep their time until ${getFirstName(subscription.chefName)} approves.`}
            </Text>
            <QueryView query={planQuery} skeleton={<RowsSkeleton rowCount={2} />}>
                {plan => <DeliveryTimeFields plan={plan} control={control} />}
            </QueryView>
            {isNewTime && (
                <Notice
                    icon="calendar-check-outline"
                    message={
                        firstDate
                            ? `If approved today, it starts ${formatShortDate(firstDate)}.`
                            : 'Your remaining orders can’t move to that time.'
                    }
                />
            )}
        </Sheet>
    );
}
