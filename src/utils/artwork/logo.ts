/** The mark, in a 48 × 48 box: a table whose top is a leaf. Stroke it with round caps. */
export const LOGO_PATH = 'M4 19C13 7 35 7 44 19C35 29 13 29 4 19ZM4 19H33M15 26L11 40M33 26L37 40';
export const LOGO_STROKE_WIDTH = 2.6;
