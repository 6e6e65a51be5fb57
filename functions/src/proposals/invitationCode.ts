import {INVITATION_CODE_ALPHABET, INVITATION_CODE_LENGTH} from '../../../src/entities/invitation';
import type {ServerConfig} from '../core/context';
import {computeHmac} from '../core/hmac';

/** Derives the code from the server secret, so that a resend repeats it although only its hash is stored. */
export function deriveInvitationCode(config: ServerConfig, invitationId: string): string {
    const bytes = Buffer.from(computeHmac(config, `invitation-code:${invitationId}`), 'hex');
    return [...bytes.subarray(0, INVITATION_CODE_LENGTH)]
        .map(byte => INVITATION_CODE_ALPHABET.charAt(byte % INVITATION_CODE_ALPHABET.length))
        .join('');
}

export function hashInvitationCode(config: ServerConfig, code: string): string {
    return computeHmac(config, `invitation:${code}`);
}
