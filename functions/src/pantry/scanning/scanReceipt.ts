import {addFreeScan, getRemainingScanCount, isSubscribed, type ChefPlan} from '../../../../src/entities/chefPlan';
import {AppError} from '../../../../src/entities/errors';
import {MAX_RECEIPT_LINE_COUNT, type ReceiptScan} from '../../../../src/entities/receiptScan';
import {HOUR_MS} from '../../../../src/entities/time';
import {getDocument} from '../../core/collection';
import type {CallerContext} from '../../core/context';
import type {CallableHandler} from '../../core/feature';
import {enforceRateLimit} from '../../core/rateLimit';
import {runTransaction} from '../../core/runTransaction';
import {readReceipt} from '../../receipts/readReceipt';
import {getCurrentChefPlan, readChefPlan} from '../chefPlans';
import {getChefPlans, getReceiptMatches, getReceiptScans, listById, listPantry} from '../collections';
import {getMatchId, proposeLines} from './proposeLines';

/** Bounds the cost of photos that find nothing, which use no scan. */
const HOURLY_PHOTO_LIMIT = 60;

function assertScanRemains(plan: ChefPlan, now: number): void {
    if (getRemainingScanCount(plan, now) === 0) {
        throw new AppError('scan-limit-reached', `chefId=${plan.id} has scansThisMonth=${plan.scansThisMonth}`);
    }
}

async function consumePhotoLimit(context: CallerContext): Promise<void> {
    const chefId = context.user.id;
    await runTransaction(context, chefId, transaction =>
        enforceRateLimit(transaction, {key: `receipts-${chefId}`, maxCount: HOURLY_PHOTO_LIMIT, windowMs: HOUR_MS}),
    );
}

async function readScan(context: CallerContext, scanId: string, image: Buffer): Promise<ReceiptScan> {
    const chefId = context.user.id;
    const {lineItems, subtotalCents} = await readReceipt(context.textRecognizer, image);
    const items = lineItems.slice(0, MAX_RECEIPT_LINE_COUNT);
    const matchIds = items.map(item => getMatchId(item.name));
    const [ingredients, matches] = await Promise.all([
        listPantry(context, chefId),
        listById(getReceiptMatches(context, chefId), matchIds),
    ]);
    const lines = proposeLines(items, ingredients, matches);
    if (lines.length === 0) {
        throw new AppError('receipt-unreadable', `The photo of byteCount=${image.length} has no line items`);
    }
    return {id: scanId, lines, subtotalCents, createdAt: context.clock.now()};
}

/** Stores a scan for review and changes no ingredient. Repeating a `scanId` returns its result and uses no scan. */
export const scanReceipt: CallableHandler<'scanReceipt'> = async (context, {scanId, base64}) => {
    const chefId = context.user.id;
    const scanReference = getReceiptScans(context, chefId).doc(scanId);
    const earlierScan = await getDocument(scanReference);
    if (earlierScan) {
        return earlierScan;
    }
    // This check only saves the OCR run; the one in the transaction decides.
    assertScanRemains(await getCurrentChefPlan(context, chefId), context.clock.now());
    await consumePhotoLimit(context);
    const scan = await readScan(context, scanId, Buffer.from(base64, 'base64'));

    return runTransaction(context, chefId, async transaction => {
        const [concurrentScan, plan] = await Promise.all([
            transaction.get(scanReference),
            readChefPlan(transaction, chefId),
        ]);
        if (concurrentScan) {
            return concurrentScan;
        }
        if (!isSubscribed(plan)) {
            assertScanRemains(plan, transaction.now);
            transaction.set(getChefPlans(transaction).doc(chefId), addFreeScan(plan, transaction.now));
        }
        transaction.set(scanReference, scan);
        return scan;
    });
};
