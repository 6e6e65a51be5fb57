import Fuse from 'fuse.js';

const FUSE_OPTIONS = {
    ignoreDiacritics: true,
    ignoreLocation: true,
    threshold: 0.22,
    useTokenSearch: true,
    tokenMatch: 'all',
} as const;

/**
 * Indexes `keys` of `items` and returns a search that ignores case, accents and small typos. Every word of the search
 * text must match some key; blank text returns all items in their order.
 */
export function createSearch<Item>(items: Item[], keys: (keyof Item & string)[]): (text: string) => Item[] {
    let fuse: Fuse<Item> | undefined;
    return text => {
        if (!text.trim()) {
            return items;
        }
        fuse ??= new Fuse(items, {...FUSE_OPTIONS, keys});
        return fuse.search(text.trim()).map(result => result.item);
    };
}
