import {InvalidArgumentError, Option} from 'commander';
import {z} from 'zod';
import {createRequiredTextSchema, dateSchema, idSchema} from '../src/entities/fields';
import {dollarTextSchema, priceCentsSchema} from '../src/entities/money';

const DEFAULT_LIMIT = 50;
const MAX_LIMIT = 500;
const MAX_REASON_LENGTH = 300;

function createParser<Value>(schema: z.ZodType<Value>, expectation: string): (text: string) => Value {
    return text => {
        const result = schema.safeParse(text);
        if (!result.success) {
            throw new InvalidArgumentError(`Expected ${expectation}.`);
        }
        return result.data;
    };
}

export const parseId = createParser(idSchema, 'a document id');
export const parseDate = createParser(dateSchema, 'a date as YYYY-MM-DD');
export const parseMonth = createParser(z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/), 'a month as YYYY-MM');
export const parseDollars = createParser(
    dollarTextSchema.pipe(priceCentsSchema),
    'a dollar amount above 0, such as 42.50',
);

const parseLimit = createParser(z.coerce.number().int().min(1).max(MAX_LIMIT), `an integer from 1 to ${MAX_LIMIT}`);
const parseReason = createParser(
    createRequiredTextSchema(MAX_REASON_LENGTH, ''),
    `1 to ${MAX_REASON_LENGTH} characters`,
);

export interface LimitOption {
    limit: number;
}

export function createLimitOption(): Option {
    return new Option('--limit <count>', 'the maximum number of rows').argParser(parseLimit).default(DEFAULT_LIMIT);
}

export interface ReasonOption {
    reason: string;
}

export function createReasonOption(reader: 'member' | 'staff'): Option {
    const description = reader === 'member' ? 'why; the member reads this' : 'why; only staff read this';
    return new Option('--reason <text>', description).argParser(parseReason).makeOptionMandatory();
}

export interface OutputOption {
    output: string;
}

export function createOutputOption(): Option {
    return new Option('-o, --output <path>', 'the file to create; it must not exist').makeOptionMandatory();
}
