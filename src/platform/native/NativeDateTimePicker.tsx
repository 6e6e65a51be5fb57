import SystemPicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {CLUB_TIME_ZONE, getClubDate, getClubTimeOfDay, toClubTime} from '../../entities/time';
import {useTheme} from '../../styles/theme';
import type {DateTimePickerProps} from '../nativeViews';

type Mode = DateTimePickerProps['mode'];

/** A day without a clock change, on which every time of day exists exactly once. */
const REFERENCE_DATE = '2000-01-15';

function parseValue(mode: Mode, value: string): Date {
    return toClubTime(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`).toJSDate();
}

function formatValue(mode: Mode, date: Date): string {
    return mode === 'date' ? getClubDate(date.getTime()) : getClubTimeOfDay(date.getTime());
}

function getMinimumDate({mode, minimumDate}: DateTimePickerProps): Date | undefined {
    return mode === 'date' && minimumDate ? toClubTime(minimumDate).toJSDate() : undefined;
}

function AndroidPickerDialog(props: DateTimePickerProps): null {
    const {mode, value, onConfirm, onCancel} = props;
    // The library's component reopens the dialog, and so loses the selection, whenever a callback changes.
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value: parseValue(mode, value),
            minimumDate: getMinimumDate(props),
            timeZoneName: CLUB_TIME_ZONE,
            onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
            onDismiss: onCancel,
            onError: onCancel,
        }),
    );
    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss(mode);
    }, [mode]);
    return null;
}

function IosPickerSheet(props: DateTimePickerProps): ReactElement {
    const {mode, title, value, onConfirm, onCancel} = props;
    const {colors, isDark} = useTheme();
    const [date, setDate] = useState(() => parseValue(mode, value));
    return (
        <Sheet
            isOpen
            title={title}
            onClose={onCancel}
            footer={<Button label="Done" onPress={() => onConfirm(formatValue(mode, date))} />}>
            <SystemPicker
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={date}
                minimumDate={getMinimumDate(props)}
                timeZoneName={CLUB_TIME_ZONE}
                accentColor={colors.primary}
                themeVariant={isDark ? 'dark' : 'light'}
                onValueChange={(_event, pickedDate) => setDate(pickedDate)}
                style={styles.picker}
            />
        </Sheet>
    );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
    return Platform.OS === 'ios' ? <IosPickerSheet {...props} /> : <AndroidPickerDialog {...props} />;
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
