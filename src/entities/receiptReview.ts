import {convertAmount, roundCents} from './convertAmount';
import {getNameKey, indexById, type Ingredient} from './ingredient';
import {MAX_AMOUNT_CENTS} from './money';
import type {CostChange} from './pantryChange';
import type {ReviewLine} from './receiptScan';

const MAX_PLAUSIBLE_COST_RATIO = 2.5;

/** A receipt line with what confirming it would do. */
export interface PricedLine {
    line: ReviewLine;
    /** Null for a new ingredient. */
    ingredient: Ingredient | null;
    /** The line's amount in the ingredient's purchase unit; null if it does not convert. */
    purchaseQty: number | null;
    /** Null if the line gives no usable cost, so that it cannot be included. */
    change: CostChange | null;
}

export interface CostUpdate extends CostChange {
    ingredientId: string | null;
    lines: ReviewLine[];
}

function calculateUnitCostCents(totalCents: number, purchaseQty: number | null): number | null {
    const unitCostCents = purchaseQty && totalCents > 0 ? roundCents(totalCents / purchaseQty) : null;
    return unitCostCents !== null && unitCostCents <= MAX_AMOUNT_CENTS ? unitCostCents : null;
}

/** Pairs each line with its ingredient. A "new" line that has the name of an existing ingredient updates that one. */
export function priceLines(lines: ReviewLine[], ingredients: Ingredient[]): PricedLine[] {
    const ingredientsById = indexById(ingredients);
    const ingredientsByName = new Map(ingredients.map(ingredient => [getNameKey(ingredient.name), ingredient]));
    return lines.map(line => {
        const ingredient =
            ingredientsById.get(line.ingredientId ?? '') ?? ingredientsByName.get(getNameKey(line.name)) ?? null;
        const {name, unit} = ingredient ?? line;
        const purchaseQty = convertAmount(line, unit);
        const unitCostCents = calculateUnitCostCents(line.totalCents, purchaseQty);
        const previousCostCents = ingredient?.unitCostCents ?? null;
        const change =
            unitCostCents === null ? null : {name, unit, previousCostCents, unitCostCents, isNew: !ingredient};
        return {line, ingredient, purchaseQty, change};
    });
}

/** Returns one update per ingredient. Several lines for one ingredient give the average, weighted by amount. */
export function calculateCostUpdates(pricedLines: PricedLine[]): CostUpdate[] {
    const updates = new Map<string, CostUpdate>();
    for (const {line, ingredient, change} of pricedLines) {
        if (line.isIncluded && change) {
            const key = ingredient ? `id:${ingredient.id}` : `name:${getNameKey(line.name)}`;
            const update = updates.get(key) ?? {...change, ingredientId: ingredient?.id ?? null, lines: []};
            updates.set(key, {...update, lines: [...update.lines, line]});
        }
    }
    return [...updates.values()].map(update => {
        const lines = update.lines.filter(line => convertAmount(line, update.unit) !== null);
        const purchaseQty = lines.reduce((sum, line) => sum + (convertAmount(line, update.unit) ?? 0), 0);
        return {...update, lines, unitCostCents: roundCents(sumLineCents(lines) / purchaseQty)};
    });
}

export function sumLineCents(lines: ReviewLine[]): number {
    return lines.reduce((sum, line) => sum + line.totalCents, 0);
}

/** Returns how far the lines fall short of the printed subtotal, negative if they exceed it; null without one. */
export function getSubtotalGapCents(lines: ReviewLine[], subtotalCents: number | null): number | null {
    return subtotalCents === null ? null : subtotalCents - sumLineCents(lines);
}

/** Returns the change of cost as a whole percentage; null if there was no earlier cost. */
export function getCostChangePercent({previousCostCents, unitCostCents}: CostChange): number | null {
    return previousCostCents ? Math.round(((unitCostCents - previousCostCents) / previousCostCents) * 100) : null;
}

/** A cost that moves this much more likely has a wrong amount or a wrong match than a new price. */
export function isImplausibleChange({previousCostCents, unitCostCents}: CostChange): boolean {
    const ratio = previousCostCents ? unitCostCents / previousCostCents : 1;
    return ratio > MAX_PLAUSIBLE_COST_RATIO || ratio < 1 / MAX_PLAUSIBLE_COST_RATIO;
}
