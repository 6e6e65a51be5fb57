/** JSON values that a member-facing message needs, such as `availableSeatCount`. */
export type ErrorDetails = Record<string, string | number | boolean | string[] | null>;

export type ErrorMessage = string | ((details: ErrorDetails) => string);

/** Declares a feature's error codes, each with the words that the member sees. */
export function defineErrors<Messages extends Record<string, ErrorMessage>>(messages: Messages): Messages {
    return messages;
}
