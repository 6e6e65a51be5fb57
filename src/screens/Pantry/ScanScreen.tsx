import {useEffect, useState, type ReactElement} from 'react';
import {StateIllustration} from '../../components/artwork/StateIllustration';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {hasErrorCode} from '../../entities/errors';
import {useAction} from '../../hooks/useAction';
import {useChefPlan} from '../../hooks/useChefPlan';
import {useClient} from '../../hooks/useClient';
import {useImagePicker} from '../../hooks/useImagePicker';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useIsOnline} from '../../hooks/useSession';
import type {ImageSource, PickedImage} from '../../platform/ImagePickerService';
import {callFunction} from '../../services/callFunction';
import {createId} from '../../services/client';
import {describeRemainingScans} from './describeChefPlan';
import {ScanProgress} from './ScanProgress';

/** Small print on a long receipt needs more pixels than other uploads. */
const RECEIPT_MAX_EDGE = 3000;

const PHOTO_TIPS: ListRowProps[] = [
    {icon: 'receipt-text-outline', title: 'Lay it flat', subtitle: 'Smooth out folds on a dark surface.'},
    {icon: 'white-balance-sunny', title: 'Find even light', subtitle: 'Avoid shadows, glare and the flash.'},
    {icon: 'crop-free', title: 'Fill the frame', subtitle: 'From the first item down to the subtotal.'},
];

/** A retry sends the same `scanId`, so a photo whose answer was lost uses only one scan. */
interface ScanAttempt {
    scanId: string;
    image: PickedImage;
}

export function ScanScreen(): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const now = useNow();
    const isOnline = useIsOnline();
    const {data: plan} = useChefPlan();
    const {pickImage, failure} = useImagePicker(RECEIPT_MAX_EDGE);
    const [attempt, setAttempt] = useState<ScanAttempt | null>(null);

    const scanAction = useAction((_, {scanId, image}: ScanAttempt) =>
        callFunction(client, 'scanReceipt', {scanId, base64: image.base64}),
    );
    const {error} = scanAction;
    const isUnreadable = error?.code === 'receipt-unreadable' || error?.code === 'image-invalid';

    // These run as effects so that a scan that finishes after the chef has left opens nothing.
    const [finishedScanId, setFinishedScanId] = useState<string | null>(null);
    useEffect(() => {
        if (finishedScanId) {
            navigation.replace('Pantry/ReceiptReview', {scanId: finishedScanId});
        }
    }, [finishedScanId, navigation]);
    useEffect(() => {
        if (hasErrorCode(error, 'scan-limit-reached')) {
            navigation.open('Pantry/ChefPlan', {reason: 'scanLimit'});
        }
    }, [error, navigation]);

    async function submitAttempt(nextAttempt: ScanAttempt): Promise<void> {
        setAttempt(nextAttempt);
        const result = await scanAction.run(nextAttempt);
        setFinishedScanId(result?.value.id ?? null);
    }

    async function scanPhoto(source: ImageSource): Promise<void> {
        const image = await pickImage(source);
        if (image) {
            await submitAttempt({scanId: createId(client), image});
        }
    }

    if (attempt && (scanAction.isPending || finishedScanId)) {
        return (
            <Screen>
                <ScanProgress imageUri={attempt.image.uri} />
            </Screen>
        );
    }

    const isCameraBlocked = failure?.source === 'camera';
    const enterManually = (): void => navigation.replace('Pantry/ReceiptReview', {scanId: null});
    const footer = (
        <>
            {isCameraBlocked ? (
                <Button icon="pencil-outline" label="Enter prices by hand" onPress={enterManually} />
            ) : (
                <SubmitButton
                    icon="camera-outline"
                    label={isUnreadable ? 'Retake the photo' : 'Take a photo'}
                    onPress={() => scanPhoto('camera')}
                />
            )}
            <Button
                variant="text"
                isCompact
                label="Choose a photo"
                isDisabled={!isOnline}
                onPress={() => scanPhoto('library')}
            />
        </>
    );
    return (
        <Screen footer={footer}>
            <Notice tone="warning" icon="camera-off-outline" message={failure?.message} action={failure?.action} />
            {attempt && !isUnreadable && (
                <Notice
                    tone="error"
                    message={scanAction.errorMessage}
                    action={{label: 'Try this photo again', onPress: () => submitAttempt(attempt)}}
                />
            )}
            <Column align="center" gap={8}>
                <StateIllustration name={isUnreadable ? 'search' : 'receipt'} />
                <Text variant="heading" align="center" role="heading">
                    {isUnreadable ? 'We couldn’t read that one.' : 'Keep your prices current'}
                </Text>
                <Text color="onSurfaceVariant" align="center">
                    {isUnreadable
                        ? 'It didn’t use a scan. These tips usually help.'
                        : 'Photograph a grocery receipt, and we’ll match it to your pantry.'}
                </Text>
                {plan && <Tag label={describeRemainingScans(plan, now)} />}
            </Column>
            <DividedList isCard>
                {PHOTO_TIPS.map(tip => (
                    <ListRow key={tip.title} {...tip} />
                ))}
            </DividedList>
            {isCameraBlocked ? (
                <Button variant="text" label="Try the camera again" onPress={() => scanPhoto('camera')} />
            ) : (
                <Button variant="text" label="Enter prices by hand" onPress={enterManually} />
            )}
        </Screen>
    );
}
