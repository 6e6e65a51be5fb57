import {AppError} from '../../../src/entities/errors';
import type {Invitation} from '../../../src/entities/invitation';
import type {Proposal} from '../../../src/entities/proposal';
import {MINUTE_MS} from '../../../src/entities/time';
import type {User} from '../../../src/entities/user';
import {listDocuments} from '../core/collection';
import {getAttendees, getParticipants} from '../core/collections';
import type {CallableHandler} from '../core/feature';
import {enforceRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/runTransaction';
import type {Transaction} from '../core/Transaction';
import {getInvitations} from './collections';
import {hashInvitationCode} from './invitationCode';
import {assertInvitationOpen, runInvitationTransaction, saveInvitation} from './invitationStore';
import {assertStatus} from './proposalStore';
import {listActiveInvitations} from './seats';

const CODE_ATTEMPT_LIMIT = {maxCount: 10, windowMs: 15 * MINUTE_MS};

export function assertRecipient(user: User, invitation: Invitation): void {
    if (invitation.recipient !== user.id && invitation.recipient !== user.email) {
        throw new AppError('not-allowed', `userId=${user.id} is not the recipient of invitationId=${invitation.id}`);
    }
}

/** Binds `invitation` to `user`, who can then read the event. Does nothing if it is already theirs. */
export async function bindInvitation(
    transaction: Transaction,
    proposal: Proposal,
    invitation: Invitation,
    user: User,
): Promise<Invitation> {
    if (invitation.guestId === user.id) {
        return invitation;
    }
    if (invitation.guestId) {
        throw new AppError('invitation-claimed', `invitationId=${invitation.id} belongs to another member`);
    }
    assertStatus(proposal, 'accepted');
    assertInvitationOpen(invitation, transaction.now);
    const participantReference = getParticipants(transaction, invitation.eventId).doc(user.id);
    // Reading the participant makes two concurrent claims by one member conflict.
    await transaction.get(participantReference);
    const attendee = await transaction.get(getAttendees(transaction, invitation.eventId).doc(user.id));
    const invitations = await listActiveInvitations(transaction, proposal);
    if (attendee || user.id === proposal.chefId || invitations.some(({guestId}) => guestId === user.id)) {
        throw new AppError(
            'invitation-duplicate',
            `userId=${user.id} already has a seat at eventId=${invitation.eventId}`,
        );
    }
    transaction.set(participantReference, {id: user.id});
    return saveInvitation(transaction, {...invitation, recipient: user.id, guestId: user.id, guestName: user.name});
}

export const claimInvitation: CallableHandler<'claimInvitation'> = (context, {invitationId}) =>
    runInvitationTransaction(context, invitationId, async (transaction, invitation, proposal) => {
        assertRecipient(context.user, invitation);
        await bindInvitation(transaction, proposal, invitation, context.user);
        return {};
    });

export const redeemInvitationCode: CallableHandler<'redeemInvitationCode'> = async (context, {code}) => {
    const {user} = context;
    const limit = {...CODE_ATTEMPT_LIMIT, key: `invitation-codes-${user.id}`};
    await runTransaction(context, user.id, transaction => enforceRateLimit(transaction, limit));
    const codeHash = hashInvitationCode(context.config, code);
    const [match] = await listDocuments(getInvitations(context).where('codeHash', '==', codeHash).limit(1));
    if (!match) {
        throw new AppError('invitation-code-invalid', 'No invitation has this codeHash');
    }
    await runInvitationTransaction(context, match.id, (transaction, invitation, proposal) =>
        bindInvitation(transaction, proposal, invitation, user),
    );
    return {invitationId: match.id};
};
