import type {TextRecognizer} from '../pantry/TextRecognizer';

export function createOcrTextRecognizer(): TextRecognizer {
    return {
        recognizeText: () => Promise.reject(new Error('The OCR engine is not connected')),
    };
}
