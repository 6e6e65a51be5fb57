import type {ReactElement} from 'react';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/entities/time';
import {callFunction} from '../../../src/services/callFunction';
import {formatDateTime} from '../../../src/utils/formatDate';
import {sendDevCommand, type ServerStatus} from '../../devCommands';
import {TEST_LOGINS} from '../../seed/testLogins';
import type {PreviewHandle} from '../previewHandle';

const CLOCK_STEPS = {'+11 min': 11 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS, '+1 week': 7 * DAY_MS};

export function LoginsPanel({phone}: {phone: PreviewHandle}): ReactElement {
    return (
        <section>
            <h2>Test logins</h2>
            <small>
                Type a number into the app and read its code in the inbox, or skip the code. Any other US number joins
                as a new applicant.
            </small>
            {TEST_LOGINS.map(login => (
                <div key={login.id} className="row">
                    <div>
                        <strong>{login.name}</strong> {login.phone}
                        <small>{login.description}</small>
                    </div>
                    <button aria-label={`Sign in as ${login.name}`} onClick={() => phone.switchUser(login.id)}>
                        Sign in
                    </button>
                </div>
            ))}
        </section>
    );
}

export function ClockPanel({
    phone,
    now,
    functionsUrl,
}: {
    phone: PreviewHandle;
    now: number;
    functionsUrl: string;
}): ReactElement {
    async function advanceClock(durationMs: number): Promise<void> {
        await sendDevCommand(functionsUrl, 'advanceClock', {durationMs});
        if (phone.device.getState().isOnline) {
            await callFunction(phone.client, 'syncClock', {});
        }
    }
    return (
        <section>
            <h2>Server clock · {formatDateTime(now)}</h2>
            <div className="row">
                {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
                    <button key={label} onClick={() => advanceClock(durationMs)}>
                        {label}
                    </button>
                ))}
            </div>
        </section>
    );
}

export function ApplicantsPanel({
    applicants,
    functionsUrl,
}: Pick<ServerStatus, 'applicants'> & {functionsUrl: string}): ReactElement {
    return (
        <section>
            <h2>Back office</h2>
            {applicants.length === 0 && <small>Nobody is waiting for approval.</small>}
            {applicants.map(({id, name}) => (
                <div key={id} className="row">
                    {name}
                    <button
                        aria-label={`Approve ${name}`}
                        onClick={() => sendDevCommand(functionsUrl, 'approveApplicant', {userId: id})}>
                        Approve
                    </button>
                </div>
            ))}
        </section>
    );
}
