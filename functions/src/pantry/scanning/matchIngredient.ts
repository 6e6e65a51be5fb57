import Fuse from 'fuse.js';
import {getNameWords, type Ingredient} from '../../../../src/entities/ingredient';
import {IGNORED_WORDS} from './abbreviations';

const EXACT_SCORE = 1;
const ABBREVIATION_SCORE = 0.85;
const MISREAD_SCORE = 0.8;
const MIN_NAME_SCORE = 0.55;

/** Fuse's threshold is the share of characters that may differ: one in five. */
const MISREAD_OPTIONS = {threshold: 0.2, ignoreLocation: true};

/** Words that make another product of the ingredient beside them: "garlic powder" is not garlic. */
// prettier-ignore
const PRODUCT_WORDS = new Set([
    'bar', 'bread', 'broth', 'butter', 'cake', 'candy', 'cereal', 'cheese', 'chip', 'cookie', 'cracker', 'cream', 'dip',
    'dressing', 'extract', 'flour', 'ice', 'jam', 'juice', 'milk', 'oil', 'paste', 'peanut', 'pie', 'powder', 'sauce',
    'seed', 'soap', 'soda', 'soup', 'sour', 'stock', 'syrup', 'tea', 'vinegar', 'water', 'yogurt',
]);

function removeVowels(word: string): string {
    return (
        word.charAt(0) +
        word
            .slice(1)
            .replace(/[aeiou]/g, '')
            .replace(/(.)\1/g, '$1')
    );
}

function scoreWord(printed: string, word: string): number {
    if (printed === word) {
        return EXACT_SCORE;
    }
    // A whole word is not a truncation of a longer one: "butter" is not "buttermilk", nor "pea" "peach".
    const isTruncated = printed.length >= 5 && word.startsWith(printed) && !PRODUCT_WORDS.has(printed);
    const hasDroppedVowels = /^.[^aeiou]{2,}$/.test(printed) && removeVowels(printed) === removeVowels(word);
    if (isTruncated || hasDroppedVowels) {
        return ABBREVIATION_SCORE;
    }
    // Fuse is slow, and one misread character leaves the first or the last one intact.
    const sharesAnEnd = printed[0] === word[0] || printed.at(-1) === word.at(-1);
    const isComparable = sharesAnEnd && word.length >= 6 && Math.abs(printed.length - word.length) <= 1;
    return isComparable && Fuse.match(word, printed, MISREAD_OPTIONS).isMatch ? MISREAD_SCORE : 0;
}

function getMean(scores: number[]): number {
    return scores.reduce((sum, score) => sum + score, 0) / scores.length;
}

/** Weighs how much of the pantry name is printed above how much of the printed text it explains, since brands add words. */
function scoreName(printedWords: string[], nameWords: string[]): number {
    // OCR often drops the spaces between words.
    if (printedWords.join('') === nameWords.join('')) {
        return EXACT_SCORE;
    }
    const scores = printedWords.map(printed => nameWords.map(word => scoreWord(printed, word)));
    const printedScores = scores.map(row => Math.max(...row));
    const nameScores = nameWords.map((_, index) => Math.max(...scores.map(row => row[index] ?? 0)));

    const hasOtherProduct =
        printedWords.some((printed, index) => printedScores[index] === 0 && PRODUCT_WORDS.has(printed)) ||
        nameWords.some((word, index) => nameScores[index] === 0 && PRODUCT_WORDS.has(word));
    // "Red onions" and "yellow onions" each have a word that the other lacks.
    const isOtherVariety = printedScores.includes(0) && nameScores.includes(0);
    return hasOtherProduct || isOtherVariety ? 0 : 0.65 * getMean(nameScores) + 0.35 * getMean(printedScores);
}

function getMatchWords(name: string): string[] {
    return getNameWords(name).filter(word => !IGNORED_WORDS.has(word));
}

/** Returns a function that finds the ingredient that an expanded receipt name most likely means, or null. */
export function createIngredientMatcher(ingredients: Ingredient[]): (name: string) => Ingredient | null {
    const candidates = ingredients
        .map(ingredient => ({ingredient, words: getMatchWords(ingredient.name)}))
        .filter(({words}) => words.length > 0);
    return name => {
        const printedWords = getMatchWords(name);
        const [best] = candidates
            .map(({ingredient, words}) => ({ingredient, score: scoreName(printedWords, words)}))
            .filter(({score}) => score >= MIN_NAME_SCORE)
            .sort((left, right) => right.score - left.score);
        return best?.ingredient ?? null;
    };
}
