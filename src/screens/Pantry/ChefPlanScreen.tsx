import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Platform} from 'react-native';
import {Button} from '../../components/Button';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {FREE_SCANS_PER_MONTH, isSubscribed, type ChefPlan} from '../../entities/chefPlan';
import {useAction} from '../../hooks/useAction';
import {useChefPlan} from '../../hooks/useChefPlan';
import {useClient} from '../../hooks/useClient';
import {useNavigation} from '../../hooks/useNavigation';
import {syncChefPlan} from '../../services/chefPlan';
import {ChefPlanBenefits, ChefPlanHero} from './ChefPlanHero';
import {ChefPlanOffer} from './ChefPlanOffer';
import {describeChefPlan} from './describeChefPlan';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    default: 'https://play.google.com/store/account/subscriptions',
});

function describeNextStep({status, willRenew}: ChefPlan): string {
    if (!willRenew) {
        return `You won’t be charged again. Afterward you keep your pantry, with ${FREE_SCANS_PER_MONTH} free scans a month.`;
    }
    return status === 'trial'
        ? 'Your first charge is on the day the trial ends. Cancel before then and you pay nothing.'
        : 'Change or cancel your plan in your store account at any time.';
}

function ChefPlanStatus({plan}: {plan: ChefPlan}): ReactElement {
    const navigation = useNavigation();
    const manageAction = useAction(({platform}) => platform.links.openUrl(STORE_SUBSCRIPTIONS_URL), {
        showsErrorToast: true,
    });
    return (
        <Screen footer={<Button label="Done" onPress={navigation.close} />}>
            <Column gap={4}>
                <ChefPlanHero
                    title={plan.status === 'trial' ? 'Your trial is on' : 'You’re subscribed'}
                    message={describeChefPlan(plan)}
                />
                <ChefPlanBenefits />
            </Column>
            <Column gap={12}>
                <Button variant="secondary" icon="open-in-new" label="Manage subscription" onPress={manageAction.run} />
                <Text variant="secondary" align="center">
                    {describeNextStep(plan)}
                </Text>
            </Column>
        </Screen>
    );
}

export function ChefPlanScreen({reason}: {reason?: 'scanLimit'}): ReactNode {
    const client = useClient();
    useEffect(() => void syncChefPlan(client), [client]);
    return (
        <QueryScreen query={useChefPlan()}>
            {plan =>
                isSubscribed(plan) ? (
                    <ChefPlanStatus plan={plan} />
                ) : (
                    <ChefPlanOffer plan={plan} isAtScanLimit={reason === 'scanLimit'} />
                )
            }
        </QueryScreen>
    );
}
