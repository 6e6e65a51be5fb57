import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {SingleSelectChips, toOptions} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {REPORT_REASON_LABELS, reportContentSchema, type ReportContent, type ReportSubject} from '../../entities/report';
import {useCallable, useClientId} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';

const REASON_OPTIONS = toOptions(REPORT_REASON_LABELS);

function OpenReportSheet({subject, onClose}: {subject: ReportSubject; onClose(): void}): ReactElement {
    const navigation = useNavigation();
    const reportId = useClientId();
    const submitReport = useCallable('submitReport');
    const {control, handleSubmit} = useForm({resolver: zodResolver(reportContentSchema), defaultValues: {note: ''}});
    const reason = useController({control, name: 'reason'});

    async function sendReport(content: ReportContent): Promise<void> {
        if (await submitReport.run({...content, reportId, subject})) {
            onClose();
            navigation.showToast('Thank you. Our team will look into it.', 'positive');
        }
    }
    return (
        <Sheet
            isOpen
            title={`Report this ${subject.kind}`}
            onClose={onClose}
            footer={<SubmitButton label="Send report" action={submitReport} onPress={handleSubmit(sendReport)} />}>
            <Text color="onSurfaceVariant">
                Only our team sees your report. If anyone is in danger, call 911 first.
            </Text>
            <Field label="What’s wrong?" error={reason.fieldState.error?.message}>
                <SingleSelectChips
                    options={REASON_OPTIONS}
                    value={reason.field.value}
                    onChange={reason.field.onChange}
                />
            </Field>
            <FormTextField control={control} name="note" label="Details (optional)" multiline />
        </Sheet>
    );
}

/** Open while `subject` is set. */
export function ReportSheet({subject, onClose}: {subject: ReportSubject | null; onClose(): void}): ReactElement | null {
    return subject && <OpenReportSheet subject={subject} onClose={onClose} />;
}
