import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {defineInt, defineSecret, defineString} from 'firebase-functions/params';
import {createHttpSmsSender} from './adapters/httpSmsSender';
import {createOcrTextRecognizer} from './adapters/ocrTextRecognizer';
import {createSmtpEmailSender} from './adapters/smtpEmailSender';
import type {Dependencies} from './core/context';

const hmacSecret = defineSecret('HMAC_SECRET');
const smtpUrl = defineSecret('SMTP_URL');
const smsGatewayToken = defineSecret('SMS_GATEWAY_TOKEN');
const smsGatewayUrl = defineString('SMS_GATEWAY_URL');
const emailFrom = defineString('EMAIL_FROM');
const supportEmail = defineString('SUPPORT_EMAIL');
const httpBaseUrl = defineString('HTTP_BASE_URL');
const dailyCodeLimit = defineInt('DAILY_CODE_LIMIT', {default: 2000});
const hourlyCodeLimitPerIp = defineInt('HOURLY_CODE_LIMIT_PER_IP', {default: 30});

export const SECRETS = [hmacSecret, smtpUrl, smsGatewayToken];

export function createProductionDependencies(): Dependencies {
    const app = initializeApp();
    return {
        firestore: getFirestore(app),
        auth: getAuth(app),
        clock: {now: Date.now},
        config: {
            hmacSecret: hmacSecret.value(),
            httpBaseUrl: httpBaseUrl.value(),
            supportEmail: supportEmail.value(),
            dailyCodeLimit: dailyCodeLimit.value(),
            hourlyCodeLimitPerIp: hourlyCodeLimitPerIp.value(),
        },
        emailSender: createSmtpEmailSender({url: smtpUrl.value(), from: emailFrom.value()}),
        smsSender: createHttpSmsSender({url: smsGatewayUrl.value(), token: smsGatewayToken.value()}),
        textRecognizer: createOcrTextRecognizer(),
        paymentGateway: null,
        purchaseVerifier: null,
    };
}
