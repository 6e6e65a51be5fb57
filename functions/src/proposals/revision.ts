import {AppError} from '../../../src/entities/errors';
import {getAvailableSeatCount} from '../../../src/entities/event';
import {
    canChangeTerms,
    getProposalEventId,
    isDepositLocked,
    needsReacceptance,
    type Proposal,
    type Terms,
} from '../../../src/entities/proposal';
import {formatPrice} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import {getEvents} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import type {Transaction} from '../core/Transaction';
import {changeSeats} from '../tickets/changeSeats';
import {refreshGuestPayments} from './ledger';
import {assertStatus, notifyParty, runProposalTransaction, saveProposal} from './proposalStore';
import {listPaidTickets, refundPriceDrop} from './seats';
import {assertDepositWithinTotal, assertTermsVersion, describeTerms} from './terms';

function assertRevisable(proposal: Proposal, now: number): void {
    assertStatus(proposal, 'accepted');
    if (!canChangeTerms(proposal, now)) {
        throw new AppError('booking-terms-locked', `proposalId=${proposal.id} is past its cutoff`);
    }
}

async function assertValidTerms(transaction: Transaction, proposal: Proposal, terms: Terms): Promise<void> {
    if (isDepositLocked(proposal) && terms.depositCents !== proposal.depositCents) {
        throw new AppError('deposit-locked', `proposalId=${proposal.id} has depositStatus=${proposal.depositStatus}`);
    }
    assertDepositWithinTotal(terms);
    const event = await transaction.require(getEvents(transaction).doc(getProposalEventId(proposal.id)));
    const minGuestCount = event.capacity - getAvailableSeatCount(event, transaction.now);
    if (terms.guestCount < minGuestCount) {
        throw new AppError(
            'booking-guest-count-low',
            `guestCount=${terms.guestCount} is below minGuestCount=${minGuestCount}`,
            {minGuestCount},
        );
    }
}

/** Puts `terms` in force on the proposal and its event, and refunds the guests who paid a higher price. */
async function applyTerms(transaction: Transaction, proposal: Proposal, terms: Terms): Promise<void> {
    const revised = {...proposal, ...terms, pendingRevision: null};
    const {id: eventId} = await changeSeats(transaction, getProposalEventId(proposal.id), () => ({
        capacity: terms.guestCount,
    }));
    await transaction.update(getEvents(transaction).doc(eventId), {pricePerSeatCents: terms.pricePerSeatCents});
    for (const ticket of await listPaidTickets(transaction, proposal)) {
        await refundPriceDrop(transaction, revised, ticket);
    }
    saveProposal(transaction, await refreshGuestPayments(transaction, revised));
}

export const reviseBookingTerms: CallableHandler<'reviseBookingTerms'> = (context, {proposalId, terms}) =>
    runProposalTransaction(context, {proposalId, parties: ['chef']}, async (transaction, proposal) => {
        assertRevisable(proposal, transaction.now);
        await assertValidTerms(transaction, proposal, terms);
        const versioned = {...proposal, termsVersion: proposal.termsVersion + 1};
        const chefName = getFirstName(proposal.chefName);
        const deposit =
            terms.depositCents === proposal.depositCents ? '' : `, with a ${formatPrice(terms.depositCents)} deposit`;
        const summary = `${proposal.title}: ${describeTerms(terms)}${deposit}.`;
        if (needsReacceptance(proposal, terms)) {
            saveProposal(transaction, {...versioned, pendingRevision: terms});
            notifyParty(transaction, proposal, 'host', {
                title: `${chefName} proposed new terms`,
                body: `${summary} Your current terms stand unless you accept.`,
            });
        } else {
            await applyTerms(transaction, versioned, terms);
            notifyParty(transaction, proposal, 'host', {title: `${chefName} updated the terms`, body: summary});
        }
        return {};
    });

export const answerBookingRevision: CallableHandler<'answerBookingRevision'> = (context, input) =>
    runProposalTransaction(
        context,
        {proposalId: input.proposalId, parties: ['host']},
        async (transaction, proposal) => {
            const {pendingRevision} = proposal;
            assertRevisable(proposal, transaction.now);
            assertTermsVersion(proposal, input.termsVersion, transaction.now);
            if (!pendingRevision) {
                throw new AppError('booking-terms-changed', `proposalId=${proposal.id} has no pendingRevision`);
            }
            // The host may have paid the deposit on the old terms while the revision was pending.
            const {depositCents} = isDepositLocked(proposal) ? proposal : pendingRevision;
            const terms = {...pendingRevision, depositCents};
            if (input.isAccepted) {
                await assertValidTerms(transaction, proposal, terms);
                await applyTerms(transaction, {...proposal, termsVersion: proposal.termsVersion + 1}, terms);
            } else {
                saveProposal(transaction, {...proposal, pendingRevision: null});
            }
            notifyParty(transaction, proposal, 'chef', {
                title: `${getFirstName(proposal.hostName)} ${input.isAccepted ? 'accepted' : 'declined'} the new terms`,
                body: `${proposal.title}: ${describeTerms(input.isAccepted ? terms : proposal)}.`,
            });
            return {};
        },
    );
