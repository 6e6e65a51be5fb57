import type {Browser, Locator, Page} from 'playwright-core';
import type {RouteArguments, RouteName} from '../../src/navigation/routes';
import type {FakeDeviceState} from '../fakes/fakeDevice';
import '../preview/previewHandle';

export const LARGE_PHONE = {width: 390, height: 844};
export const SMALL_PHONE = {width: 320, height: 568};

const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 180_000;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** Drives the preview's phone page the way a member does. */
export class PhonePage {
    readonly page: Page;
    /** Uncaught exceptions and `console.error` messages. */
    readonly errors: string[] = [];

    private constructor(page: Page) {
        this.page = page;
        page.on('pageerror', error => this.errors.push(error.stack ?? error.message));
        page.on('console', message => {
            // Chromium logs each refused request, which the app handles.
            if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
                this.errors.push(message.text());
            }
        });
    }

    static async create(browser: Browser, previewUrl: string, portOffset: number): Promise<PhonePage> {
        const page = await browser.newPage({viewport: LARGE_PHONE, reducedMotion: 'reduce'});
        page.setDefaultTimeout(ACTION_TIMEOUT_MS);
        // Disconnects Metro's reload sockets, so that saving a file does not reload the page mid-run.
        await page.routeWebSocket(/\/(hot|message)/, () => undefined);
        const phone = new PhonePage(page);
        await page.goto(`${previewUrl}/phone?portOffset=${portOffset}`, {timeout: LOAD_TIMEOUT_MS});
        await page.waitForFunction('window.tableleaf').catch(() => {
            throw new Error(`The preview at previewUrl=${previewUrl} did not start: ${phone.errors.join('\n')}`);
        });
        return phone;
    }

    /** Returns the open sheet if there is one, and otherwise the visible screen. */
    getActiveArea(): Locator {
        return this.page.locator('[data-testid="visible-screen"], [aria-modal="true"]').last();
    }

    async switchUser(userId: string | null): Promise<void> {
        await this.page.evaluate(id => window.tableleaf.switchUser(id), userId);
    }

    async open<Name extends RouteName>(...route: RouteArguments<Name>): Promise<void> {
        await this.page.evaluate(args => window.tableleaf.router.open(...(args as [never])), route as unknown[]);
    }

    async setDevice(state: Partial<FakeDeviceState>): Promise<void> {
        await this.page.evaluate(changes => window.tableleaf.device.setState(changes), state);
    }

    /** Taps the first control whose label equals a string `name` or matches a pattern. */
    async tap(name: string | RegExp): Promise<void> {
        const controls = CONTROL_ROLES.map(role => this.getActiveArea().getByRole(role, {name, exact: true}));
        await controls
            .reduce((all, control) => all.or(control))
            .first()
            .click();
    }

    async tapTab(label: string): Promise<void> {
        await this.getActiveArea().getByTestId(`tab-${label}`).click();
    }

    async fill(label: string, text: string): Promise<void> {
        await this.getActiveArea().getByRole('textbox', {name: label, exact: true}).first().fill(text);
    }

    /** Taps the control `name` and answers the image picker that it opens with `image`. */
    async pickImage(name: string | RegExp, image: Buffer): Promise<void> {
        const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
        await chooser.setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer: image});
    }

    async waitForText(text: string | RegExp): Promise<void> {
        await this.page.getByText(text).filter({visible: true}).first().waitFor();
    }

    async scrollToText(text: string | RegExp): Promise<void> {
        await this.getActiveArea()
            .getByText(text)
            .first()
            .evaluate(element => element.scrollIntoView({block: 'center'}));
    }

    async waitUntilLoaded(): Promise<void> {
        await this.page.waitForTimeout(200);
        await this.getActiveArea()
            .getByRole('progressbar', {name: 'Loading'})
            .and(this.page.locator(':not(:has(svg))'))
            .first()
            .waitFor({state: 'hidden'});
    }
}
