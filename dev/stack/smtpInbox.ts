import {Firestore} from 'firebase-admin/firestore';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {getPorts, LOOPBACK_HOST, PROJECT_ID} from '../environment';
import {addToInbox} from '../functions/inbox';
import type {Cleanup} from './runScript';

/** Accepts any email and stores it for the preview page's inbox. */
export async function startSmtpInbox(portOffset: number): Promise<Cleanup> {
    const firestore = new Firestore({projectId: PROJECT_ID});
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, session, callback) {
            const to = session.envelope.rcptTo.map(recipient => recipient.address).join(', ');
            simpleParser(stream)
                .then(({subject = '', text = '', html}) =>
                    addToInbox(firestore, {channel: 'email', to, subject, text, html: html || ''}),
                )
                .then(() => callback(), callback);
        },
    });
    server.on('error', error => console.error(`SMTP inbox: ${error.message}`));
    await new Promise<void>(resolve => server.listen(getPorts(portOffset).smtp, LOOPBACK_HOST, resolve));
    return () => server.close();
}
