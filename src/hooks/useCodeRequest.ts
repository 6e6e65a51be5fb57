import {useState} from 'react';
import {formatPhoneInput, getIdentifierProblem, normalizeIdentifier, type IdentifierKind} from '../entities/identifier';
import {requestCode} from '../services/signIn';
import {useAction} from './useAction';

export interface SentCode {
    /** In its normal form. */
    identifier: string;
    sentAt: number;
}

export interface CodeRequest {
    text: string;
    setText(text: string): void;
    errorMessage: string | null;
    /** True if the request failed in a way that repeating it can fix. */
    canRetry: boolean;
    isPending: boolean;
    submit(): Promise<void>;
}

/** The state of a phone or email field that sends a code. Each kind keeps its own text. */
export function useCodeRequest(kind: IdentifierKind, onSent: (sentCode: SentCode) => void): CodeRequest {
    const [texts, setTexts] = useState({phone: '', email: ''});
    const [submittedKind, setSubmittedKind] = useState<IdentifierKind | null>(null);
    const request = useAction(requestCode);
    const text = texts[kind];
    const problem = getIdentifierProblem(text, kind);
    const isSubmitted = submittedKind === kind;

    return {
        text,
        errorMessage: isSubmitted ? (problem ?? request.errorMessage) : null,
        canRetry: isSubmitted && !problem && request.error?.code === 'unreachable',
        isPending: request.isPending,
        setText(newText) {
            setSubmittedKind(null);
            setTexts({...texts, [kind]: kind === 'phone' ? formatPhoneInput(newText, text) : newText});
        },
        async submit() {
            setSubmittedKind(kind);
            const identifier = normalizeIdentifier(text)?.value;
            const result = identifier && !problem ? await request.run(identifier) : null;
            if (identifier && result) {
                onSent({identifier, sentAt: result.value});
            }
        },
    };
}
