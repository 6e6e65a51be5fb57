import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useFieldStyles} from '../../components/form/Field';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {CODE_LENGTH} from '../../entities/identifier';
import {useTheme} from '../../styles/theme';

interface CodeInputProps {
    code: string;
    isInvalid: boolean;
    isDisabled: boolean;
    onChangeText(text: string): void;
}

/** Six boxes under one invisible input, which takes typing, paste and SMS autofill. */
export function CodeInput({code, isInvalid, isDisabled, onChangeText}: CodeInputProps): ReactElement {
    const fieldStyles = useFieldStyles();
    const {colors} = useTheme();
    const disabledStyle = {backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant};
    return (
        <View>
            <Row gap={8} aria-hidden>
                {Array.from({length: CODE_LENGTH}, (_, index) => (
                    <View
                        key={index}
                        style={[
                            fieldStyles.box,
                            styles.box,
                            isDisabled
                                ? disabledStyle
                                : [
                                      isInvalid && fieldStyles.invalid,
                                      index === code.length && !isInvalid && fieldStyles.focused,
                                  ],
                        ]}>
                        <Text variant="display" maxFontSizeMultiplier={1}>
                            {code[index]}
                        </Text>
                    </View>
                ))}
            </Row>
            {!isDisabled && (
                <TextInput
                    aria-label="6-digit code"
                    autoFocus
                    caretHidden
                    keyboardType="number-pad"
                    autoComplete="one-time-code"
                    value={code}
                    onChangeText={onChangeText}
                    style={styles.input}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {flex: 1, height: 62, paddingHorizontal: 0, justifyContent: 'center'},
    // iOS gives no touches, and so no paste menu, to a view with an opacity below 0.01.
    input: {...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent'},
});
