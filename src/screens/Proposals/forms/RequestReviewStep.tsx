import type {ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {SubmitButton} from '../../../components/BottomBar';
import {DividedList} from '../../../components/Card';
import {CoverThumbnail} from '../../../components/CoverImage';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {StepProgress} from '../../../components/StepProgress';
import {Text} from '../../../components/Text';
import {getTotalCents, type FundingPlan} from '../../../entities/proposal';
import {useCallable} from '../../../hooks/useAction';
import {useNavigation} from '../../../hooks/useNavigation';
import {useQuery} from '../../../hooks/useQuery';
import {createChefQuery, createMenuQuery} from '../../../services/coreQueries';
import {formatDateTime} from '../../../utils/formatDate';
import {formatPrice} from '../../../utils/formatMoney';
import {formatArea, formatCount, getFirstName, joinDetails} from '../../../utils/formatText';
import {FundingPlanField} from './FundingPlanField';
import type {BookingRequest, RequestDraft} from './useBookingRequest';

const EXAMPLE_PRICE_CENTS = 7500;

function describePlans(pricePerSeatCents: number, guestCount: number): Record<FundingPlan, string> {
    const price = formatPrice(pricePerSeatCents);
    const total = formatPrice(getTotalCents({pricePerSeatCents, guestCount}));
    return {
        hostPays: `You pay ${total} for all ${guestCount} seats. Your guests pay nothing.`,
        split: `Everyone pays ${price}, you included. You cover any seat that’s unpaid 72 hours before, up to ${total}.`,
    };
}

export function RequestReviewStep({
    request,
    proposalId,
    menuId,
}: {
    request: BookingRequest;
    proposalId: string;
    menuId: string | null;
}): ReactElement {
    // This is the last step, so the earlier ones have filled in the whole draft.
    const draft = request.draft as Required<RequestDraft>;
    const {brief, guestCount} = draft;
    const navigation = useNavigation();
    const submission = useCallable('requestProposal');
    const chef = useQuery(createChefQuery(draft.chefId), {isOptional: true}).data;
    const menu = useQuery(menuId ? createMenuQuery(menuId) : null, {isOptional: true}).data;
    const priceCents = menu?.pricePerSeatCents || brief?.budgetCents || EXAMPLE_PRICE_CENTS;
    const chefName = chef ? getFirstName(chef.name) : 'Your chef';

    async function sendRequest(): Promise<void> {
        if (await submission.run({...draft, proposalId, menuId})) {
            navigation.replace('Proposals/Detail', {proposalId});
        }
    }
    return (
        <Screen
            offlineDetail="your answers are kept"
            footer={<SubmitButton label="Send request" action={submission} onPress={sendRequest} />}>
            <StepProgress
                {...request}
                title="Who’s paying?"
                description={`Here’s how it works at ${formatPrice(priceCents)} a seat. ${chefName} sets the final price.`}
            />
            <FundingPlanField
                value={draft.fundingPlan}
                isLate={request.dinnerForm.isLate}
                descriptions={describePlans(priceCents, guestCount)}
                onChange={fundingPlan => request.updateDraft({fundingPlan})}
            />
            <Section variant="title" title={draft.title}>
                <DividedList isCard>
                    <ListRow
                        icon="calendar-blank-outline"
                        title={formatDateTime(draft.startsAt)}
                        subtitle={joinDetails(formatCount(guestCount, 'guest'), formatArea(draft.address))}
                    />
                    {chef && (
                        <ListRow
                            leading={
                                menu ? (
                                    <CoverThumbnail cover={menu.cover} size={44} />
                                ) : (
                                    <Avatar name={chef.name} photoId={chef.photoId} />
                                )
                            }
                            title={chef.name}
                            subtitle={menu?.title ?? joinDetails('Custom menu', brief?.cuisine)}
                        />
                    )}
                </DividedList>
                <Text variant="secondary">Asking is free. You pay a deposit only after you accept a proposal.</Text>
            </Section>
        </Screen>
    );
}
