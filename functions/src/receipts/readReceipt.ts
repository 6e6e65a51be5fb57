import type {Receipt} from '../../../src/entities/receipt';
import type {TextRecognizer} from '../pantry/TextRecognizer';
import {groupRows} from './groupRows';
import {parseReceipt} from './parseReceipt';

export async function readReceipt(textRecognizer: TextRecognizer, image: Buffer): Promise<Receipt> {
    return parseReceipt(groupRows(await textRecognizer.recognizeText(image)));
}
