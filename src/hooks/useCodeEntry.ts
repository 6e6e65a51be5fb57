import {useState} from 'react';
import {hasErrorCode} from '../entities/errors';
import {CODE_LENGTH, CODE_LIFETIME_MS, CODE_RESEND_DELAY_MS, extractCodeDigits} from '../entities/identifier';
import {SECOND_MS} from '../entities/time';
import {requestCode, type CodeVerifier} from '../services/signIn';
import {useAction} from './useAction';
import type {SentCode} from './useCodeRequest';
import {useNow} from './useNow';

export interface CodeEntry {
    code: string;
    /** Submits the code once it is complete. */
    setCode(text: string): void;
    status: 'entering' | 'verifying' | 'unreachable' | 'expired' | 'locked';
    errorMessage: string | null;
    /** How long until a new code can be sent; a lockout counts too. */
    resendWaitMs: number;
    isResending: boolean;
    resend(): Promise<boolean>;
    retry(): void;
}

export function useCodeEntry(
    {identifier, sentAt: firstSentAt}: SentCode,
    verifyCode: CodeVerifier,
    onVerified?: () => void,
): CodeEntry {
    const now = useNow(SECOND_MS);
    const [code, setCode] = useState('');
    const [sentAt, setSentAt] = useState(firstSentAt);
    const [isVerified, setIsVerified] = useState(false);
    const verification = useAction(verifyCode);
    const request = useAction(requestCode);

    const {error, errorMessage} = request.error ? request : verification;
    const lockedUntil = hasErrorCode(error, 'code-locked') ? Number(error.details.lockedUntil) : 0;
    const hasLockoutEnded = lockedUntil > 0 && now >= lockedUntil;

    function getStatus(): CodeEntry['status'] {
        if (verification.isPending || isVerified) {
            return 'verifying';
        }
        if (now < lockedUntil) {
            return 'locked';
        }
        if (hasLockoutEnded || verification.error?.code === 'code-expired' || now >= sentAt + CODE_LIFETIME_MS) {
            return 'expired';
        }
        return verification.error &&
            verification.error.code !== 'code-incorrect' &&
            verification.error.code !== 'identifier-taken'
            ? 'unreachable'
            : 'entering';
    }

    async function submitCode(digits: string): Promise<void> {
        request.clearError();
        if (await verification.run(identifier, digits)) {
            setIsVerified(true);
            onVerified?.();
        }
    }

    const status = getStatus();
    return {
        // A refused code is not shown, so the next digit starts a new one.
        code: verification.error && status !== 'unreachable' ? '' : code,
        status,
        errorMessage: hasLockoutEnded ? null : errorMessage,
        resendWaitMs: Math.max(lockedUntil, sentAt + CODE_RESEND_DELAY_MS) - now,
        isResending: request.isPending,
        setCode(text) {
            if (status === 'verifying') {
                return;
            }
            const digits = extractCodeDigits(text);
            setCode(digits);
            verification.clearError();
            if (digits.length === CODE_LENGTH) {
                void submitCode(digits);
            }
        },
        retry: () => void submitCode(code),
        async resend() {
            const result = await request.run(identifier);
            if (result) {
                setSentAt(result.value);
                setCode('');
                verification.clearError();
            }
            return result !== null;
        },
    };
}
