import type {ReactElement} from 'react';
import {GoneState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import type {Invitation} from '../../../entities/invitation';
import {getFirstName} from '../../../utils/formatText';

function describeClosure({status, title, hostName}: Invitation): {title: string; message: string} {
    const host = getFirstName(hostName);
    switch (status) {
        case 'declined':
            return {title: 'Maybe next time.', message: `We told ${host} that you can’t make it to ${title}.`};
        case 'removed':
            return {
                title: 'This invitation was withdrawn.',
                message: `${host} changed the guest list for ${title}. Anything you paid is refunded.`,
            };
        case 'cancelled':
            return {
                title: 'This dinner was cancelled.',
                message: `${title} won’t go ahead. Anything you paid is refunded.`,
            };
        default:
            return {
                title: 'This invitation has expired.',
                message: `If you’d still like to come to ${title}, ask ${host} for a new one.`,
            };
    }
}

export function ClosedInvitation({invitation}: {invitation: Invitation}): ReactElement {
    return (
        <Screen>
            <GoneState {...describeClosure(invitation)} />
        </Screen>
    );
}
