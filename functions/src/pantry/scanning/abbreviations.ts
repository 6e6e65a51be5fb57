/**
 * Receipt abbreviations that matching by prefix or by dropped vowels would miss or confuse, and that make a
 * readable name for a new ingredient.
 */
// prettier-ignore
export const ABBREVIATIONS = new Map(Object.entries({
    ap: 'all purpose', bf: 'beef', blk: 'black', bnls: 'boneless', brn: 'brown', brst: 'breast', btr: 'butter',
    bttr: 'butter', chk: 'chicken', chkn: 'chicken', chs: 'cheese', choc: 'chocolate', ckn: 'chicken', crm: 'cream',
    dk: 'dark', evoo: 'extra virgin olive oil', flr: 'flour', frsh: 'fresh', frz: 'frozen', grd: 'ground',
    grn: 'green', grnd: 'ground', hvy: 'heavy', ital: 'italian', jce: 'juice', lg: 'large', lrg: 'large',
    mlk: 'milk', mozz: 'mozzarella', mush: 'mushrooms', parm: 'parmesan', ppr: 'pepper', sce: 'sauce',
    skls: 'skinless', sknls: 'skinless', sltd: 'salted', smkd: 'smoked', swt: 'sweet', tom: 'tomatoes',
    unsltd: 'unsalted', veg: 'vegetable', vin: 'vinegar', whl: 'whole', wht: 'white', xvoo: 'extra virgin olive oil',
    yel: 'yellow', ylw: 'yellow', yog: 'yogurt',
}));

/** Store brands and grades, which say nothing about what an item is. */
// prettier-ignore
export const IGNORED_WORDS = new Set([
    '365', 'and', 'bag', 'bulk', 'ea', 'gv', 'ks', 'mb', 'of', 'og', 'org', 'organic', 'pkg', 'sb', 'tj', 'wfm',
]);
