import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {DateTimeField} from '../../components/form/DateTimeField';
import {Field} from '../../components/form/Field';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {CheckboxRow} from '../../components/SelectionRows';
import {Column, Row} from '../../components/Stack';
import {CERTIFICATION_LABELS, type CertificationSummary, type CertificationType} from '../../entities/certification';
import {getClubDate} from '../../entities/time';
import {useAction} from '../../hooks/useAction';
import {useCertificationSummaries} from '../../hooks/useCertificationSummaries';
import {useImagePicker} from '../../hooks/useImagePicker';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import type {ImageSource, PickedImage} from '../../platform/ImagePickerService';
import {submitCertificate} from '../../services/membership';
import {DocumentFrame} from '../Onboarding/DocumentFrame';
import {CERTIFICATE_DESCRIPTIONS} from './CertificateList';

const formSchema = z.object({
    image: z.custom<PickedImage | null>().refine(image => image !== null, 'Add a photo of your certificate.'),
    /** Null if the certificate does not expire. */
    expiresOn: z.string().min(1, 'Choose the date on your certificate.').nullable(),
});

function CurrentStatusNotice({summary: {submission, validity}}: {summary: CertificationSummary}): ReactElement | null {
    if (submission?.status === 'rejected') {
        return <Notice tone="error" title="Your last upload wasn’t approved" message={submission.rejectionReason} />;
    }
    if (submission) {
        return <Notice tone="warning" message="We’re reviewing your upload. Sending another one replaces it." />;
    }
    if (validity === 'valid' || validity === 'expiring') {
        return <Notice tone="positive" message="Your current certificate stays in force while we review a renewal." />;
    }
    return null;
}

export function UploadCertificateScreen({type}: {type: CertificationType}): ReactElement {
    const navigation = useNavigation();
    const today = getClubDate(useNow());
    const summary = useCertificationSummaries().data?.find(candidate => candidate.type === type);
    const {pickImage, failure} = useImagePicker();
    const send = useAction(submitCertificate);
    const {control, handleSubmit, formState} = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: {image: null, expiresOn: ''},
    });
    const {field: image, fieldState: imageStatus} = useController({control, name: 'image'});
    const {field: expiresOn, fieldState: expiryStatus} = useController({control, name: 'expiresOn'});

    async function choosePhoto(source: ImageSource): Promise<void> {
        image.onChange((await pickImage(source)) ?? image.value);
    }

    const submit = handleSubmit(async values => {
        if (await send.run({...values, type})) {
            navigation.showToast('Sent for review.', 'positive');
            navigation.close();
        }
    });
    return (
        <Screen footer={<SubmitButton label="Send for review" action={send} onPress={submit} />}>
            <Section title={CERTIFICATION_LABELS[type]} description={CERTIFICATE_DESCRIPTIONS[type]}>
                {summary && <CurrentStatusNotice summary={summary} />}
                <Field label="Photo" isLabelHidden error={imageStatus.error?.message}>
                    <DocumentFrame kind="certificate" image={image.value} />
                </Field>
                <Notice tone="warning" icon="camera-off-outline" message={failure?.message} action={failure?.action} />
                <Row gap={8} wrap>
                    <Button
                        label={image.value ? 'Retake' : 'Take a photo'}
                        icon="camera-outline"
                        variant="secondary"
                        isCompact
                        style={styles.photoButton}
                        onPress={() => choosePhoto('camera')}
                    />
                    <Button
                        label="Choose a photo"
                        icon="image-outline"
                        variant="secondary"
                        isCompact
                        style={styles.photoButton}
                        onPress={() => choosePhoto('library')}
                    />
                </Row>
            </Section>
            <Column gap={4}>
                {expiresOn.value !== null && (
                    <DateTimeField
                        mode="date"
                        label="Expiration date"
                        minimumDate={today}
                        value={expiresOn.value}
                        error={expiryStatus.error?.message}
                        onChange={expiresOn.onChange}
                    />
                )}
                <CheckboxRow
                    title="It doesn’t expire"
                    value={expiresOn.value === null}
                    onChange={isPermanent => expiresOn.onChange(isPermanent ? null : '')}
                />
            </Column>
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}

const styles = StyleSheet.create({photoButton: {flexGrow: 1}});
