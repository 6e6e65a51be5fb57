import type {ReactElement, ReactNode} from 'react';
import {createStylesHook} from '../../styles/theme';
import {BUTTON_HEIGHT, RADIUS} from '../../styles/tokens';
import {Icon} from '../Icon';
import {Column, Row} from '../Stack';
import {Text} from '../Text';

export interface FieldProps {
    label: string;
    /** For a field whose purpose the screen already states. Screen readers still get `label`. */
    isLabelHidden?: boolean;
    hint?: string;
    error?: string | null;
}

/** A label above a control, and its hint or error below. */
export function Field({label, isLabelHidden, hint, error, children}: FieldProps & {children: ReactNode}): ReactElement {
    return (
        <Column gap={6}>
            {!isLabelHidden && <Text variant="secondaryLabel">{label}</Text>}
            {children}
            {error ? (
                <Row gap={6} align="flex-start" role="alert" aria-live="polite">
                    <Icon name="alert-circle" size={18} color="error" />
                    <Column fill>
                        <Text variant="secondary" color="error">
                            {error}
                        </Text>
                    </Column>
                </Row>
            ) : (
                Boolean(hint) && <Text variant="secondary">{hint}</Text>
            )}
        </Column>
    );
}

export const useFieldStyles = createStylesHook(colors => ({
    box: {
        minHeight: BUTTON_HEIGHT,
        paddingHorizontal: 14,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        borderRadius: RADIUS.control,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
    invalid: {borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}`},
}));
