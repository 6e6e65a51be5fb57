import {createHmac} from 'node:crypto';
import type {ServerConfig} from './context';

export function computeHmac(config: ServerConfig, value: string): string {
    return createHmac('sha256', config.hmacSecret).update(value).digest('hex');
}
