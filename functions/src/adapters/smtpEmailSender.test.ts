import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createSmtpEmailSender} from './smtpEmailSender';

const EMAIL = {to: 'dana@example.com', subject: 'Hello', text: 'Text', html: '<p>Text</p>'};

const receivedEmails: ParsedMail[] = [];
const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _, callback) =>
        callback(address.startsWith('unknown') ? new Error(`No user ${address}`) : null),
    onData: (stream, _, callback) => void simpleParser(stream).then(email => callback(void receivedEmails.push(email))),
});

function createSender() {
    return createSmtpEmailSender({
        url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
        from: 'club@example.com',
    });
}

beforeAll(() => new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => new Promise<void>(resolve => server.close(resolve)));

it('attaches the calendar file', async () => {
    await createSender().sendEmail({...EMAIL, calendar: 'BEGIN:VCALENDAR'});

    expect(receivedEmails.at(-1)!.attachments).toMatchObject([{filename: 'dinner.ics', contentType: 'text/calendar'}]);
});

it('keeps a line break in the subject from starting a header', async () => {
    await createSender().sendEmail({...EMAIL, subject: 'Hello\r\nX-Extra: 1'});

    expect(receivedEmails.at(-1)!.subject).toBe('Hello X-Extra: 1');
});

it('keeps the address of a refused recipient out of the error', async () => {
    const result = createSender().sendEmail({...EMAIL, to: 'unknown@example.com'});

    await expect(result).rejects.toThrow(/^SMTP delivery failed with code=EENVELOPE responseCode=550$/);
});
