/** iOS cannot present a picker or a share sheet in the frame in which a modal is dismissed. */
export const SHEET_DISMISSAL_MS = 100;
