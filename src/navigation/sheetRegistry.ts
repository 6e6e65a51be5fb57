/** iOS ignores a request to present or dismiss anything in the frame in which a modal is dismissed. */
const DISMISSAL_DELAY_MS = 100;

/** The sheets that are open, or that closed less than `DISMISSAL_DELAY_MS` ago. */
const sheets = new Set<{close?(): void}>();

/** Records a presented sheet. Call the returned function when it unmounts. */
export function registerSheet(close: () => void): () => void {
    const sheet: {close?(): void} = {close};
    sheets.add(sheet);
    return () => {
        delete sheet.close;
        setTimeout(() => sheets.delete(sheet), DISMISSAL_DELAY_MS);
    };
}

export function hasPresentedSheet(): boolean {
    return sheets.size > 0;
}

/** Resolves once a sheet that was just asked to close is gone, and at once if there is none. */
export async function waitForSheetDismissal(): Promise<void> {
    if (hasPresentedSheet()) {
        await new Promise<void>(resolve => setTimeout(resolve, DISMISSAL_DELAY_MS));
    }
}

export function closeAllSheets(): Promise<void> {
    sheets.forEach(sheet => sheet.close?.());
    return waitForSheetDismissal();
}
