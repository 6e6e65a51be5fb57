import {useState, type ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import {useAction} from '../../hooks/useAction';
import {useImagePicker} from '../../hooks/useImagePicker';
import {useBackInterceptor} from '../../hooks/useTopBar';
import type {ImageSource, PickedImage} from '../../platform/ImagePickerService';
import {submitIdentityPhoto} from '../../services/membership';
import {BulletList, type Bullet} from './BulletList';
import {DocumentFrame} from './DocumentFrame';
import {IdentityDetailsForm} from './IdentityDetailsForm';
import {StepScreen, type StepPosition} from './StepScreen';

const PRIVACY_BULLET: Bullet = {icon: 'lock-outline', text: 'Only our staff see it. We delete it after the review.'};

const CAPTURE_BULLETS: Bullet[] = [
    {icon: 'crop-free', text: 'Lay it flat, with all four corners in view.'},
    {icon: 'white-balance-sunny', text: 'Use soft light, so there’s no glare.'},
    PRIVACY_BULLET,
];

const PREVIEW_BULLETS: Bullet[] = [
    {icon: 'eye-outline', text: 'Your name, photo and date of birth are sharp.'},
    PRIVACY_BULLET,
];

export function IdentityStep({
    position,
    onSubmitted,
}: {
    position: StepPosition | null;
    onSubmitted?(): void;
}): ReactElement {
    const {pickImage, failure} = useImagePicker();
    const send = useAction(submitIdentityPhoto);
    const [image, setImage] = useState<PickedImage | null>(null);
    const [isTypingDetails, setIsTypingDetails] = useState(false);
    useBackInterceptor(image && (() => setImage(null)));

    async function choosePhoto(source: ImageSource): Promise<void> {
        const picked = await pickImage(source);
        if (picked) {
            send.clearError();
            setImage(picked);
        }
    }

    async function sendPhoto(photo: PickedImage): Promise<void> {
        if (await send.run(photo)) {
            onSubmitted?.();
        }
    }

    if (isTypingDetails) {
        return (
            <IdentityDetailsForm
                position={position}
                onUsePhoto={() => setIsTypingDetails(false)}
                onSubmitted={onSubmitted}
            />
        );
    }
    if (image) {
        return (
            <StepScreen
                position={position}
                title="Can you read it?"
                description="A clear photo gets you in sooner."
                footer={<SubmitButton label="Use this photo" action={send} onPress={() => sendPhoto(image)} />}>
                <Column gap={12}>
                    <DocumentFrame kind="id" image={image} />
                    <Button
                        label="Retake"
                        icon="camera-retake-outline"
                        variant="secondary"
                        isDisabled={send.isPending}
                        onPress={() => setImage(null)}
                    />
                </Column>
                <BulletList bullets={PREVIEW_BULLETS} />
            </StepScreen>
        );
    }

    const libraryButton = {
        label: 'Choose a photo',
        icon: 'image-outline',
        onPress: () => choosePhoto('library'),
    } as const;
    const cameraButton = {label: 'Take a photo', icon: 'camera-outline', onPress: () => choosePhoto('camera')} as const;
    const isCameraBlocked = failure?.source === 'camera';
    return (
        <StepScreen
            position={position}
            title="Verify your ID"
            description="The front of a driver’s license, state ID or passport."
            footer={<Button {...(isCameraBlocked ? libraryButton : cameraButton)} />}>
            {failure ? (
                <Notice tone="warning" icon="camera-off-outline" message={failure.message} action={failure.action} />
            ) : (
                <>
                    <DocumentFrame kind="id" image={null} />
                    <BulletList bullets={CAPTURE_BULLETS} />
                </>
            )}
            <Column gap={8}>
                {failure && (
                    <Button
                        label="Enter the details by hand"
                        icon="keyboard-outline"
                        variant="secondary"
                        onPress={() => setIsTypingDetails(true)}
                    />
                )}
                <Button {...(isCameraBlocked ? cameraButton : libraryButton)} variant="secondary" />
            </Column>
            {failure && <BulletList bullets={CAPTURE_BULLETS} />}
        </StepScreen>
    );
}
