export interface TextBox {
    text: string;
    confidence: number;
    /** The corners in pixels, clockwise from the top left. */
    corners: {x: number; y: number}[];
}

export interface TextRecognizer {
    recognizeText(image: Buffer): Promise<TextBox[]>;
}
