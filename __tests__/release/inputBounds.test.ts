import {z} from 'zod';
import {CALLABLES} from '../../src/entities/callables';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Anchored at both ends, and without `*`, `+` or `{n,}` outside a character class. */
function isPatternBounded(pattern = ''): boolean {
    const syntax = pattern.replace(/\\./g, '').replace(/\[[^\]]*\]/g, '');
    return syntax.startsWith('^') && syntax.endsWith('$') && !/[*+]|,\}/.test(syntax);
}

function isBounded(schema: JsonSchema): boolean {
    if (schema.enum || 'const' in schema || schema.anyOf || schema.oneOf) {
        return true;
    }
    switch (schema.type) {
        case 'string':
            return schema.maxLength !== undefined || isPatternBounded(schema.pattern);
        case 'array':
            return schema.maxItems !== undefined;
        case 'integer':
        case 'number':
            // zod limits every integer to the safe range, which is not a bound that the schema's author chose.
            return (
                (schema.minimum ?? schema.exclusiveMinimum ?? -Infinity) > Number.MIN_SAFE_INTEGER &&
                (schema.maximum ?? schema.exclusiveMaximum ?? Infinity) < Number.MAX_SAFE_INTEGER
            );
        case 'object':
            return (
                !schema.additionalProperties ||
                schema.maxProperties !== undefined ||
                (schema.propertyNames as JsonSchema | undefined)?.enum !== undefined
            );
        default:
            return schema.type === 'boolean' || schema.type === 'null';
    }
}

function listUnboundedPaths(schema: JsonSchema, path: string): string[] {
    const unnamedChildren = [
        schema.items,
        schema.propertyNames,
        schema.additionalProperties,
        schema.anyOf,
        schema.oneOf,
    ];
    return [
        ...(isBounded(schema) ? [] : [path]),
        ...Object.entries(schema.properties ?? {}).flatMap(([name, child]) =>
            listUnboundedPaths(child as JsonSchema, `${path}.${name}`),
        ),
        ...unnamedChildren.flat().flatMap(child => (child ? listUnboundedPaths(child as JsonSchema, path) : [])),
    ];
}

function listUnboundedFields(schema: z.ZodType, name: string): string[] {
    return listUnboundedPaths(z.toJSONSchema(schema, {io: 'input'}), name);
}

/** What the member was shown. The server refuses any value but its own, so a safe integer is bound enough. */
const COMPARED_FIELDS = [
    'acceptInvitation.expectedShareCents',
    'acceptProposal.termsVersion',
    'answerBookingRevision.termsVersion',
    'cancelBooking.expectedRetainedCents',
    'cancelDinner.expectedRefundCents',
    'startDepositPayment.termsVersion',
    'startTicketPayment.expectedTotalCents',
    'subscribeToMealPrep.terms.weeklyPriceCents',
];

it('bounds every string, array, record and number that a callable accepts', () => {
    const unboundedFields = Object.entries(CALLABLES).flatMap(([name, {input}]) => listUnboundedFields(input, name));

    expect(unboundedFields.sort()).toEqual(COMPARED_FIELDS);
});

it.each([
    ['string', z.string()],
    ['pattern', z.string().regex(/^\w+$/)],
    ['array', z.array(z.boolean())],
    ['record', z.record(z.string().max(8), z.boolean())],
    ['integer', z.int().min(0)],
    ['nullable value', z.string().nullable()],
    ['unknown value', z.unknown()],
])('detects an unbounded %s', (_, field) => {
    expect(listUnboundedFields(z.object({field}), 'input')).toEqual(['input.field']);
});
