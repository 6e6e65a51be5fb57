import ts from 'typescript';
import {
    getCalleeName,
    getLocation,
    getReceiver,
    rejectExpression,
    WILDCARD,
    type SourceAnalyzer,
} from './SourceAnalyzer';

export interface Constraint {
    kind: 'equality' | 'contains' | 'range' | 'ascending' | 'descending' | 'aggregate';
    fieldPath: string;
}

export interface QueryShape {
    collectionGroup: string;
    queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
    constraints: Constraint[];
}

export type LocatedQuery = QueryShape & {location: string};

const KINDS_BY_OPERATOR: Record<string, Constraint['kind']> = {
    '==': 'equality',
    in: 'equality',
    'array-contains': 'contains',
    'array-contains-any': 'contains',
    '<': 'range',
    '<=': 'range',
    '>': 'range',
    '>=': 'range',
    '!=': 'range',
    'not-in': 'range',
    asc: 'ascending',
    desc: 'descending',
};

const SOURCE_NAMES = ['collection', 'collectionGroup', 'defineCollection'];
const CONSTRAINT_NAMES = ['where', 'orderBy', 'aggregate', 'limitToLast', 'getAggregateFromServer'];
/** These leave the required index unchanged, and so does counting. */
const NEUTRAL_NAMES = ['limit', 'startAt', 'startAfter', 'endAt', 'endBefore', 'select', 'withConverter'];

function resolveLiterals(source: SourceAnalyzer, node: ts.Expression): string[] {
    const values = source.resolveStrings(node);
    return values.some(value => value.includes(WILDCARD)) ? rejectExpression(node) : values;
}

function requireOrigins(source: SourceAnalyzer, node: ts.Expression): ts.Expression[] {
    const origins = source.listOrigins(node);
    return origins.length > 0 ? origins : rejectExpression(node);
}

function resolveAggregateFields(source: SourceAnalyzer, node: ts.Expression): string[] {
    if (!ts.isObjectLiteralExpression(node)) {
        return requireOrigins(source, node).flatMap(origin => resolveAggregateFields(source, origin));
    }
    return node.properties.flatMap(property =>
        ts.isPropertyAssignment(property) && ts.isCallExpression(property.initializer)
            ? property.initializer.arguments.flatMap(field => resolveLiterals(source, field))
            : rejectExpression(property),
    );
}

/** Returns the constraints of one `where` or `orderBy` call: one for each field and operator that it can take. */
function resolveFieldConstraints(source: SourceAnalyzer, call: ts.CallExpression): Constraint[] {
    const [field, operator] = call.arguments;
    const operators = operator ? resolveLiterals(source, operator) : ['asc'];
    return resolveLiterals(source, field!).flatMap(fieldPath =>
        operators.map(name => ({kind: KINDS_BY_OPERATOR[name] ?? rejectExpression(call), fieldPath})),
    );
}

/** Returns every list of constraints that `nodes` can add together. */
function combineConstraints(source: SourceAnalyzer, nodes: readonly ts.Expression[]): Constraint[][] {
    return nodes.reduce<Constraint[][]>(
        (lists, node) => lists.flatMap(list => resolveConstraints(source, node).map(added => [...list, ...added])),
        [[]],
    );
}

/** Returns every list of constraints that `node` can add. */
function resolveConstraints(source: SourceAnalyzer, node: ts.Expression): Constraint[][] {
    if (ts.isSpreadElement(node)) {
        return resolveConstraints(source, node.expression);
    }
    if (ts.isArrayLiteralExpression(node)) {
        return combineConstraints(source, node.elements);
    }
    if (ts.isCallExpression(node)) {
        const name = getCalleeName(node);
        // Every index ends in the document id.
        if (NEUTRAL_NAMES.includes(name) || node.arguments[0]?.getText().endsWith('documentId()')) {
            return [[]];
        }
        if (name === 'where' || name === 'orderBy') {
            return resolveFieldConstraints(source, node).map(constraint => [constraint]);
        }
        if (name === 'aggregate') {
            return [resolveAggregateFields(source, node.arguments[0]!).map(fieldPath => ({kind: name, fieldPath}))];
        }
        if (getReceiver(node)) {
            return rejectExpression(node);
        }
    }
    return requireOrigins(source, node).flatMap(origin => resolveConstraints(source, origin));
}

function resolveCollection(source: SourceAnalyzer, call: ts.CallExpression): QueryShape[] {
    const name = getCalleeName(call);
    const queryScope = name === 'collectionGroup' ? 'COLLECTION_GROUP' : 'COLLECTION';
    return source.resolveStrings(call.arguments.at(name === 'defineCollection' ? 0 : -1)!).map(path => {
        const collectionGroup = path.split('/').pop()!;
        return collectionGroup.includes(WILDCARD)
            ? rejectExpression(call)
            : {collectionGroup, queryScope, constraints: []};
    });
}

function extendQueries(queries: QueryShape[], constraintLists: Constraint[][]): QueryShape[] {
    return queries.flatMap(query =>
        constraintLists.map(added => ({...query, constraints: [...query.constraints, ...added]})),
    );
}

function resolveQueries(source: SourceAnalyzer, node: ts.Expression): QueryShape[] {
    if (ts.isCallExpression(node)) {
        const name = getCalleeName(node);
        const receiver = getReceiver(node);
        if (SOURCE_NAMES.includes(name)) {
            return resolveCollection(source, node);
        }
        if (name === 'query') {
            const [baseQuery, ...constraints] = node.arguments;
            return extendQueries(resolveQueries(source, baseQuery!), combineConstraints(source, constraints));
        }
        if (receiver) {
            return extendQueries(resolveQueries(source, receiver), resolveConstraints(source, node));
        }
    }
    return requireOrigins(source, node).flatMap(origin => resolveQueries(source, origin));
}

/** Returns the whole expression that `call` constrains: a client's `query(...)`, or a server's method chain. */
function findQueryExpression(call: ts.CallExpression): ts.Expression {
    if (!getReceiver(call)) {
        const query = ts.findAncestor(call, node => ts.isCallExpression(node) && getCalleeName(node) === 'query');
        return (query as ts.Expression | undefined) ?? rejectExpression(call);
    }
    const nextCall = call.parent.parent;
    const isChained =
        ts.isCallExpression(nextCall) &&
        getReceiver(nextCall) === call &&
        [...CONSTRAINT_NAMES, ...NEUTRAL_NAMES].includes(getCalleeName(nextCall));
    return isChained ? findQueryExpression(nextCall) : call;
}

/** Returns each variant of each filtered, ordered or aggregated query. Throws on one that it cannot resolve. */
export function listFirestoreQueries(source: SourceAnalyzer): LocatedQuery[] {
    const constraintCalls = source.calls.filter(call => CONSTRAINT_NAMES.includes(getCalleeName(call)));
    return [...new Set(constraintCalls.map(findQueryExpression))].flatMap(expression =>
        resolveQueries(source, expression).map(query => ({...query, location: getLocation(expression)})),
    );
}
