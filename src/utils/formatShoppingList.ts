import {AISLE_LABELS, groupByAisle, type AiShoppingList} from '../entities/aiShoppingList';
import type {ShoppingItem, ShoppingList} from '../entities/shoppingList';
import {formatAmounts} from './formatAmount';
import {formatCents} from './formatMoney';

export interface ShoppingSection {
    /** Null for a list that is not sorted by aisle. */
    title: string | null;
    items: ShoppingItem[];
}

export function getShoppingSections(items: ShoppingItem[], aiList: AiShoppingList | null): ShoppingSection[] {
    if (!aiList) {
        return [{title: null, items}];
    }
    return groupByAisle(items, aiList.aisles).map(group => ({
        title: group.aisle ? AISLE_LABELS[group.aisle] : 'Other',
        items: group.items,
    }));
}

/** "$6.00", or "$6.00+" if part of the amount has no cost; null if none of it has. */
export function formatItemCost({costCents, isCostComplete}: ShoppingItem): string | null {
    return costCents === null ? null : `${formatCents(costCents)}${isCostComplete ? '' : '+'}`;
}

interface SharedList {
    heading: string;
    list: ShoppingList;
    sections: ShoppingSection[];
    checkedIds: string[];
}

/** Formats the list as plain text for a message. */
export function formatShoppingList({heading, list, sections, checkedIds}: SharedList): string {
    function formatItem(item: ShoppingItem): string {
        const cost = formatItemCost(item);
        const box = checkedIds.includes(item.id) ? '☑' : '☐';
        return `${box} ${item.name}: ${formatAmounts(item.amounts)}${cost ? ` (${cost})` : ''}`;
    }
    return [
        heading,
        ...sections.map(({title, items}) => [...(title ? [title] : []), ...items.map(formatItem)].join('\n')),
        `Total: ${formatCents(list.totalCents)}${list.isIncomplete ? ' (incomplete)' : ''}`,
    ].join('\n\n');
}
