import type {ReactElement} from 'react';
import {TextField, type TextFieldProps} from '../../components/form/TextField';
import type {IdentifierKind} from '../../entities/identifier';
import type {CodeRequest} from '../../hooks/useCodeRequest';

const FIELD_PROPS: Record<IdentifierKind, TextFieldProps> = {
    phone: {label: 'Phone number', placeholder: '(617) 555-0142', keyboardType: 'phone-pad', autoComplete: 'tel'},
    email: {
        label: 'Email',
        placeholder: 'name@example.com',
        keyboardType: 'email-address',
        autoComplete: 'email',
        autoCapitalize: 'none',
    },
};

export function getSendCodeLabel(kind: IdentifierKind, request: CodeRequest): string {
    if (request.canRetry) {
        return 'Try again';
    }
    return kind === 'phone' ? 'Text me a code' : 'Email me a code';
}

export function IdentifierField({kind, request}: {kind: IdentifierKind; request: CodeRequest}): ReactElement {
    const hasPrefix = kind === 'phone' && !/^[+1]/.test(request.text);
    return (
        <TextField
            key={kind}
            {...FIELD_PROPS[kind]}
            prefix={hasPrefix ? '+1' : undefined}
            autoCorrect={false}
            value={request.text}
            onChangeText={request.setText}
            onSubmitEditing={request.submit}
            error={request.errorMessage}
        />
    );
}
