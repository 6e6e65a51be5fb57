import {getNameKey, getNameWords} from '../../../../src/entities/ingredient';
import labelledIngredients from '../aisles/labelledIngredients.json';
import {ABBREVIATIONS, IGNORED_WORDS} from './abbreviations';

const MIN_PART_LENGTH = 3;
const JOINED_WORDS_PATTERN = /^[a-z]{7,30}$/;

let vocabulary: Set<string> | undefined;

function isKnownWord(word: string): boolean {
    vocabulary ??= new Set([
        ...Object.values(labelledIngredients).flat().flatMap(getNameWords),
        ...ABBREVIATIONS.keys(),
        ...IGNORED_WORDS,
    ]);
    return vocabulary.has(word) || vocabulary.has(getNameKey(word));
}

function splitIntoKnownWords(text: string): string[] | null {
    if (isKnownWord(text)) {
        return [text];
    }
    for (let length = text.length - MIN_PART_LENGTH; length >= MIN_PART_LENGTH; length -= 1) {
        const rest = isKnownWord(text.slice(0, length)) && splitIntoKnownWords(text.slice(length));
        if (rest) {
            return [text.slice(0, length), ...rest];
        }
    }
    return null;
}

/** Restores the spaces that OCR drops, if all of the lower-case `word` splits into grocery words: "saffronthreads". */
export function splitJoinedWords(word: string): string[] {
    return (JOINED_WORDS_PATTERN.test(word) && splitIntoKnownWords(word)) || [word];
}
