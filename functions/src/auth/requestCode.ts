import {randomInt} from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {AppError} from '../../../src/entities/errors';
import {CODE_LENGTH, CODE_RESEND_DELAY_MS, type Identifier} from '../../../src/entities/identifier';
import {DAY_MS, HOUR_MS} from '../../../src/entities/time';
import type {PublicContext} from '../core/context';
import type {CallableHandler} from '../core/feature';
import {computeHmac} from '../core/hmac';
import {consumeRateLimit, releaseRateLimit, type RateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/runTransaction';
import {renderEmail} from '../notifications/renderEmail';
import {readUnlockedChallenge, storeCode} from './challenge';
import {getIdentifierKey} from './identifierOwners';

const HOURLY_CODE_LIMIT = 5;

/** Every send shares the daily total, so all of them take turns in one queue. */
const SEND_QUEUE_KEY = 'code-sends';

function getSendLimits({config, ipAddress}: PublicContext, key: string): RateLimit[] {
    return [
        {key: `code-resend-${key}`, maxCount: 1, windowMs: CODE_RESEND_DELAY_MS},
        {key: `code-hourly-${key}`, maxCount: HOURLY_CODE_LIMIT, windowMs: HOUR_MS},
        {
            key: `code-ip-${computeHmac(config, `ip:${ipAddress}`)}`,
            maxCount: config.hourlyCodeLimitPerIp,
            windowMs: HOUR_MS,
        },
        {key: 'code-daily', maxCount: config.dailyCodeLimit, windowMs: DAY_MS},
    ];
}

/** Counts one send against every limit, and returns its instant. */
function reserveSend(context: PublicContext, key: string): Promise<number> {
    return runTransaction(context, SEND_QUEUE_KEY, async transaction => {
        const [, resendRefusal, ...otherRefusals] = await Promise.all([
            readUnlockedChallenge(transaction, key),
            ...getSendLimits(context, key).map(limit => consumeRateLimit(transaction, limit)),
        ]);
        if (resendRefusal) {
            throw new AppError(
                'code-resend-too-soon',
                `The next send is allowed at retryAt=${resendRefusal.retryAt}`,
                resendRefusal,
            );
        }
        const retryAt = Math.max(...otherRefusals.map(refusal => refusal?.retryAt ?? 0));
        if (retryAt > 0) {
            throw new AppError('code-send-limit', `A send limit is reached until retryAt=${retryAt}`, {retryAt});
        }
        return transaction.now;
    });
}

function sendCode(context: PublicContext, {kind, value: to}: Identifier, code: string): Promise<void> {
    const title = `${code} is your Tableleaf code`;
    const body = 'It expires in 10 minutes. We will never ask you for it.';
    if (kind === 'phone') {
        return context.smsSender.sendSms({to, text: `${title}. ${body}`});
    }
    const reason = 'You’re getting this because someone entered this address in Tableleaf.';
    return context.emailSender.sendEmail(
        renderEmail(context.config, {to, content: {title, body, route: null}, reason}),
    );
}

/** Never looks the account up, so the answer is the same for known and unknown identifiers. */
export const requestCode: CallableHandler<'requestCode'> = async (context, {identifier}) => {
    const key = getIdentifierKey(context.config, identifier.value);
    const sentAt = await reserveSend(context, key);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    try {
        await sendCode(context, identifier, code);
    } catch (error) {
        logger.error(`Sending a code failed for kind=${identifier.kind}`, error);
        await runTransaction(context, SEND_QUEUE_KEY, transaction =>
            Promise.all(getSendLimits(context, key).map(limit => releaseRateLimit(transaction, limit.key, sentAt))),
        );
        throw new AppError('code-send-failed', `The gateway did not accept a code for kind=${identifier.kind}`);
    }
    await runTransaction(context, key, transaction => storeCode(transaction, key, code));
    return {sentAt};
};
