import type {CallableInput} from '../../../src/entities/callables';
import {AppError} from '../../../src/entities/errors';
import {
    canReplaceMenu,
    getProposalEventId,
    getRequiredCertificationCount,
    getTotalCents,
    type Proposal,
} from '../../../src/entities/proposal';
import type {User} from '../../../src/entities/user';
import {formatPrice} from '../../../src/utils/formatMoney';
import {getFirstName} from '../../../src/utils/formatText';
import {assertCertified} from '../core/access';
import {getMenus} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import type {Transaction} from '../core/Transaction';
import {copyMenuToEvent} from '../events/copyMenuToEvent';
import {assertNotStarted, assertStatus, notifyParty, runProposalTransaction, saveProposal} from './proposalStore';
import {applyLateTerms, assertDepositWithinTotal, describeTerms} from './terms';

type Offer = Omit<CallableInput<'sendProposal'>, 'proposalId'>;

/** Returns `proposal` with its own copy of the chef's menu `menuId`, and that menu's cover. */
export async function attachMenu(transaction: Transaction, proposal: Proposal, menuId: string): Promise<Proposal> {
    if (!canReplaceMenu(proposal, transaction.now)) {
        throw new AppError('proposal-menu-locked', `The menu of proposalId=${proposal.id} is past its cutoff`);
    }
    const copy = await copyMenuToEvent(transaction, {
        eventId: getProposalEventId(proposal.id),
        chefId: proposal.chefId,
        menuId,
        requiresPublished: proposal.visibility === 'public',
    });
    const {cover} = await transaction.require(getMenus(transaction).doc(menuId));
    return {...proposal, ...copy, cover};
}

function assertValidOffer(proposal: Proposal, {terms, visibility}: Offer): void {
    assertDepositWithinTotal(terms);
    if (proposal.hasLateTerms && (visibility === 'public' || terms.depositCents !== getTotalCents(terms))) {
        throw new AppError('proposal-late-terms', `proposalId=${proposal.id} must be private and fully prepaid`);
    }
    if (visibility === 'public' && proposal.fundingPlan !== 'split') {
        throw new AppError('proposal-public-needs-split', `visibility=public has fundingPlan=${proposal.fundingPlan}`);
    }
}

/** Puts `offer` to the host as a new `termsVersion`, in place of any earlier one. */
export async function sendOffer(transaction: Transaction, chef: User, proposal: Proposal, offer: Offer): Promise<void> {
    const {terms, visibility, menuId} = offer;
    assertCertified(chef, getRequiredCertificationCount(visibility), transaction.now);
    assertValidOffer(proposal, offer);
    const offered = {...proposal, ...terms, visibility};
    saveProposal(transaction, {
        ...(menuId && menuId !== proposal.menuId ? await attachMenu(transaction, offered, menuId) : offered),
        status: 'sent',
        sentAt: transaction.now,
        termsVersion: proposal.termsVersion + 1,
    });
    notifyParty(transaction, proposal, 'host', {
        title: `${getFirstName(chef.name)} ${proposal.status === 'sent' ? 'updated the' : 'sent a'} proposal`,
        body: `${proposal.title}: ${describeTerms(terms)}, with a ${formatPrice(terms.depositCents)} deposit.`,
    });
}

export const sendProposal: CallableHandler<'sendProposal'> = (context, {proposalId, ...offer}) =>
    runProposalTransaction(context, {proposalId, parties: ['chef']}, async (transaction, proposal) => {
        assertStatus(proposal, 'requested', 'sent');
        assertNotStarted(proposal, transaction.now);
        await sendOffer(transaction, context.user, applyLateTerms(proposal, transaction.now), offer);
        return {};
    });

export function notifyMenuChange(transaction: Transaction, before: Proposal, after: Proposal): void {
    const chefName = getFirstName(after.chefName);
    notifyParty(transaction, after, 'host', {
        topic: 'chefUpdates',
        title: before.menu ? `${chefName} changed the menu` : `${chefName} added the menu`,
        body: `Take a look at what’s planned for ${after.title}.`,
    });
}

/** Attaches or swaps the menu of a sent proposal. From acceptance on, the event's menu callables do that. */
export const attachProposalMenu: CallableHandler<'attachProposalMenu'> = (context, {proposalId, menuId}) =>
    runProposalTransaction(context, {proposalId, parties: ['chef']}, async (transaction, proposal) => {
        assertStatus(proposal, 'sent');
        assertNotStarted(proposal, transaction.now);
        const changed = await attachMenu(transaction, proposal, menuId);
        saveProposal(transaction, {...changed, termsVersion: proposal.termsVersion + 1});
        notifyMenuChange(transaction, proposal, changed);
        return {};
    });
