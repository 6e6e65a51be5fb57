import type {PhonePage} from '../../dev/browser/PhonePage';
import type {setUpEmulatorServer} from './emulatorServer';

type EmulatorServer = ReturnType<typeof setUpEmulatorServer>;

export const MEMBER_PHONE = '+16175550142';

export async function requestPhoneCode(phone: PhonePage) {
    await phone.fill('Phone number', '6175550142');
    await phone.tap('Text me a code');
}

/** Waits for the code screen and returns the code in the latest SMS. */
export async function receiveCode(phone: PhonePage, server: EmulatorServer) {
    await phone.waitForText('Check your texts.');
    const [sms] = await server.listInbox();
    return sms!.text.match(/\d{6}/)![0];
}
