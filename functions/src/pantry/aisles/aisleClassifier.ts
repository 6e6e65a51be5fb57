import {createHash} from 'node:crypto';
import {NeuralNetwork} from '@nlpjs/neural';
import {AISLES, type Aisle} from '../../../../src/entities/aiShoppingList';
import {getNameWords} from '../../../../src/entities/ingredient';
import labelledIngredients from './labelledIngredients.json';

// Chosen by five-fold cross-validation on the training split.
const ITERATION_COUNT = 30;
const NGRAM_LENGTH = 4;
const NGRAM_WEIGHT = 0.35;
const MODIFIER_WEIGHT = 0.5;

export interface AisleExample {
    name: string;
    aisle: Aisle;
    /** Derived from the name alone. It fixes the training order, and the split on which accuracy is measured. */
    hash: number;
}

/** Returns null for a name that resembles no example. */
export type AisleClassifier = (name: string) => Aisle | null;

/** Returns the model-labelled ingredient names, with the aisles interleaved as online training needs. */
export function listAisleExamples(): AisleExample[] {
    return AISLES.flatMap(aisle =>
        labelledIngredients[aisle].map(name => ({
            name,
            aisle,
            hash: createHash('sha256').update(name).digest().readUInt32BE(0),
        })),
    ).sort((left, right) => left.hash - right.hash);
}

/** The last word says what a thing is ("chicken stock"), and earlier ones how it is sold ("frozen peas"). */
function extractFeatures(name: string): Record<string, number> {
    const words = getNameWords(name);
    const features: Record<string, number> = {};
    words.forEach((word, wordIndex) => {
        const isHead = wordIndex === words.length - 1;
        features[`word:${word}`] = 1;
        features[`${isHead ? 'head' : 'modifier'}:${word}`] = isHead ? 1 : MODIFIER_WEIGHT;
        const paddedWord = `^${word}$`;
        for (let start = 0; start + NGRAM_LENGTH <= paddedWord.length; start += 1) {
            features[`ngram:${paddedWord.slice(start, start + NGRAM_LENGTH)}`] = NGRAM_WEIGHT;
        }
    });
    return features;
}

/** Trains one perceptron per aisle on words and character n-grams. */
export function trainAisleClassifier(examples: AisleExample[]): AisleClassifier {
    const network = new NeuralNetwork({iterations: ITERATION_COUNT});
    const corpus = examples.map(({name, aisle}) => ({input: extractFeatures(name), output: {[aisle]: 1}}));
    network.train(corpus);
    const knownFeatures = new Set(corpus.flatMap(({input}) => Object.keys(input)));
    return name => {
        const features = extractFeatures(name);
        if (!Object.keys(features).some(feature => knownFeatures.has(feature))) {
            return null;
        }
        const scores = network.run(features);
        const bestScore = Math.max(...Object.values(scores));
        return AISLES.find(aisle => bestScore > 0 && scores[aisle] === bestScore) ?? null;
    };
}

let classifier: AisleClassifier | undefined;

/** Classifies with every example. An instance trains on its first call, so no weights are stored. */
export function classifyAisle(name: string): Aisle | null {
    classifier ??= trainAisleClassifier(listAisleExamples());
    return classifier(name);
}
