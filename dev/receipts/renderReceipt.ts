import escapeHtml from 'escape-html';
import sharp from 'sharp';

const WIDTH = 760;
const ROW_HEIGHT = 42;
const MARGIN = 50;

/** A row of text, or a left and a right column. */
export type ReceiptTextRow = string | [left: string, right: string];

/** Renders `rows` as a JPEG of a receipt on a table, rotated by `angle` degrees. */
export function renderReceipt(rows: ReceiptTextRow[], angle = 0): Promise<Buffer> {
    const texts = rows.map((row, index) => {
        const [left, right = ''] = typeof row === 'string' ? [row] : row;
        const y = MARGIN + (index + 0.7) * ROW_HEIGHT;
        return `<text x="${MARGIN}" y="${y}">${escapeHtml(left)}</text><text x="${WIDTH - MARGIN}" y="${y}" text-anchor="end">${escapeHtml(right)}</text>`;
    });
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${rows.length * ROW_HEIGHT + 2 * MARGIN}" font-family="DejaVu Sans Mono, Menlo, monospace" font-size="27" fill="#222"><rect width="100%" height="100%" fill="#F6F4EE"/>${texts.join('')}</svg>`;
    return sharp(Buffer.from(svg)).rotate(angle, {background: '#6B5238'}).jpeg({quality: 80}).toBuffer();
}
