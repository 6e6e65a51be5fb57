import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {FormTextField} from '../../../components/form/TextField';
import {Sheet} from '../../../components/Sheet';
import {Row} from '../../../components/Stack';
import {courseSchema} from '../../../entities/menu';

const SUGGESTED_NAMES = ['Snacks', 'To start', 'Second', 'Main', 'Sides', 'Cheese', 'To finish'];

const courseNameSchema = courseSchema.pick({name: true});

interface CourseNameSheetProps {
    /** Empty for a new course. */
    initialName: string;
    onSubmit(name: string): void;
    onClose(): void;
}

/** Open while it is mounted. */
export function CourseNameSheet({initialName, onSubmit, onClose}: CourseNameSheetProps): ReactElement {
    const {control, handleSubmit} = useForm({
        resolver: zodResolver(courseNameSchema),
        defaultValues: {name: initialName},
    });

    function submitName(name: string): void {
        onClose();
        onSubmit(name);
    }
    const submitForm = handleSubmit(({name}) => submitName(name));

    return (
        <Sheet
            title={initialName ? 'Rename course' : 'New course'}
            isOpen
            onClose={onClose}
            footer={<Button label={initialName ? 'Rename' : 'Add course'} onPress={submitForm} />}>
            <FormTextField
                control={control}
                name="name"
                label="Course name"
                maxLength={40}
                returnKeyType="done"
                onSubmitEditing={() => void submitForm()}
            />
            <Row wrap style={styles.suggestions}>
                {SUGGESTED_NAMES.map(name => (
                    <Chip key={name} label={name} onPress={() => submitName(name)} />
                ))}
            </Row>
        </Sheet>
    );
}

const styles = StyleSheet.create({suggestions: {columnGap: 8}});
