import {createTransport} from 'nodemailer';
import type {EmailSender} from '../core/senders';

const TIMEOUT_MS = 10_000;

export function createSmtpEmailSender({url, from}: {url: string; from: string}): EmailSender {
    const transport = createTransport({
        url,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
    });
    return {
        async sendEmail({to, subject, text, html, calendar}) {
            const attachments = calendar
                ? [{filename: 'dinner.ics', content: calendar, contentType: 'text/calendar'}]
                : [];
            try {
                await transport.sendMail({from, to: {name: '', address: to}, subject, text, html, attachments});
            } catch (error) {
                // The original error quotes the recipient's address, which must not reach the logs.
                const {code, responseCode} = error as {code?: string; responseCode?: number};
                throw new Error(`SMTP delivery failed with code=${code} responseCode=${responseCode}`);
            }
        },
    };
}
