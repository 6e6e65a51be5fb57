import {chromium, type Browser} from 'playwright-core';
import {requireCommand} from '../stack/prerequisites';

export function launchChromium(): Promise<Browser> {
    return chromium.launch({
        executablePath:
            process.env.CHROMIUM_PATH ?? requireCommand('chromium', 'Install Chromium, or set CHROMIUM_PATH.'),
        args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update'],
    });
}
