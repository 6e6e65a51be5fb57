import {createHash} from 'node:crypto';
import {convertAmount} from '../../../../src/entities/convertAmount';
import {indexById, type Ingredient} from '../../../../src/entities/ingredient';
import type {ReceiptLineItem} from '../../../../src/entities/receipt';
import {isImplausibleChange, priceLines} from '../../../../src/entities/receiptReview';
import {reviewLineSchema, type ReviewLine} from '../../../../src/entities/receiptScan';
import type {PurchaseUnit} from '../../../../src/entities/unit';
import type {ReceiptMatch} from '../collections';
import {createIngredientMatcher} from './matchIngredient';
import {parseItemName, type PackageSize} from './parseItemName';

const MAX_PRINTED_LENGTH = 120;

/** Returns the id under which the chef's match for `printedText` is remembered. It ignores spaces, which OCR may drop. */
export function getMatchId(printedText: string): string {
    const key = printedText.slice(0, MAX_PRINTED_LENGTH).toLowerCase().replace(/\s/g, '');
    return createHash('sha256').update(key).digest('hex');
}

/** Decides what one counted item is: a bunch of herbs, a carton of eggs, or a single oyster. */
function inferCountUnit({totalCents, quantity}: ReceiptLineItem, ingredient: Ingredient | null): PurchaseUnit {
    if (ingredient?.unit === 'dozen') {
        const isSinglePiece = totalCents / quantity < (ingredient.unitCostCents ?? 0) / 4;
        return isSinglePiece ? 'each' : 'dozen';
    }
    return ingredient?.unit === 'bunch' ? 'bunch' : 'each';
}

function getPurchasedAmount(
    item: ReceiptLineItem,
    size: PackageSize | null,
    ingredient: Ingredient | null,
): PackageSize {
    if (item.unit !== 'each') {
        return {qty: item.quantity, unit: item.unit};
    }
    if (!size) {
        return {qty: item.quantity, unit: inferCountUnit(item, ingredient)};
    }
    const qty = item.quantity * size.qty;
    // Receipts print fluid ounces as "OZ", too.
    const isFluid = size.unit === 'oz' && ingredient && convertAmount({qty, unit: 'fl oz'}, ingredient.unit) !== null;
    // An ingredient that is priced by the piece is bought by the package, whatever the package weighs.
    const isPricedPerPackage = ingredient?.unit === 'each' && convertAmount(size, 'each') === null;
    return isPricedPerPackage ? {qty: item.quantity, unit: 'each'} : {qty, unit: isFluid ? 'fl oz' : size.unit};
}

/** Turns scanned items into lines for review. A remembered match comes before a match by name. */
export function proposeLines(
    items: ReceiptLineItem[],
    ingredients: Ingredient[],
    matches: ReceiptMatch[],
): ReviewLine[] {
    const matchIngredient = createIngredientMatcher(ingredients);
    const ingredientsById = indexById(ingredients);
    const matchesById = indexById(matches);
    const lines = items.flatMap(item => {
        const {name, packageSize} = parseItemName(item.name);
        const match = matchesById.get(getMatchId(item.name));
        const rememberedIngredient = ingredientsById.get(match?.ingredientId ?? '');
        const ingredient = rememberedIngredient ?? matchIngredient(name);
        const {data: line} = reviewLineSchema.safeParse({
            ...getPurchasedAmount(item, match?.packageSize ?? packageSize, ingredient),
            printedText: item.name.slice(0, MAX_PRINTED_LENGTH),
            packageCount: item.unit === 'each' ? item.quantity : null,
            totalCents: item.totalCents,
            ingredientId: ingredient?.id ?? null,
            name: ingredient?.name ?? name,
            isIncluded: false,
            isDoubtful: item.isDoubtful,
        } satisfies ReviewLine);
        // A negative or absurd amount is not a purchase. The subtotal check shows that a line is missing.
        return line ?? [];
    });
    return priceLines(lines, ingredients).map(({line, ingredient, change}) => {
        const isDoubtful = line.isDoubtful || (change !== null && isImplausibleChange(change));
        return {...line, isDoubtful, isIncluded: ingredient !== null && !isDoubtful};
    });
}
