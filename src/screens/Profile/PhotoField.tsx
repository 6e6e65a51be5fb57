import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ActionSheet} from '../../components/OptionSheet';
import {Column} from '../../components/Stack';
import type {Action} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useImagePicker} from '../../hooks/useImagePicker';
import type {ImageSource, PickedImage} from '../../platform/ImagePickerService';

const AVATAR_MAX_EDGE = 1000;

interface PhotoFieldProps {
    name: string;
    photoId: string | null;
    /** Stores a photo and returns its id. The form owns it, so that it can wait for the upload. */
    upload: Action<[PickedImage], string>;
    onChange(photoId: string | null): void;
}

export function PhotoField({name, photoId, upload, onChange}: PhotoFieldProps): ReactElement {
    const menu = useDisclosure();
    const {pickImage, failure} = useImagePicker(AVATAR_MAX_EDGE);

    async function choosePhoto(source: ImageSource): Promise<void> {
        const image = await pickImage(source);
        const result = image && (await upload.run(image));
        if (result) {
            onChange(result.value);
        }
    }
    return (
        <Column gap={12}>
            <Column align="center" gap={12}>
                <Avatar name={name} photoId={photoId} size={104} />
                <Button
                    label={photoId ? 'Change photo' : 'Add a photo'}
                    icon="camera-outline"
                    variant="secondary"
                    isCompact
                    isLoading={upload.isPending}
                    onPress={menu.open}
                />
            </Column>
            <Notice tone="warning" icon="camera-off-outline" message={failure?.message} action={failure?.action} />
            <Notice tone="error" message={upload.errorMessage} />
            <ActionSheet
                title="Profile photo"
                isOpen={menu.isOpen}
                onClose={menu.close}
                actions={[
                    {label: 'Take a photo', icon: 'camera-outline', onPress: () => choosePhoto('camera')},
                    {label: 'Choose a photo', icon: 'image-outline', onPress: () => choosePhoto('library')},
                    photoId !== null && {
                        label: 'Remove photo',
                        icon: 'trash-can-outline',
                        isDestructive: true,
                        onPress: () => onChange(null),
                    },
                ]}
            />
        </Column>
    );
}
