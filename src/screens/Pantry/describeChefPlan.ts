import {getRemainingScanCount, isSubscribed, type ChefPlan} from '../../entities/chefPlan';
import {formatDateWithYear} from '../../utils/formatDate';
import {formatCount} from '../../utils/formatText';

/** "2 free scans left this month" */
export function describeRemainingScans(plan: ChefPlan, now: number): string {
    if (isSubscribed(plan)) {
        return 'Unlimited with Chef Pro';
    }
    const scanCount = getRemainingScanCount(plan, now);
    return `${scanCount === 0 ? 'No free scans' : formatCount(scanCount, 'free scan')} left this month`;
}

/** "Free trial until Jan 25, 2027" */
export function describeChefPlan({status, expiresAt, willRenew}: ChefPlan): string {
    if (status === 'none' || expiresAt === null) {
        return 'Free plan';
    }
    const prefixes = {trial: 'Free trial until', active: willRenew ? 'Renews' : 'Ends', expired: 'Ended'};
    return `${prefixes[status]} ${formatDateWithYear(expiresAt)}`;
}
