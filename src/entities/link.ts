import {z} from 'zod';
import {idSchema} from './fields';

export const LINK_SCHEME = 'tableleaf';

export const LINK_KINDS = [
    'event',
    'ticket',
    'roster',
    'review',
    'chef',
    'proposal',
    'proposal-thread',
    'invitation',
    'subscription',
    'subscriber',
    'subscription-thread',
    'membership',
    'certificates',
    'payments',
    'chef-plan',
] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** Addresses one item in the app. Notifications carry it as `route`, and `tableleaf://` links as their path. */
export type LinkPath = `${LinkKind}/${string}`;

export const linkPathSchema = z.templateLiteral([z.enum(LINK_KINDS), '/', z.string()]);

const linkSchema = z.tuple([z.enum(LINK_KINDS), idSchema]);

/** Parses the last two path segments of a link path, an app link or a web link. */
export function parseLink(link: string): {kind: LinkKind; id: string} | null {
    const segments = link
        .replace(/[?#].*/, '')
        .split('/')
        .filter(Boolean);
    const {data} = linkSchema.safeParse(segments.slice(-2));
    return data ? {kind: data[0], id: data[1]} : null;
}

/** Returns the web address that opens `path` in the app. `httpBaseUrl` is where the HTTP functions are served. */
export function createWebLink(httpBaseUrl: string, path: LinkPath): string {
    return `${httpBaseUrl}/open/${path}`;
}
