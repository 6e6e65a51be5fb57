const MAX_QUERY_VALUE_COUNT = 30;

/** Splits the distinct `values` into batches that fit Firestore's `in` and `array-contains-any` filters. */
export function splitQueryValues(values: string[]): string[][] {
    const distinctValues = [...new Set(values)];
    return Array.from({length: Math.ceil(distinctValues.length / MAX_QUERY_VALUE_COUNT)}, (_, index) =>
        distinctValues.slice(index * MAX_QUERY_VALUE_COUNT, (index + 1) * MAX_QUERY_VALUE_COUNT),
    );
}
