import type {TextBox} from '../pantry/TextRecognizer';
import {findTrailingAmount} from './amounts';

const DIGITS_BY_LOOKALIKE: Record<string, string> = {O: '0', Q: '0', C: '0', '(': '0', I: '1', l: '1', S: '5', B: '8'};
/** The digits of a price, some perhaps read as letters. A leading S is a dollar sign, so the match starts after it. */
const MISREAD_PRICE_PATTERN = /(?<=^[-$S\s]*)[\dOQC(IlB]{0,3}[.,]\s?[\dOQC(IlSB]{2}/;
const SIGN_OR_FLAG_PATTERN = /^-?\s?[A-Z]{0,2}$/;
/** A corrected digit is a guess, which the chef should check. */
const CORRECTED_CONFIDENCE = 0.5;

function correctDigits(box: TextBox): TextBox {
    const price = MISREAD_PRICE_PATTERN.exec(box.text)?.[0] ?? '';
    const correctedPrice = [...price].map(character => DIGITS_BY_LOOKALIKE[character] ?? character).join('');
    return /\d/.test(price) && correctedPrice !== price
        ? {...box, text: box.text.replace(price, correctedPrice), confidence: CORRECTED_CONFIDENCE}
        : box;
}

/** Cleans one row's boxes of the price column: corrects letters read for digits, and drops specks after the price. */
export function cleanPriceBoxes(boxes: TextBox[]): TextBox[] {
    const correctedBoxes = boxes.map(correctDigits);
    const priceIndex = correctedBoxes.findLastIndex(box => findTrailingAmount(box.text) !== null);
    return correctedBoxes.filter(
        (box, index) => priceIndex < 0 || index <= priceIndex || SIGN_OR_FLAG_PATTERN.test(box.text),
    );
}
