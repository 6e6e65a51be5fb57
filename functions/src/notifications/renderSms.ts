import type {Address} from '../../../src/entities/address';
import {createWebLink} from '../../../src/entities/link';
import type {MessageContent} from '../../../src/entities/notification';
import {formatAddress} from '../../../src/utils/formatText';
import type {ServerConfig} from '../core/context';

const MAX_BODY_LENGTH = 240;

function truncateBody(body: string): string {
    const characters = [...body];
    return characters.length > MAX_BODY_LENGTH ? `${characters.slice(0, MAX_BODY_LENGTH).join('').trimEnd()}...` : body;
}

export function renderSms(config: ServerConfig, {title, body, route}: MessageContent, address?: Address): string {
    const lines = [
        `Tableleaf: ${title}`,
        truncateBody(body),
        address && formatAddress(address),
        route && createWebLink(config.httpBaseUrl, route),
    ];
    return lines.filter(Boolean).join('\n');
}
