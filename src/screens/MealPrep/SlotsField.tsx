import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatSlot, SLOT_BOUNDARIES} from '../../entities/mealPrepCalendar';
import {MAX_SLOT_COUNT} from '../../entities/mealPrepPlan';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatTimeOfDay} from '../../utils/formatDate';

const LAST_INDEX = SLOT_BOUNDARIES.length - 1;
const DEFAULT_START_INDEX = SLOT_BOUNDARIES.indexOf('17:00');
const DEFAULT_END_INDEX = SLOT_BOUNDARIES.indexOf('19:00');

interface TimeStepperProps {
    label: string;
    /** An index into `SLOT_BOUNDARIES`. */
    index: number;
    minIndex: number;
    onChange(index: number): void;
    maxIndex: number;
}

function TimeStepper({label, index, minIndex, maxIndex, onChange}: TimeStepperProps): ReactElement {
    return (
        <Row gap={4}>
            <Column fill>
                <Text variant="title">{label}</Text>
            </Column>
            <IconButton
                variant="filled"
                icon="minus"
                label={`${label} earlier`}
                isDisabled={index <= minIndex}
                onPress={() => onChange(index - 1)}
            />
            <Text variant="dish" align="center" aria-live="polite" style={styles.time}>
                {formatTimeOfDay(SLOT_BOUNDARIES[index] ?? '')}
            </Text>
            <IconButton
                variant="filled"
                icon="plus"
                label={`${label} later`}
                isDisabled={index >= maxIndex}
                onPress={() => onChange(index + 1)}
            />
        </Row>
    );
}

function AddSlotSheet({onAdd, onClose}: {onAdd(slot: string): void; onClose(): void}): ReactElement {
    const [startIndex, setStartIndex] = useState(DEFAULT_START_INDEX);
    const [stepCount, setStepCount] = useState(DEFAULT_END_INDEX - DEFAULT_START_INDEX);
    const endIndex = Math.min(startIndex + stepCount, LAST_INDEX);
    const slot = `${SLOT_BOUNDARIES[startIndex]}-${SLOT_BOUNDARIES[endIndex]}`;

    function addSlot(): void {
        onAdd(slot);
        onClose();
    }

    return (
        <Sheet
            isOpen
            title="Add a time slot"
            onClose={onClose}
            footer={<Button label={`Add ${formatSlot(slot)}`} onPress={addSlot} />}>
            <TimeStepper
                label="Start"
                index={startIndex}
                minIndex={0}
                maxIndex={LAST_INDEX - 1}
                onChange={setStartIndex}
            />
            <TimeStepper
                label="End"
                index={endIndex}
                minIndex={startIndex + 1}
                maxIndex={LAST_INDEX}
                onChange={index => setStepCount(index - startIndex)}
            />
        </Sheet>
    );
}

interface SlotsFieldProps {
    value: string[];
    error?: string;
    onChange(slots: string[]): void;
}

export function SlotsField({value, error, onChange}: SlotsFieldProps): ReactElement {
    const sheet = useDisclosure();
    return (
        <Field label="Time slots" hint="Each subscriber picks one day and one slot." error={error}>
            <Row wrap style={styles.chips}>
                {value.map(slot => (
                    <Chip
                        key={slot}
                        role="checkbox"
                        isSelected
                        label={formatSlot(slot)}
                        onPress={() => onChange(value.filter(other => other !== slot))}
                    />
                ))}
                {value.length < MAX_SLOT_COUNT && <Chip icon="plus" label="Add a slot" onPress={sheet.open} />}
            </Row>
            {sheet.isOpen && (
                <AddSlotSheet onAdd={slot => onChange([...new Set([...value, slot])].sort())} onClose={sheet.close} />
            )}
        </Field>
    );
}

const styles = StyleSheet.create({chips: {columnGap: 8}, time: {minWidth: 100}});
