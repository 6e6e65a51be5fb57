import {signInWithCustomToken} from 'firebase/auth';
import {AppError, hasErrorCode} from '../entities/errors';
import {CODE_RESEND_DELAY_MS} from '../entities/identifier';
import {callFunction} from './callFunction';
import type {Client} from './client';

/** Sends a code and returns when it was sent. If one was sent moments ago, returns that one's time instead. */
export async function requestCode(client: Client, identifier: string): Promise<number> {
    try {
        return (await callFunction(client, 'requestCode', {identifier})).sentAt;
    } catch (error) {
        if (hasErrorCode(error, 'code-resend-too-soon')) {
            return Number(error.details.retryAt) - CODE_RESEND_DELAY_MS;
        }
        throw error;
    }
}

export type CodeVerifier = (client: Client, identifier: string, code: string) => Promise<void>;

/** `verifyCode` accepts a code once, so the verifier keeps its token for a retry after Firebase Auth has failed. */
export function createSignInVerifier(): CodeVerifier {
    let verified: {code: string; token: string} | undefined;
    return async (client, identifier, code) => {
        if (verified?.code !== code) {
            const {token} = await callFunction(client, 'verifyCode', {identifier, code});
            verified = {code, token};
        }
        await signInWithCustomToken(client.platform.backend.auth, verified.token).catch((error: {code: string}) => {
            throw new AppError('unreachable', `signInWithCustomToken failed with code=${error.code}`);
        });
    };
}

export async function changeIdentifier(client: Client, identifier: string, code: string): Promise<void> {
    await callFunction(client, 'changeIdentifier', {identifier, code});
}
