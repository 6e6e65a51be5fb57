import type {Card} from '../entities/payment';

/** "Visa •••• 4242" */
export function formatCard({brand, last4}: Card): string {
    return `${brand} ••••\u00a0${last4}`;
}
