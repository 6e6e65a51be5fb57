import type {Address} from '../../../src/entities/address';
import type {CallableInput} from '../../../src/entities/callables';
import {getValidCertificationTypes} from '../../../src/entities/certification';
import {deriveCover} from '../../../src/entities/cover';
import {AppError} from '../../../src/entities/errors';
import {getProposalEventId, isBookableTime, type Party, type Proposal} from '../../../src/entities/proposal';
import {DAY_MS} from '../../../src/entities/time';
import {getAccessLevel, isActiveMember, type User} from '../../../src/entities/user';
import {formatDeadline} from '../../../src/utils/formatDate';
import {formatArea, formatCount, getFirstName} from '../../../src/utils/formatText';
import {assertNoBlockBetween} from '../community/connections';
import {assertParty} from '../core/access';
import {getMenus, getUsers, getVenues} from '../core/collections';
import type {CallerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {enforceRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {assertNoStreetAddress} from '../events/guards';
import {getProposals} from './collections';
import {attachMenu, sendOffer} from './offer';
import {notifyParty, requireProposal, saveProposal} from './proposalStore';
import {applyLateTerms} from './terms';

const MAX_DAILY_PROPOSAL_COUNT = 20;

interface NewProposal extends Pick<Proposal, 'title' | 'note' | 'startsAt' | 'fundingPlan' | 'guestCount' | 'brief'> {
    proposalId: string;
    host: User;
    chef: User;
    startedBy: Party;
    address: Address;
}

/** Stores the venue, which only the host can read for now, and returns the proposal for the caller to save. */
function buildProposal(transaction: Transaction, input: NewProposal): Proposal {
    const {
        proposalId: id,
        host,
        chef,
        startedBy,
        address,
        title,
        note,
        startsAt,
        fundingPlan,
        guestCount,
        brief,
    } = input;
    const {now} = transaction;
    if (!isBookableTime(startsAt, now)) {
        throw new AppError('proposal-date-invalid', `startsAt=${startsAt} is not within a year after now=${now}`);
    }
    assertNoStreetAddress([title, address.city], address);
    const eventId = getProposalEventId(id);
    transaction.set(getVenues(transaction).doc(eventId), {id: eventId, readerIds: [host.id], address});
    const proposal: Proposal = {
        id,
        hostId: host.id,
        hostName: host.name,
        chefId: chef.id,
        chefName: chef.name,
        startedBy,
        status: 'requested',
        eventId: null,
        title,
        note,
        cover: deriveCover(id),
        brief,
        menuId: null,
        menu: null,
        startsAt,
        city: address.city,
        state: address.state,
        fundingPlan,
        visibility: 'private',
        guestCount,
        pricePerSeatCents: 0,
        depositCents: 0,
        termsVersion: 0,
        pendingRevision: null,
        hasLateTerms: false,
        companionCount: 0,
        depositPaid: false,
        depositStatus: 'unpaid',
        depositPaymentId: null,
        guestPaymentsCents: 0,
        hostPaymentsCents: 0,
        balanceStatus: 'upcoming',
        retainedCents: 0,
        requestedAt: now,
        sentAt: null,
        acceptedAt: null,
        depositPaidAt: null,
        guestListStartedAt: null,
        remindedAt: null,
        settledAt: null,
        guestListClosedAt: null,
        closedAt: null,
        closedBy: null,
        closeReason: '',
        nextActionAt: null,
    };
    return applyLateTerms(proposal, now);
}

/** Runs `create` within the caller's daily limit, unless an earlier attempt has already created `proposalId`. */
async function createOnce(
    context: CallerContext,
    proposalId: string,
    create: (transaction: Transaction) => Promise<void>,
): Promise<Record<string, never>> {
    const {user} = context;
    await runTransaction(context, getProposalEventId(proposalId), async transaction => {
        const existing = await transaction.get(getProposals(transaction).doc(proposalId));
        if (existing) {
            return assertParty(user, existing.startedBy === 'host' ? existing.hostId : existing.chefId);
        }
        const limit = {key: `proposals-${user.id}`, maxCount: MAX_DAILY_PROPOSAL_COUNT, windowMs: DAY_MS};
        await enforceRateLimit(transaction, limit);
        return create(transaction);
    });
    return {};
}

async function requireBookableChef(transaction: Transaction, chefId: string, host: User): Promise<User> {
    if (chefId === host.id) {
        throw new AppError('proposal-own-kitchen', `chefId=${chefId} is the caller`);
    }
    const chef = await transaction.get(getUsers(transaction).doc(chefId));
    const isCertified = chef && getValidCertificationTypes(chef.certifications, transaction.now).length > 0;
    if (!isCertified || getAccessLevel(chef) !== 'chef') {
        throw new AppError('proposal-chef-unavailable', `chefId=${chefId} is not an active, certified chef`);
    }
    return chef;
}

async function attachRequestedMenu(transaction: Transaction, proposal: Proposal, menuId: string): Promise<Proposal> {
    const menu = await transaction.get(getMenus(transaction).doc(menuId));
    if (!menu?.published || menu.chefId !== proposal.chefId) {
        throw new AppError(
            'proposal-menu-unavailable',
            `menuId=${menuId} is not published by chefId=${proposal.chefId}`,
        );
    }
    return {...(await attachMenu(transaction, proposal, menuId)), pricePerSeatCents: menu.pricePerSeatCents};
}

export const requestProposal: CallableHandler<'requestProposal'> = (context, input) =>
    createOnce(context, input.proposalId, async transaction => {
        const host = context.user;
        const chef = await requireBookableChef(transaction, input.chefId, host);
        await assertNoBlockBetween(transaction, host.id, chef.id);
        const request = buildProposal(transaction, {...input, host, chef, startedBy: 'host'});
        const proposal = input.menuId ? await attachRequestedMenu(transaction, request, input.menuId) : request;
        saveProposal(transaction, proposal);
        const guests = formatCount(proposal.guestCount, 'guest');
        notifyParty(transaction, proposal, 'chef', {
            title: `${getFirstName(host.name)} would like to book you`,
            body: `${proposal.title}: ${guests} in ${formatArea(proposal)}, ${formatDeadline(proposal.startsAt)}.`,
        });
    });

async function requirePreviousHost(
    transaction: Transaction,
    chef: User,
    {previousProposalId}: CallableInput<'startProposal'>,
): Promise<{host: User; address: Address}> {
    const previous = await requireProposal(transaction, previousProposalId);
    assertParty(chef, previous.chefId);
    const host = await transaction.get(getUsers(transaction).doc(previous.hostId));
    const venue = await transaction.get(getVenues(transaction).doc(getProposalEventId(previous.id)));
    if (!previous.depositPaid || !host || !isActiveMember(host) || !venue) {
        throw new AppError(
            'proposal-host-unavailable',
            `previousProposalId=${previous.id} has no confirmed, active host`,
        );
    }
    await assertNoBlockBetween(transaction, host.id, chef.id);
    return {host, address: venue.address};
}

/** Sends a previous host a new proposal at the address of their earlier dinner, which they can then change. */
export const startProposal: CallableHandler<'startProposal'> = (context, input) =>
    createOnce(context, input.proposalId, async transaction => {
        const chef = context.user;
        const proposal = buildProposal(transaction, {
            ...input,
            ...(await requirePreviousHost(transaction, chef, input)),
            chef,
            startedBy: 'chef',
            guestCount: input.terms.guestCount,
            brief: null,
        });
        await sendOffer(transaction, chef, proposal, input);
    });
