import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {DiscardGuard} from '../../components/DiscardGuard';
import {EmptyState, GoneState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import type {Ingredient} from '../../entities/ingredient';
import {calculateCostUpdates, priceLines, type PricedLine} from '../../entities/receiptReview';
import {MAX_RECEIPT_LINE_COUNT, type ReceiptScan, type ReviewLine} from '../../entities/receiptScan';
import {useAction, useCallable, useClientId} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {usePantry} from '../../hooks/usePantry';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {useTopBarTitle} from '../../hooks/useTopBar';
import {discardScan} from '../../services/pantry';
import {createScanQuery} from '../../services/pantryQueries';
import {formatCount} from '../../utils/formatText';
import {ReceiptLineRow} from './ReceiptLineRow';
import {ReceiptLineSheet} from './ReceiptLineSheet';
import {ReceiptSummary} from './ReceiptSummary';

const GROUPS = [
    {key: 'doubtful', title: 'Needs a look', description: 'Tap a line to correct it.'},
    {key: 'matched', title: 'In your pantry', description: undefined},
    {key: 'unmatched', title: 'Not in your pantry', description: 'Check the ones to add, or tap to match one.'},
] as const;

const NO_LINES: ReviewLine[] = [];

function getGroupKey({line, ingredient, change}: PricedLine): (typeof GROUPS)[number]['key'] {
    if (line.isDoubtful || !change) {
        return 'doubtful';
    }
    return ingredient ? 'matched' : 'unmatched';
}

function DiscardScanButton({scanId}: {scanId: string}): ReactElement {
    const navigation = useNavigation();
    const sheet = useDisclosure();
    const discardAction = useAction(discardScan);

    async function discardReceipt(): Promise<void> {
        if (await discardAction.run(scanId)) {
            sheet.close();
            navigation.close();
        }
    }
    return (
        <>
            <Button variant="destructiveText" label="Discard receipt" onPress={sheet.open} />
            <ConfirmSheet
                isDestructive
                title="Discard this receipt?"
                message="Your prices stay as they are. It still counts as a scan."
                confirmLabel="Discard"
                isOpen={sheet.isOpen}
                action={discardAction}
                onConfirm={discardReceipt}
                onClose={sheet.close}
            />
        </>
    );
}

function ReceiptEditor({scan, pantry}: {scan: ReceiptScan | null; pantry: Ingredient[]}): ReactElement {
    const navigation = useNavigation();
    const manualId = useClientId();
    const initialLines = scan?.lines ?? NO_LINES;
    const [lines, setLines] = useState(initialLines);
    // `lines.length` stands for a new line.
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const confirmAction = useCallable('confirmReceipt');

    const pricedLines = useMemo(() => priceLines(lines, pantry), [lines, pantry]);
    const updateCount = calculateCostUpdates(pricedLines).length;
    const addLine = (): void => setEditedIndex(lines.length);

    function replaceLine(index: number, ...replacement: ReviewLine[]): void {
        setLines([...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)]);
        setEditedIndex(null);
    }

    async function confirmReceipt(): Promise<void> {
        const result = await confirmAction.run({scanId: scan?.id ?? manualId, lines});
        if (result) {
            const {updatedCount, addedCount} = result.value;
            navigation.close();
            navigation.showToast(
                `Saved ${formatCount(updatedCount + addedCount, 'price')} to your pantry.`,
                'positive',
            );
        }
    }

    function renderRow(pricedLine: PricedLine): ReactElement {
        const {line} = pricedLine;
        const index = pricedLines.indexOf(pricedLine);
        return (
            <ReceiptLineRow
                key={index}
                pricedLine={pricedLine}
                onToggle={() => replaceLine(index, {...line, isIncluded: !line.isIncluded})}
                onEdit={() => setEditedIndex(index)}
            />
        );
    }

    const footer = (
        <SubmitButton
            label={updateCount > 0 ? `Save ${formatCount(updateCount, 'price')}` : 'Save prices'}
            disabledReason={updateCount === 0 && 'Check at least one line to save.'}
            action={confirmAction}
            onPress={confirmReceipt}
        />
    );
    return (
        <Screen footer={lines.length > 0 && footer}>
            {lines.length === 0 ? (
                <EmptyState
                    illustration="receipt"
                    title="What did you buy?"
                    message="Enter each amount and what you paid, and we’ll work out the unit prices."
                    action={{label: 'Add a line', onPress: addLine}}
                />
            ) : (
                <ReceiptSummary lines={lines} scan={scan} />
            )}
            {GROUPS.map(({key, ...sectionProps}) => {
                const groupLines = pricedLines.filter(pricedLine => getGroupKey(pricedLine) === key);
                return (
                    groupLines.length > 0 && (
                        <Section key={key} variant="title" {...sectionProps}>
                            <DividedList isCard>{groupLines.map(renderRow)}</DividedList>
                        </Section>
                    )
                );
            })}
            {lines.length > 0 && lines.length < MAX_RECEIPT_LINE_COUNT && (
                <Button variant="secondary" icon="plus" label="Add a line" onPress={addLine} />
            )}
            {scan && <DiscardScanButton scanId={scan.id} />}
            {editedIndex !== null && (
                <ReceiptLineSheet
                    pantry={pantry}
                    pricedLine={pricedLines[editedIndex] ?? null}
                    onSave={line => replaceLine(editedIndex, line)}
                    onRemove={() => replaceLine(editedIndex)}
                    onClose={() => setEditedIndex(null)}
                />
            )}
            <DiscardGuard isDirty={lines !== initialLines} />
        </Screen>
    );
}

/** Reviews the stored scan `scanId`; null starts a receipt that the chef types in. */
export function ReceiptReviewScreen({scanId}: {scanId: string | null}): ReactNode {
    const chefId = useUser().id;
    const pantryQuery = usePantry();
    // Confirming deletes the stored scan, so the screen keeps the first version and stops listening.
    const [scan, setScan] = useState<ReceiptScan | null>(null);
    const scanQuery = useQuery(scanId && !scan ? createScanQuery(chefId, scanId) : null);
    if (scanQuery.data && !scan) {
        setScan(scanQuery.data);
    }
    useTopBarTitle(scanId ? undefined : 'Enter prices');

    if (scanId && !scan) {
        const gone = <GoneState title="This receipt is done." message="It was already saved or discarded." />;
        return (
            <QueryScreen query={scanQuery} gone={gone}>
                {() => null}
            </QueryScreen>
        );
    }
    return <QueryScreen query={pantryQuery}>{pantry => <ReceiptEditor scan={scan} pantry={pantry} />}</QueryScreen>;
}
