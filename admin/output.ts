import Table from 'cli-table3';
import {stringify} from 'csv-stringify/sync';
import {toClubTime} from '../src/entities/time';
import {formatCents} from '../src/utils/formatMoney';

export type Cell = string | number | boolean | null;

/** A field whose name ends in `Cents` is shown as dollars, and `at` or a name ending in `At` as an Eastern time. */
export type Row = Record<string, Cell>;

/** What a command returns: a list, or a single record. */
export type Output = Row[] | Row;

const MAX_CELL_WIDTH = 60;

/** Control characters, line separators and bidirectional overrides, with which text could rewrite the terminal. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Replaces each unsafe character with its `\uXXXX` escape, which is also valid inside a JSON string. */
export function escapeForTerminal(text: string): string {
    return text.replace(
        UNSAFE_CHARACTER_PATTERN,
        character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

function formatCell(field: string, cell: Cell): string {
    if (typeof cell === 'number' && field.endsWith('Cents')) {
        return formatCents(cell);
    }
    if (typeof cell === 'number' && (field === 'at' || field.endsWith('At'))) {
        return toClubTime(cell).toFormat('yyyy-MM-dd HH:mm');
    }
    return escapeForTerminal(String(cell ?? '').replace(/\r?\n/g, ' '));
}

/** "grossCents" gives "gross"; "userId" gives "user id". */
function formatHeading(field: string): string {
    return field.replace(/Cents$/, '').replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
}

/** Only prose wraps, so that an id can be copied whole. */
function getColumnWidth(texts: string[]): number | null {
    return texts.some(text => text.length > MAX_CELL_WIDTH && text.includes(' ')) ? MAX_CELL_WIDTH : null;
}

function formatTable(head: string[], rows: string[][]): string {
    const colWidths = (rows[0] ?? []).map((_, index) => getColumnWidth(rows.map(row => row[index] ?? '')));
    const table = new Table({
        head,
        colWidths,
        wordWrap: true,
        wrapOnWordBoundary: false,
        style: {head: [], border: [], compact: true},
    });
    table.push(...rows);
    return table.toString();
}

export function formatText(output: Output): string {
    if (!Array.isArray(output)) {
        return formatTable(
            [],
            Object.entries(output).map(([field, cell]) => [formatHeading(field), formatCell(field, cell)]),
        );
    }
    if (!output[0]) {
        return 'Nothing to show.';
    }
    return formatTable(
        Object.keys(output[0]).map(formatHeading),
        output.map(row => Object.entries(row).map(([field, cell]) => formatCell(field, cell))),
    );
}

export function formatJson(output: Output): string {
    return escapeForTerminal(JSON.stringify(output));
}

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. Numbers stay numbers. */
export function formatCsv(columns: string[], rows: Cell[][]): string {
    return stringify([columns, ...rows], {
        bom: true,
        record_delimiter: 'windows',
        cast: {
            string: text => ({value: escapeForTerminal(text), escape_formulas: true}),
        },
    });
}
