import type {Browser} from 'playwright-core';
import {launchChromium} from '../../dev/browser/launchChromium';
import {PhonePage} from '../../dev/browser/PhonePage';
import {getPortOffset} from '../../dev/stack/runScript';

/** Returns a function that opens the preview in Chromium, signed in as `userId` unless it is null. */
export function setUpBrowser() {
    let browser: Browser;
    beforeAll(async () => {
        browser = await launchChromium();
    });
    afterAll(() => browser.close());

    return async function openPhone(userId: string | null) {
        const phone = await PhonePage.create(browser, process.env.PREVIEW_URL!, getPortOffset());
        await phone.switchUser(userId);
        return phone;
    };
}
