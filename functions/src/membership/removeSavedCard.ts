import {AppError} from '../../../src/entities/errors';
import {isDepositLocked} from '../../../src/entities/proposal';
import {OPEN_STATUSES} from '../../../src/entities/subscription';
import {listDocuments} from '../core/collection';
import type {ServerContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {getSubscriptions} from '../mealPrep/collections';
import {requirePaymentGateway} from '../payments/requirePaymentGateway';
import {getProposals} from '../proposals/collections';

const MAX_BOOKING_COUNT = 100;

/** Returns the title of a subscription or booking that may still charge the saved card of `userId`, or null. */
async function findCardDependency(context: ServerContext, userId: string): Promise<string | null> {
    const [[subscription], upcomingBookings] = await Promise.all([
        listDocuments(
            getSubscriptions(context).where('guestId', '==', userId).where('status', 'in', OPEN_STATUSES).limit(1),
        ),
        listDocuments(
            getProposals(context)
                .where('hostId', '==', userId)
                .where('startsAt', '>', context.clock.now())
                .limit(MAX_BOOKING_COUNT),
        ),
    ]);
    // Even after settlement, a cancellation can charge the host. Late terms are paid in full up front.
    const booking = upcomingBookings.find(
        proposal => proposal.status === 'accepted' && isDepositLocked(proposal) && !proposal.hasLateTerms,
    );
    return subscription?.planTitle ?? booking?.title ?? null;
}

export const removeSavedCard: CallableHandler<'removeSavedCard'> = async context => {
    const userId = context.user.id;
    const title = await findCardDependency(context, userId);
    if (title !== null) {
        throw new AppError('saved-card-in-use', `userId=${userId} has an open subscription or booking`, {title});
    }
    await requirePaymentGateway(context).removeSavedCard(userId);
    return {};
};
