import path from 'node:path';

/**
 * Returns the entries of a source map's `sources` that are in the project's `dev/` directory. Metro writes them from
 * the project's root, with or without its path; esbuild writes them relative to the map.
 */
export function findDevSources(sources: string[], projectDirectory: string): string[] {
    return sources.filter(source => {
        const projectPath = source.replace(projectDirectory, '').split(path.sep).join('/');
        return /^(\.\.\/)*\/?dev\//.test(projectPath);
    });
}
