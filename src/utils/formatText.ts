import type {Address} from '../entities/address';

/** "1 seat", "2 seats" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** "Ann", "Ann and Bo", "Ann, Bo and Cy" */
export function formatList(items: string[]): string {
    return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(' · ');
}

function splitName(name: string): {firstName: string; lastName: string} {
    const [firstName = '', ...otherNames] = name.trim().split(/\s+/);
    return {firstName, lastName: otherNames.pop() ?? ''};
}

export function getFirstInitial(name: string): string {
    const [initial = ''] = name.trim().normalize();
    return initial.toUpperCase();
}

export function getFirstName(name: string): string {
    return splitName(name).firstName;
}

/** "Dana Kim" gives "DK". */
export function getInitials(name: string): string {
    const {firstName, lastName} = splitName(name);
    return getFirstInitial(firstName) + getFirstInitial(lastName);
}

/** "Dana Kim" gives "Dana K.", which is all that other members see of a name. */
export function formatDisplayName(name: string): string {
    const {firstName, lastName} = splitName(name);
    return lastName ? `${firstName} ${getFirstInitial(lastName)}.` : firstName;
}

/** "Providence, RI" */
export function formatArea({city, state}: Pick<Address, 'city' | 'state'>): string {
    return `${city}, ${state}`;
}

/** "12 Benefit St, Providence, RI 02903" */
export function formatAddress(address: Address): string {
    return `${address.line1}, ${formatArea(address)} ${address.zip}`;
}
