import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {PaymentPurpose} from '../../../src/entities/payment';
import type {User} from '../../../src/entities/user';
import type {PurchaseVerifier} from '../pantry/PurchaseVerifier';
import type {TextRecognizer} from '../pantry/TextRecognizer';
import type {PaymentGateway} from '../payments/PaymentGateway';
import type {ChargeHandler} from './feature';
import type {EmailSender, SmsSender} from './senders';

export interface Clock {
    now(): number;
}

export interface ServerConfig {
    /** The HMAC key for sign-in codes, identifiers and invitation codes. */
    hmacSecret: string;
    /** Where the HTTP functions are served, without a trailing slash. */
    httpBaseUrl: string;
    supportEmail: string;
    dailyCodeLimit: number;
    hourlyCodeLimitPerIp: number;
}

/** Everything that differs between production, development and tests. */
export interface Dependencies {
    firestore: Firestore;
    auth: Auth;
    clock: Clock;
    config: ServerConfig;
    emailSender: EmailSender;
    smsSender: SmsSender;
    textRecognizer: TextRecognizer;
    /** Null until a vendor is configured; payments are then refused. */
    paymentGateway: PaymentGateway | null;
    /** Null until a vendor is configured; purchases are then refused. */
    purchaseVerifier: PurchaseVerifier | null;
}

export interface ServerContext extends Dependencies {
    chargeHandlers: Partial<Record<PaymentPurpose, ChargeHandler>>;
}

/** The context of a callable that needs no sign-in. */
export interface PublicContext extends ServerContext {
    ipAddress: string;
}

/** The context of a callable whose caller is signed in and has passed the contract's access check. */
export interface CallerContext extends PublicContext {
    user: User;
}
