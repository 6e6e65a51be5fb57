import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {ErrorState, GoneState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {getErrorMessage, type AppError, type ErrorCode} from '../../entities/errors';
import {getInvitationStatus, occupiesSeat, type Invitation} from '../../entities/invitation';
import {useCallable} from '../../hooks/useAction';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useIsOnline} from '../../hooks/useSession';
import {createEventQuery} from '../../services/coreQueries';
import {createInvitationQuery} from '../../services/proposals';
import {ClosedInvitation} from './invitation/ClosedInvitation';
import {InvitationDetail} from './invitation/InvitationDetail';

const RETRYABLE_CODES: ErrorCode[] = ['offline', 'unreachable', 'internal', 'busy', 'rate-limited'];

const SKELETON = <CardsSkeleton cardCount={1} />;

/** Runs `onClaim` as soon as the phone is online, and shows its progress or its `error`. */
function ClaimProgress({error, onClaim}: {error: AppError | null; onClaim(): unknown}): ReactElement {
    const isOnline = useIsOnline();
    const startClaim = useEffectEvent(onClaim);
    useEffect(() => {
        if (isOnline) {
            startClaim();
        }
    }, [isOnline]);

    if (error && !RETRYABLE_CODES.includes(error.code)) {
        return (
            <Screen>
                <GoneState title="We can’t open this invitation." message={getErrorMessage(error)} />
            </Screen>
        );
    }
    return <Screen>{error || !isOnline ? <ErrorState error={error} onRetry={onClaim} /> : SKELETON}</Screen>;
}

/** A member can read the dinner only after claiming the invitation, so opening it claims it. */
function ActiveInvitation({invitation, now}: {invitation: Invitation; now: number}): ReactElement {
    const claim = useCallable('claimInvitation');
    const eventQuery = useQuery(invitation.guestId ? createEventQuery(invitation.eventId) : null);
    if (!invitation.guestId) {
        return <ClaimProgress error={claim.error} onClaim={() => claim.run({invitationId: invitation.id})} />;
    }
    return (
        <QueryScreen query={eventQuery} skeleton={SKELETON}>
            {event => <InvitationDetail invitation={invitation} event={event} now={now} />}
        </QueryScreen>
    );
}

function StoredInvitation({invitationId}: {invitationId: string}): ReactElement {
    const now = useNow();
    return (
        <QueryScreen query={useQuery(createInvitationQuery(invitationId))} skeleton={SKELETON}>
            {invitation =>
                occupiesSeat(invitation) && getInvitationStatus(invitation, now) !== 'expired' ? (
                    <ActiveInvitation invitation={invitation} now={now} />
                ) : (
                    <ClosedInvitation invitation={invitation} />
                )
            }
        </QueryScreen>
    );
}

function LinkedInvitation({code}: {code: string}): ReactElement {
    const redemption = useCallable('redeemInvitationCode');
    const [invitationId, setInvitationId] = useState<string>();
    if (invitationId) {
        return <StoredInvitation invitationId={invitationId} />;
    }
    const redeemCode = async (): Promise<void> => setInvitationId((await redemption.run({code}))?.value.invitationId);
    return <ClaimProgress error={redemption.error} onClaim={redeemCode} />;
}

export function InvitationScreen(params: {invitationId: string} | {code: string}): ReactElement {
    return 'code' in params ? <LinkedInvitation {...params} /> : <StoredInvitation {...params} />;
}
