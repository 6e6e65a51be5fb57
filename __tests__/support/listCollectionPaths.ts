import {getCalleeName, getReceiver, rejectExpression, SourceAnalyzer, WILDCARD} from './SourceAnalyzer';

/** `firestore` takes a path from the root; the fakes' `state` and `store` pass theirs on to it. */
const PATH_METHOD_PATTERN = /(firestore\.(collection|doc)|(state|store)\.(get|update))$/;

/** Returns each collection that the server or the dev tooling names, with `WILDCARD` for each document id. */
export function listCollectionPaths(): string[] {
    const source = new SourceAnalyzer(['functions/src', 'dev/functions']);
    const paths = source.calls.flatMap(call => {
        const name = getCalleeName(call);
        if (name === 'defineCollection') {
            const definedPaths = source.resolveStrings(call.arguments[0]!);
            return definedPaths.some(path => path.endsWith(WILDCARD)) ? rejectExpression(call) : definedPaths;
        }
        const takesPath = PATH_METHOD_PATTERN.test(`${getReceiver(call)?.getText()}.${name}`);
        return takesPath ? source.resolveStrings(call.arguments[0]!).filter(path => path !== WILDCARD) : [];
    });
    const collectionPaths = paths.map(path => (path.endsWith(`/${WILDCARD}`) ? path.slice(0, -2) : path));
    return [...new Set(collectionPaths)].sort();
}
