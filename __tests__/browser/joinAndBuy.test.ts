import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {PROJECT_ID} from '../../dev/environment';
import {renderSpecimenPhoto} from '../../dev/seed/applicants';
import {createChef, createEvent} from '../../dev/seed/builders';
import {listDocuments} from '../../functions/src/core/collection';
import {getTickets} from '../../functions/src/core/collections';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {setUpBrowser} from '../support/testBrowser';

const server = setUpEmulatorServer();
const openPhone = setUpBrowser();

/** Runs the real command line, which inherits FIRESTORE_EMULATOR_HOST. */
async function runAdmin(...args: string[]) {
    const npmArgs = ['run', '--silent', 'admin', '--', '--project', PROJECT_ID, '--json', ...args];
    return JSON.parse((await promisify(execFile)('npm', npmArgs, {env: process.env})).stdout);
}

it('takes a new phone number through approval to a paid ticket', async () => {
    await createEvent(server, await createChef(server), {title: 'Sunday Supper'});
    const phone = await openPhone(null);

    await phone.fill('Phone number', '6175550142');
    await phone.tap('Text me a code');
    await phone.getActiveArea().getByLabel('6-digit code').first().waitFor();
    const [sms] = await server.listInbox();
    await phone.fill('6-digit code', sms!.text.match(/\d{6}/)![0]);
    await phone.fill('Full name', 'Renée O’Connor');
    await phone.tap('Rhode Island');
    await phone.fill('ZIP code', '02906');
    await phone.tap('Continue');
    await phone.tap('I’ve read and agree to all three');
    await phone.fill('Signature', "Renee O'Connor");
    await phone.tap('Sign and continue');
    await phone.pickImage('Take a photo', await renderSpecimenPhoto());
    await phone.tap('Use this photo');
    await phone.waitForText('Pending');

    const [{userId}] = await runAdmin('applicants', 'list');
    await runAdmin('applicants', 'approve-id', userId);
    await Promise.all([runAdmin('applicants', 'clear-background', userId), phone.waitForText(/You’re in/)]);

    await phone.tap(/Sunday Supper.*\$85/);
    await phone.tap('Buy seats');
    await phone.tap('Pay $85.00');
    await phone.tap('Confirm $85.00');
    await phone.waitForText('You’re going!');

    expect(await listDocuments(getTickets(server))).toMatchObject([{buyerName: 'Renée O’Connor', status: 'paid'}]);
    expect(phone.errors).toEqual([]);
});
