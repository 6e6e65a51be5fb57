import {useState, type ReactElement} from 'react';
import {formatIdentifier} from '../../../src/entities/identifier';
import type {InboxMessage} from '../../devCommands';

interface InboxPanelProps {
    /** Null while the server does not answer. */
    messages: InboxMessage[] | null;
    onOpenLink(url: string): void;
}

export function InboxPanel({messages, onOpenLink}: InboxPanelProps): ReactElement {
    const [openEmail, setOpenEmail] = useState<InboxMessage | null>(null);
    const link = openEmail?.text.match(/http\S+\/open\/\S+/)?.[0];

    function openLinkInApp(url: string): void {
        setOpenEmail(null);
        onOpenLink(url);
    }

    return (
        <section>
            <h2>SMS and email inbox</h2>
            {!messages && <small>Waiting for the Functions emulator.</small>}
            <div className="inbox">
                {messages?.map(message => (
                    <div key={message.id} className="row message">
                        <div>
                            <small>{`${message.channel === 'sms' ? 'SMS' : 'Email'} to ${formatIdentifier(message.to)}`}</small>
                            {message.subject || message.text}
                        </div>
                        {message.html && <button onClick={() => setOpenEmail(message)}>Read</button>}
                    </div>
                ))}
            </div>
            {openEmail && (
                <dialog ref={dialog => void (dialog?.open || dialog?.showModal())} onClose={() => setOpenEmail(null)}>
                    <div className="row">
                        <button onClick={() => setOpenEmail(null)}>Close</button>
                        {link && <button onClick={() => openLinkInApp(link)}>Open its link in the app</button>}
                    </div>
                    <iframe title={openEmail.subject} sandbox="" srcDoc={openEmail.html} />
                </dialog>
            )}
        </section>
    );
}
