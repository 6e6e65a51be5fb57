import {defineErrors} from './defineErrors';

export const communityErrors = defineErrors({
    'target-is-self': 'You can’t do this to your own account.',
    'member-blocked': 'This isn’t available between you and this member.',
    'friend-is-self': 'That’s your own email. Enter your friend’s.',
    'friend-already-invited': 'You invited this address in the last 30 days.',
    'friend-invitation-limit': ({maxCount}) => `You can send ${maxCount} invitations a day. Try again tomorrow.`,
    'review-not-open': 'You can review a dinner once it has taken place.',
    'review-not-attended': 'Only guests who were at this dinner can review it.',
    'review-exists': 'You’ve already reviewed this dinner.',
    'report-resolved': 'This report has already been resolved.',
});
