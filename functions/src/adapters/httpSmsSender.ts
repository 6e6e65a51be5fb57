import type {SmsSender} from '../core/senders';

const TIMEOUT_MS = 10_000;

/** Posts `{to, text}` as JSON to `url` with a bearer token. Any 2xx status means that the gateway accepted it. */
export function createHttpSmsSender({url, token}: {url: string; token: string}): SmsSender {
    return {
        async sendSms({to, text}) {
            const response = await fetch(url, {
                method: 'POST',
                headers: {authorization: `Bearer ${token}`, 'content-type': 'application/json'},
                body: JSON.stringify({to, text}),
                redirect: 'error',
                signal: AbortSignal.timeout(TIMEOUT_MS),
            });
            await response.body?.cancel();
            if (!response.ok) {
                throw new Error(`The SMS gateway answered with status=${response.status}`);
            }
        },
    };
}
