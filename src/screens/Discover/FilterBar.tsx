import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, toOptions} from '../../components/Chip';
import {OptionSheet} from '../../components/OptionSheet';
import {STATE_NAMES} from '../../entities/address';
import type {DatePreset, DiscoverFilters} from '../../entities/discoverFilters';
import {DINING_STYLE_LABELS} from '../../entities/menu';
import {getClubDate} from '../../entities/time';
import {usePlatform} from '../../hooks/useClient';
import {useNow} from '../../hooks/useNow';
import {waitForSheetDismissal} from '../../navigation/sheetRegistry';
import {SCREEN_PADDING} from '../../styles/tokens';
import {formatShortDate} from '../../utils/formatDate';

const DATE_LABELS: Record<DatePreset, string> = {weekend: 'This weekend', week: 'Next 7 days', month: 'Next 30 days'};
const DATE_OPTIONS = [
    {value: null, label: 'Any date'},
    ...toOptions(DATE_LABELS),
    {value: 'day', label: 'Pick a day'},
] as const;
const STYLE_OPTIONS = [{value: null, label: 'Any style'}, ...toOptions(DINING_STYLE_LABELS)];
const STATE_OPTIONS = [{value: null, label: 'Both states'}, ...toOptions(STATE_NAMES)];

interface FilterBarProps {
    filters: DiscoverFilters;
    onChange(filters: DiscoverFilters): void;
}

function formatDateFilter(date: DiscoverFilters['date']): string {
    if (date === null) {
        return 'Any date';
    }
    return typeof date === 'string' ? DATE_LABELS[date] : formatShortDate(date.day);
}

export function FilterBar({filters, onChange}: FilterBarProps): ReactElement {
    const {DateTimePicker} = usePlatform();
    const today = getClubDate(useNow());
    const [openPicker, setOpenPicker] = useState<keyof DiscoverFilters | 'day' | null>(null);
    const {date, diningStyle, state} = filters;
    const day = typeof date === 'object' ? date?.day : undefined;
    const closePicker = (): void => setOpenPicker(null);
    const labels: Record<keyof DiscoverFilters, string> = {
        date: formatDateFilter(date),
        diningStyle: diningStyle ? DINING_STYLE_LABELS[diningStyle] : 'Dining style',
        state: state ? STATE_NAMES[state] : 'MA & RI',
    };

    function selectDate(option: DatePreset | 'day' | null): void {
        if (option === 'day') {
            void waitForSheetDismissal().then(() => setOpenPicker('day'));
        } else {
            onChange({...filters, date: option});
        }
    }

    function selectDay(selectedDay: string): void {
        closePicker();
        onChange({...filters, date: {day: selectedDay}});
    }

    return (
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.bar}
                contentContainerStyle={styles.chips}>
                {toOptions(labels).map(({value: name, label}) => (
                    <Chip
                        key={name}
                        label={label}
                        trailingIcon="chevron-down"
                        isSelected={filters[name] !== null}
                        onPress={() => setOpenPicker(name)}
                    />
                ))}
            </ScrollView>
            <OptionSheet
                title="When"
                isOpen={openPicker === 'date'}
                onClose={closePicker}
                options={DATE_OPTIONS}
                value={typeof date === 'object' ? date && 'day' : date}
                onChange={selectDate}
            />
            <OptionSheet
                title="Dining style"
                isOpen={openPicker === 'diningStyle'}
                onClose={closePicker}
                options={STYLE_OPTIONS}
                value={diningStyle}
                onChange={value => onChange({...filters, diningStyle: value})}
            />
            <OptionSheet
                title="Where"
                isOpen={openPicker === 'state'}
                onClose={closePicker}
                options={STATE_OPTIONS}
                value={state}
                onChange={value => onChange({...filters, state: value})}
            />
            {openPicker === 'day' && (
                <DateTimePicker
                    mode="date"
                    title="Pick a day"
                    value={day ?? today}
                    minimumDate={today}
                    onConfirm={selectDay}
                    onCancel={closePicker}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    bar: {marginHorizontal: -SCREEN_PADDING, marginTop: -4},
    chips: {gap: 8, paddingHorizontal: SCREEN_PADDING},
});
