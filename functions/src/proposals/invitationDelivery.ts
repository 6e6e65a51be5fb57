import {formatInvitationCode, type Invitation} from '../../../src/entities/invitation';
import type {NotificationTopic} from '../../../src/entities/notification';
import type {Proposal} from '../../../src/entities/proposal';
import {isActiveMember} from '../../../src/entities/user';
import {formatDeadline} from '../../../src/utils/formatDate';
import {formatPrice} from '../../../src/utils/formatMoney';
import {formatArea, getFirstName} from '../../../src/utils/formatText';
import {getIdentifierKey, getIdentifierOwners} from '../auth/identifierOwners';
import {getUsers} from '../core/collections';
import {addNotification, addOutgoingEmail} from '../core/notify';
import type {Transaction} from '../core/Transaction';
import {deriveInvitationCode} from './invitationCode';

interface InviteeMessage {
    topic: NotificationTopic;
    title: string;
    body: string;
}

/** Returns the member who claimed `invitation`, or else the active member who owns its email. */
async function findInviteeId(transaction: Transaction, invitation: Invitation): Promise<string | null> {
    if (invitation.guestId) {
        return invitation.guestId;
    }
    const key = getIdentifierKey(transaction.context.config, invitation.email);
    const owner = await transaction.get(getIdentifierOwners(transaction).doc(key));
    const user = owner && (await transaction.get(getUsers(transaction).doc(owner.userId)));
    return user && isActiveMember(user) ? user.id : null;
}

/** Tells the invitee about a change: a member in the app, and anyone else by email. */
export async function notifyInvitee(
    transaction: Transaction,
    invitation: Invitation,
    {topic, ...content}: InviteeMessage,
): Promise<void> {
    const userId = await findInviteeId(transaction, invitation);
    if (userId) {
        addNotification(transaction, {...content, userId, topic, route: `invitation/${invitation.id}`});
    } else {
        addOutgoingEmail(transaction, {...content, to: invitation.email, senderId: invitation.hostId, route: null});
    }
}

/** Sends `invitation`. A member is known by their email and needs no code; anyone else is emailed the code. */
export async function deliverInvitation(
    transaction: Transaction,
    proposal: Proposal,
    invitation: Invitation,
    {isReminder = false} = {},
): Promise<void> {
    const hostName = getFirstName(proposal.hostName);
    const cost = invitation.isHostPaid
        ? `${hostName} is treating you.`
        : `Your share is ${formatPrice(proposal.pricePerSeatCents)}.`;
    const content = {
        title: isReminder
            ? `Your seat at ${proposal.title} is waiting`
            : `${hostName} invited you to ${proposal.title}`,
        body: `${proposal.chefName} is cooking. ${cost} Please answer by ${formatDeadline(invitation.expiresAt)}.`,
        actionLabel: 'View invitation',
        details: [
            {label: 'When', value: formatDeadline(proposal.startsAt)},
            {label: 'Where', value: formatArea(proposal)},
            {label: 'Host', value: proposal.hostName},
        ],
    };
    const userId = await findInviteeId(transaction, invitation);
    if (userId) {
        const topic = isReminder ? 'reminders' : 'bookings';
        addNotification(transaction, {...content, userId, topic, route: `invitation/${invitation.id}`});
        return;
    }
    const code = deriveInvitationCode(transaction.context.config, invitation.id);
    addOutgoingEmail(transaction, {
        ...content,
        to: invitation.email,
        senderId: proposal.hostId,
        body: `${content.body} New to Tableleaf? Join in the app, then enter the code below under Bookings.`,
        details: [...content.details, {label: 'Invitation code', value: formatInvitationCode(code)}],
        route: `invitation/${code}`,
    });
}
