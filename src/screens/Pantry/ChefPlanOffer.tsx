import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {RadioCard} from '../../components/SelectionRows';
import {RowsSkeleton} from '../../components/Skeleton';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {
    FREE_SCANS_PER_MONTH,
    getFirstChargeAt,
    getSavingsPercent,
    getScanResetAt,
    selectOffers,
    type BillingPlan,
    type ChefPlan,
} from '../../entities/chefPlan';
import {useAction} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useIsOnline} from '../../hooks/useSession';
import {listBillingPlans, purchaseChefPlan, restoreChefPlan} from '../../services/chefPlan';
import {formatDateWithYear, formatMonthDay} from '../../utils/formatDate';
import {formatPrice} from '../../utils/formatMoney';
import {joinDetails} from '../../utils/formatText';
import {ChefPlanBenefits, ChefPlanHero} from './ChefPlanHero';
import {describeRemainingScans} from './describeChefPlan';

const PERIOD_LABELS = {month: 'Monthly', year: 'Yearly'};

function formatOfferPrice({priceCents, period}: BillingPlan): string {
    return `${formatPrice(priceCents)} a ${period}`;
}

function describeFirstCharge(offer: BillingPlan, now: number): string {
    const date = offer.trialDayCount > 0 ? `on ${formatDateWithYear(getFirstChargeAt(offer, now))}` : 'today';
    return `First charge ${date}: ${formatOfferPrice(offer)}.`;
}

function describeSituation(plan: ChefPlan, isAtScanLimit: boolean, now: number): string {
    if (isAtScanLimit) {
        const resetDate = formatMonthDay(getScanResetAt(now));
        return `You’ve used your ${FREE_SCANS_PER_MONTH} free scans this month. They reset on ${resetDate}.`;
    }
    const ending = plan.expiresAt === null ? '' : `Your subscription ended on ${formatDateWithYear(plan.expiresAt)}. `;
    return `${ending}${describeRemainingScans(plan, now)}.`;
}

/** The upgrade screen of a chef who has no subscription. */
export function ChefPlanOffer({plan, isAtScanLimit}: {plan: ChefPlan; isAtScanLimit: boolean}): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const isOnline = useIsOnline();
    const [billingPlans, setBillingPlans] = useState<BillingPlan[] | null>(null);
    const [period, setPeriod] = useState<BillingPlan['period']>('month');
    const plansAction = useAction(async client => setBillingPlans(await listBillingPlans(client)));
    const purchaseAction = useAction(purchaseChefPlan);
    const restoreAction = useAction(restoreChefPlan, {showsErrorToast: true});
    const loadPlans = useEffectEvent(() => void plansAction.run());
    useEffect(() => loadPlans(), [isOnline]);

    const offers = selectOffers(billingPlans ?? [], plan);
    const offer = offers.find(candidate => candidate.period === period) ?? offers[0];
    const trialDayCount = offer?.trialDayCount ?? 0;
    const isUnavailable = plansAction.error?.code === 'billing-unavailable' || (billingPlans !== null && !offer);

    function renderOffers(): ReactElement {
        if (isUnavailable) {
            return <Notice message="Subscriptions aren’t available yet. Your pantry and shopping lists stay free." />;
        }
        if (!offer) {
            return plansAction.error ? (
                <Notice
                    tone="error"
                    message={plansAction.errorMessage}
                    action={{label: 'Try again', onPress: plansAction.run}}
                />
            ) : (
                <RowsSkeleton rowCount={2} />
            );
        }
        return (
            <Column gap={8} role="radiogroup">
                {offers.map(candidate => {
                    const savingsPercent = getSavingsPercent(candidate, offers);
                    return (
                        <RadioCard
                            key={candidate.id}
                            title={PERIOD_LABELS[candidate.period]}
                            subtitle={joinDetails(
                                formatOfferPrice(candidate),
                                savingsPercent > 0 && `Save ${savingsPercent}%`,
                            )}
                            isSelected={candidate === offer}
                            onPress={() => setPeriod(candidate.period)}
                        />
                    );
                })}
            </Column>
        );
    }

    const footer = offer && (
        <>
            <SubmitButton
                label={
                    trialDayCount > 0
                        ? `Start ${trialDayCount}-day free trial`
                        : `Subscribe for ${formatOfferPrice(offer)}`
                }
                action={purchaseAction}
                onPress={() => purchaseAction.run(offer.id)}
            />
            <Text variant="secondary" align="center">
                {describeFirstCharge(offer, now)}
            </Text>
        </>
    );
    return (
        <Screen footer={footer}>
            <Column gap={4}>
                <ChefPlanHero
                    title={trialDayCount > 0 ? `${trialDayCount} days on us` : 'Less paperwork, more cooking'}
                    message={describeSituation(plan, isAtScanLimit, now)}
                />
                <ChefPlanBenefits />
                {renderOffers()}
                {!isUnavailable && (
                    <Button
                        variant="text"
                        isCompact
                        label="Restore purchase"
                        isLoading={restoreAction.isPending}
                        isDisabled={!isOnline}
                        onPress={restoreAction.run}
                    />
                )}
                {offer && (
                    <Text variant="secondary" align="center">
                        Renews until you cancel in your store account.
                    </Text>
                )}
                {offer && (
                    <Button
                        variant="text"
                        isCompact
                        label="Terms and privacy"
                        onPress={() => navigation.open('Onboarding/Agreement', {kind: 'membershipTerms'})}
                    />
                )}
                {isAtScanLimit && (
                    <Button
                        variant="text"
                        isCompact
                        label="Enter prices by hand"
                        onPress={() => navigation.replace('Pantry/ReceiptReview', {scanId: null})}
                    />
                )}
            </Column>
        </Screen>
    );
}
