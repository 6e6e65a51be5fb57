import type {ReactElement} from 'react';
import {getClubDate} from '../../entities/time';
import {usePlatform} from '../../hooks/useClient';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNow} from '../../hooks/useNow';
import {formatDateWithYear, formatTimeOfDay} from '../../utils/formatDate';
import type {FieldProps} from './Field';
import {ButtonField} from './SelectField';

const DEFAULT_TIME = '19:00';

interface DateTimeFieldProps extends FieldProps {
    mode: 'date' | 'time';
    /** `YYYY-MM-DD` for a date, `HH:mm` for a time, or an empty string. Combine them with `getClubInstant`. */
    value: string;
    minimumDate?: string;
    isDisabled?: boolean;
    onChange(value: string): void;
}

export function DateTimeField({mode, value, minimumDate, onChange, ...fieldProps}: DateTimeFieldProps): ReactElement {
    const {DateTimePicker} = usePlatform();
    const picker = useDisclosure();
    const today = getClubDate(useNow());
    const isDate = mode === 'date';
    const formatValue = isDate ? formatDateWithYear : formatTimeOfDay;
    return (
        <>
            <ButtonField
                {...fieldProps}
                text={value ? formatValue(value) : null}
                placeholder="Choose"
                icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
                onPress={picker.open}
            />
            {picker.isOpen && (
                <DateTimePicker
                    mode={mode}
                    title={fieldProps.label}
                    value={value || (isDate ? (minimumDate ?? today) : DEFAULT_TIME)}
                    minimumDate={minimumDate}
                    onCancel={picker.close}
                    onConfirm={picked => {
                        picker.close();
                        onChange(picked);
                    }}
                />
            )}
        </>
    );
}
