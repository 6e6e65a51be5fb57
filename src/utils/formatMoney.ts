import currency from 'currency.js';

/** Formats an amount that is charged or refunded: "$1,020.00". */
export function formatCents(cents: number): string {
    return currency(cents, {fromCents: true}).format({negativePattern: '−!#'});
}

/** Formats a price, without cents if it has none: "$85", "$85.50". */
export function formatPrice(cents: number): string {
    return formatCents(cents).replace(/\.00$/, '');
}

/** Formats cents as the text of a dollar field: "85", "85.50". */
export function formatDollarText(cents: number): string {
    return currency(cents, {fromCents: true}).toString().replace(/\.00$/, '');
}
