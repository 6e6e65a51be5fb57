import {getNameWords} from '../../../src/entities/ingredient';
import type {Dish} from '../../../src/entities/menu';

const NOTES_WEIGHT = 0.5;
const MIN_SIMILARITY = 0.2;

/** Connectives, and cooking methods, which unrelated dishes share. */
// prettier-ignore
const STOP_WORDS = new Set([
    'a', 'al', 'and', 'au', 'baked', 'braised', 'con', 'de', 'fresh', 'fried', 'grilled', 'in', 'la', 'of', 'on', 'roast',
    'roasted', 'steamed', 'the', 'warm', 'with',
]);

type DishText = Pick<Dish, 'name' | 'notes'>;
type TermWeights = Map<string, number>;

function getTerms({name, notes}: DishText): TermWeights {
    const terms = [
        ...getNameWords(notes).map(word => [word, NOTES_WEIGHT] as const),
        ...getNameWords(name).map(word => [word, 1] as const),
    ];
    return new Map(terms.filter(([word]) => !STOP_WORDS.has(word)));
}

function calculateCosine(left: TermWeights, right: TermWeights): number {
    const dotProduct = [...left].reduce((sum, [word, weight]) => sum + weight * (right.get(word) ?? 0), 0);
    return dotProduct && dotProduct / (Math.hypot(...left.values()) * Math.hypot(...right.values()));
}

/** Returns the candidate whose name and notes have the highest TF-IDF cosine with those of `dish`, if any is close. */
export function findSimilarDish<Candidate extends DishText>(dish: DishText, candidates: Candidate[]): Candidate | null {
    const corpus = [dish, ...candidates].map(getTerms);
    const dishCounts = new Map<string, number>();
    corpus.flatMap(terms => [...terms.keys()]).forEach(word => dishCounts.set(word, (dishCounts.get(word) ?? 0) + 1));
    const getRarity = (word: string): number => 1 + Math.log(corpus.length / (dishCounts.get(word) ?? 1));
    const createVector = (text: DishText): TermWeights =>
        new Map([...getTerms(text)].map(([word, weight]) => [word, weight * getRarity(word)]));

    const dishVector = createVector(dish);
    const [best] = candidates
        .map(candidate => ({candidate, similarity: calculateCosine(dishVector, createVector(candidate))}))
        .filter(({similarity}) => similarity >= MIN_SIMILARITY)
        .sort((left, right) => right.similarity - left.similarity);
    return best?.candidate ?? null;
}
