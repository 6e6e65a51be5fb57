import {formatDeadline, formatTime} from '../../utils/formatDate';
import {formatCount} from '../../utils/formatText';
import {defineErrors} from './defineErrors';

function formatAttemptsLeft(remainingAttemptCount: unknown): string {
    return `${formatCount(Number(remainingAttemptCount), 'attempt')} left.`;
}

export const authErrors = defineErrors({
    'code-incorrect': ({remainingAttemptCount}) =>
        `That code isn’t right. ${formatAttemptsLeft(remainingAttemptCount)}`,
    'code-expired': ({remainingAttemptCount}) =>
        `That code has expired. Send a new one. ${formatAttemptsLeft(remainingAttemptCount)}`,
    'code-locked': ({lockedUntil}) =>
        `Too many wrong codes. You can try again on ${formatDeadline(Number(lockedUntil))} Eastern.`,
    'code-resend-too-soon': 'We just sent you a code. Give it a few seconds to arrive.',
    'code-send-limit': ({retryAt}) =>
        `We can’t send another code yet. Try again at ${formatTime(Number(retryAt))} Eastern.`,
    'code-send-failed': 'We couldn’t send the code. Check what you entered and try again.',
    'identifier-taken': 'That already belongs to another Tableleaf account.',
});
