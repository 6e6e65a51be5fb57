import axe from 'axe-core';
import type {Page} from 'playwright-core';
import sharp, {type OverlayOptions} from 'sharp';
import {LARGE_PHONE, SMALL_PHONE} from '../browser/PhonePage';

const VARIANTS = [
    {viewport: LARGE_PHONE, colorScheme: 'light', textScale: 1},
    {viewport: LARGE_PHONE, colorScheme: 'dark', textScale: 1},
    {viewport: SMALL_PHONE, colorScheme: 'light', textScale: 1},
    {viewport: SMALL_PHONE, colorScheme: 'dark', textScale: 1.3},
] as const;

const GAP = 16;
const LAYOUT_DELAY_MS = 250;

/** react-native-web has no font scale, so this multiplies the size of all text except icons. */
function scaleText(scale: number): void {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea')];
    const textElements = elements.filter(element => !element.closest('[aria-hidden="true"], [data-testid^="tab-"]'));
    const sizes = textElements
        .map(element => getComputedStyle(element))
        .map(style => [parseFloat(style.fontSize), parseFloat(style.lineHeight)]);
    textElements.forEach((element, index) => {
        const [fontSize = 0, lineHeight = 0] = sizes[index] ?? [];
        element.style.fontSize = `${fontSize * scale}px`;
        element.style.lineHeight = `${lineHeight * scale}px`;
    });
}

async function findViolations(page: Page): Promise<string[]> {
    await page.evaluate(`window.axe || (() => {${axe.source}})()`);
    // A phone scrolls by touch, so the rule that a scrolling region takes keyboard focus does not apply.
    const {violations} = await page.evaluate<axe.AxeResults>(
        `axe.run({exclude: ['[data-testid=status-bar]']}, {resultTypes: ['violations'], rules: {'scrollable-region-focusable': {enabled: false}}})`,
    );
    return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .map(({id, nodes}) => `axe ${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
}

/**
 * Writes one picture of the page at both phone sizes, light and dark, the last with large text. Returns the serious
 * accessibility violations of the light and the dark theme.
 */
export async function captureScene(page: Page, outputPath: string): Promise<string[]> {
    const layers: OverlayOptions[] = [];
    const violations: string[] = [];
    let left = GAP;
    for (const {viewport, colorScheme, textScale} of VARIANTS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({colorScheme});
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        if (textScale !== 1) {
            await page.evaluate(scaleText, textScale);
            await page.waitForTimeout(LAYOUT_DELAY_MS);
        }
        layers.push({input: await page.screenshot(), left, top: GAP});
        if (viewport === LARGE_PHONE) {
            violations.push(...(await findViolations(page)));
        }
        left += viewport.width + GAP;
    }
    await sharp({create: {width: left, height: LARGE_PHONE.height + 2 * GAP, channels: 3, background: '#B9B6AC'}})
        .composite(layers)
        .toFile(outputPath);
    return [...new Set(violations)];
}
