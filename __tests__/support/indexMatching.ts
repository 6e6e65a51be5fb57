import type {Constraint, QueryShape} from './listFirestoreQueries';
import type {CompositeIndex, IndexConfig, IndexField} from './readIndexes';

function listFieldPaths({constraints}: QueryShape, ...kinds: Constraint['kind'][]): string[] {
    return [...new Set(constraints.filter(({kind}) => kinds.includes(kind)).map(({fieldPath}) => fieldPath))];
}

/** The fields that start an index, in any sequence. */
function listFilterFields(query: QueryShape): IndexField[] {
    return [
        ...listFieldPaths(query, 'equality').map(fieldPath => ({fieldPath, order: 'ASCENDING'})),
        ...listFieldPaths(query, 'contains').map(fieldPath => ({fieldPath, arrayConfig: 'CONTAINS'})),
    ];
}

/** The fields that end an index: ordered ones, then range and aggregated ones in the direction of the last order. */
function listSortFields(query: QueryShape): IndexField[] {
    const descendingPaths = listFieldPaths(query, 'descending');
    const orderedPaths = listFieldPaths(query, 'ascending', 'descending');
    const impliedPaths = [...listFieldPaths(query, 'range').sort(), ...listFieldPaths(query, 'aggregate').sort()];
    return [...new Set([...orderedPaths, ...impliedPaths])].map(fieldPath => {
        const decidingPath = orderedPaths.includes(fieldPath) ? fieldPath : orderedPaths.at(-1)!;
        return {fieldPath, order: descendingPaths.includes(decidingPath) ? 'DESCENDING' : 'ASCENDING'};
    });
}

function formatFields(fields: IndexField[]): string[] {
    return fields.map(({fieldPath, order, arrayConfig}) => `${fieldPath} ${order ?? arrayConfig}`);
}

export function formatIndex({collectionGroup, queryScope, fields}: CompositeIndex): string {
    return `${queryScope} ${collectionGroup} (${formatFields(fields).join(', ')})`;
}

/** Returns an index that holds exactly the fields of `query`. */
export function deriveIndex(query: QueryShape): CompositeIndex {
    const {collectionGroup, queryScope} = query;
    return {collectionGroup, queryScope, fields: [...listFilterFields(query), ...listSortFields(query)]};
}

export function matchesIndex(query: QueryShape, index: CompositeIndex): boolean {
    const filterCount = listFilterFields(query).length;
    const sortFilterFields = ({fields, ...scope}: CompositeIndex): CompositeIndex => ({
        ...scope,
        fields: [
            ...fields.slice(0, filterCount).sort((left, right) => left.fieldPath.localeCompare(right.fieldPath)),
            ...fields.slice(filterCount),
        ],
    });
    return formatIndex(sortFilterFields(deriveIndex(query))) === formatIndex(sortFilterFields(index));
}

/** Every field is indexed in collection scope, unless it or a map that contains it has an override. */
function hasSingleFieldIndex(query: QueryShape, field: IndexField, {fieldOverrides}: IndexConfig): boolean {
    const [override] = fieldOverrides
        .filter(({collectionGroup}) => collectionGroup === query.collectionGroup)
        .filter(({fieldPath}) => `${field.fieldPath}.`.startsWith(`${fieldPath}.`))
        .sort((left, right) => right.fieldPath.length - left.fieldPath.length);
    if (!override) {
        return query.queryScope === 'COLLECTION';
    }
    return override.indexes.some(
        ({queryScope, order, arrayConfig}) =>
            queryScope === query.queryScope && order === field.order && arrayConfig === field.arrayConfig,
    );
}

/** Firestore merges single-field indexes for a query that has only equality and array filters. */
export function isQueryIndexed(query: QueryShape, config: IndexConfig): boolean {
    const {fields} = deriveIndex(query);
    const needsComposite = fields.length > 1 && listSortFields(query).length > 0;
    return (
        config.indexes.some(index => matchesIndex(query, index)) ||
        (!needsComposite && fields.every(field => hasSingleFieldIndex(query, field, config)))
    );
}
