import {formatList} from './formatText';

/**
 * Names the invalid fields of a long form, whose inline errors may be scrolled out of view: "Check the title and price."
 * `fieldNames` maps the keys of `errors` to the member's words, in the order of the form. Returns null if all are valid.
 */
export function summarizeErrors<Key extends string>(
    errors: Partial<Record<NoInfer<Key>, unknown>>,
    fieldNames: Record<Key, string>,
): string | null {
    const invalidNames = (Object.keys(fieldNames) as Key[]).filter(key => errors[key]).map(key => fieldNames[key]);
    return invalidNames.length > 0 ? `Check the ${formatList(invalidNames)}.` : null;
}
