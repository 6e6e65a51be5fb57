import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {DiscardGuard} from '../../components/DiscardGuard';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {Address} from '../../entities/address';
import {subscriberDetailsSchema, type SubscriberDetails, type Subscription} from '../../entities/subscription';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createSubscriptionAddressQuery, createSubscriptionQuery} from '../../services/mealPrep/subscriptionQueries';
import {getFirstName} from '../../utils/formatText';
import {SubscriberDetailsFields} from './SubscriberDetailsFields';

function DetailsForm({subscription, address}: {subscription: Subscription; address: Address}): ReactElement {
    const navigation = useNavigation();
    const update = useCallable('updateSubscriberDetails');
    const {control, formState, handleSubmit} = useForm<SubscriberDetails>({
        resolver: zodResolver(subscriberDetailsSchema),
        defaultValues: {address, allergies: subscription.allergies},
    });

    async function saveDetails(details: SubscriberDetails): Promise<void> {
        if (await update.run({...details, subscriptionId: subscription.id})) {
            navigation.close();
            navigation.showToast('Your details are saved.', 'positive');
        }
    }

    return (
        <Screen footer={<SubmitButton label="Save changes" action={update} onPress={handleSubmit(saveDetails)} />}>
            <Text color="onSurfaceVariant">
                {`Changes apply to every meal that’s still to come, and we tell ${getFirstName(subscription.chefName)} right away.`}
            </Text>
            <SubscriberDetailsFields chefName={subscription.chefName} control={control} />
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}

export function SubscriberDetailsScreen({subscriptionId}: {subscriptionId: string}): ReactElement {
    const subscriptionQuery = useQuery(createSubscriptionQuery(subscriptionId));
    const addressQuery = useQuery(createSubscriptionAddressQuery(subscriptionId));
    return (
        <QueryScreen query={subscriptionQuery}>
            {subscription => (
                <QueryScreen query={addressQuery}>
                    {({address}) => <DetailsForm subscription={subscription} address={address} />}
                </QueryScreen>
            )}
        </QueryScreen>
    );
}
