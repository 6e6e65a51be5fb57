import type {IconName} from '../../components/Icon';
import type {TagProps} from '../../components/Tag';
import {DELIVERY_DAY_NAMES, DELIVERY_DAYS, type DeliveryDay} from '../../entities/mealPrepCalendar';
import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import type {PlanMode} from '../../entities/mealPrepPlan';
import type {Subscription, SubscriptionStatus} from '../../entities/subscription';
import {formatCents} from '../../utils/formatMoney';
import {formatCount} from '../../utils/formatText';

export const MODE_ICONS: Record<PlanMode, IconName> = {delivery: 'shopping-outline', home: 'pot-steam-outline'};

/** What a guest calls one week's occasion. */
export const VISIT_NOUNS: Record<PlanMode, string> = {delivery: 'delivery', home: 'visit'};

const STATUS_TAGS: Record<SubscriptionStatus, TagProps> = {
    pending: {label: 'Pending', tone: 'warning'},
    active: {label: 'Active', tone: 'positive'},
    paused: {label: 'Paused', tone: 'neutral'},
    cancelling: {label: 'Cancelling', tone: 'warning'},
    declined: {label: 'Declined', tone: 'neutral'},
    ended: {label: 'Ended', tone: 'neutral'},
};

export function getStatusTag({status, endReason}: Subscription): TagProps {
    return endReason === 'withdrawn' ? {label: 'Withdrawn', tone: 'neutral'} : STATUS_TAGS[status];
}

export function getOrderTag(order: MealPrepOrder): TagProps {
    if (order.paymentStatus === 'unpaid') {
        return {label: 'Unpaid', tone: 'error'};
    }
    switch (order.status) {
        case 'scheduled':
            return {label: order.paymentStatus === 'uncharged' ? 'Scheduled' : 'Confirmed', tone: 'positive'};
        case 'skipped':
            return {label: order.isSkippedByPause ? 'Paused' : 'Skipped', tone: 'neutral'};
        case 'cancelled':
            return {label: 'Cancelled', tone: 'neutral'};
        case 'complete':
            return {label: 'Complete', tone: 'positive', icon: 'check'};
        case 'delivered':
            return {label: 'Delivered', tone: 'positive', icon: 'check'};
    }
}

export function formatOrderPayment({status, paymentStatus, amountCents}: MealPrepOrder): string {
    const amount = formatCents(amountCents);
    const isFree = status === 'skipped' || status === 'cancelled';
    return {
        uncharged: isFree ? 'No charge' : `${amount}, not charged yet`,
        processing: `${amount} processing`,
        paid: `${amount} paid`,
        unpaid: `${amount} due`,
        refunded: `${amount} refunded`,
    }[paymentStatus];
}

/** "Wednesdays", "Tue, Wed or Fri" or "Any day" */
export function formatDeliveryDays(days: DeliveryDay[]): string {
    const names = days.map(day => DELIVERY_DAY_NAMES[day]);
    if (days.length === DELIVERY_DAYS.length) {
        return 'Any day';
    }
    if (days.length === 1) {
        return `${names[0]}s`;
    }
    const shortNames = names.map(name => name.slice(0, 3));
    return `${shortNames.slice(0, -1).join(', ')} or ${shortNames[shortNames.length - 1]}`;
}

/** "1 week’s notice", "2 weeks’ notice" */
export function formatNotice(noticeWeeks: number): string {
    return `${formatCount(noticeWeeks, 'week’s', 'weeks’')} notice`;
}
