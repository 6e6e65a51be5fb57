import {z} from 'zod';
import {idSchema} from '../../../src/entities/fields';
import {defineCollection} from '../core/collection';
import type {ServerConfig} from '../core/context';
import {computeHmac} from '../core/hmac';

/** `identifierOwners/{key}`: the one account that a phone number or email belongs to. */
export const getIdentifierOwners = defineCollection('identifierOwners', z.object({id: idSchema, userId: idSchema}));

/** Returns the document id for a normalized phone number or email, which keeps it out of paths and logs. */
export function getIdentifierKey(config: ServerConfig, identifier: string): string {
    return computeHmac(config, `identifier:${identifier}`);
}
