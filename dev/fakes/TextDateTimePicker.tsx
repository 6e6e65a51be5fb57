import {useState, type ReactElement} from 'react';
import {z} from 'zod';
import {Button} from '../../src/components/Button';
import {TextField} from '../../src/components/form/TextField';
import {Sheet} from '../../src/components/Sheet';
import type {DateTimePickerProps} from '../../src/platform/nativeViews';

const FORMATS = {
    date: {label: 'YYYY-MM-DD', schema: z.iso.date()},
    time: {label: 'HH:MM', schema: z.iso.time({precision: -1})},
};

/** Stands in for the device's picker in the preview and in tests. */
export function TextDateTimePicker({mode, title, value, onConfirm, onCancel}: DateTimePickerProps): ReactElement {
    const [text, setText] = useState(value);
    const {label, schema} = FORMATS[mode];
    return (
        <Sheet
            title={title}
            isOpen
            onClose={onCancel}
            footer={
                <Button label="Set" isDisabled={!schema.safeParse(text).success} onPress={() => onConfirm(text)} />
            }>
            <TextField label={label} hint="A phone shows its own picker here." value={text} onChangeText={setText} />
        </Sheet>
    );
}
