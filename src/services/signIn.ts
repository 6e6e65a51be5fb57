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

export async function signInWithCode(client: Client, identifier: string, code: string): Promise<void> {
    const {token} = await callFunction(client, 'verifyCode', {identifier, code});
    await signInWithCustomToken(client.platform.backend.auth, token).catch((error: {code: string}) => {
        throw new AppError('unreachable', `signInWithCustomToken failed with code=${error.code}`);
    });
}

export async function changeIdentifier(client: Client, identifier: string, code: string): Promise<void> {
    await callFunction(client, 'changeIdentifier', {identifier, code});
}
