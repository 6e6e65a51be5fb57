import type {ServerContext} from '../../functions/src/core/context';

/** Reads every document at any depth, with a query that the Admin SDK cannot express. */
export async function listAllDocuments(server: ServerContext) {
    const root = `projects/${server.auth.app.options.projectId}/databases/(default)/documents`;
    const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`, {
        method: 'POST',
        headers: {authorization: 'Bearer owner', 'content-type': 'application/json'},
        body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
    });
    const results = (await response.json()) as {document: {name: string; fields: object; updateTime: string}}[];
    return results.map(({document}) => ({
        path: document.name.slice(root.length + 1),
        json: JSON.stringify(document.fields),
        updateTime: document.updateTime,
    }));
}

/** Returns the update time of every document, by path. */
export async function readDocumentVersions(server: ServerContext): Promise<Record<string, string>> {
    return Object.fromEntries((await listAllDocuments(server)).map(({path, updateTime}) => [path, updateTime]));
}
