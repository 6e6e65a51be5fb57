import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Cover} from '../../entities/cover';
import {useAction} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useImagePicker} from '../../hooks/useImagePicker';
import type {ImageSource, PickedImage} from '../../platform/ImagePickerService';
import {uploadImage} from '../../services/images';
import {RADIUS} from '../../styles/tokens';
import {Button} from '../Button';
import {CoverImage} from '../CoverImage';
import {Notice} from '../Notice';
import {ActionSheet} from '../OptionSheet';
import {Column, Row} from '../Stack';
import {IllustrationSheet} from './IllustrationSheet';

interface CoverFieldProps {
    value: Cover;
    onChange(cover: Cover): void;
    /** Lets the form disable its save button until the photo has an id. */
    onUploadingChange?(isUploading: boolean): void;
}

/** A cover picture, replaced by uploading a photo or by picking an illustration. */
export function CoverField({value, onChange, onUploadingChange}: CoverFieldProps): ReactElement {
    const sourceSheet = useDisclosure();
    const illustrationSheet = useDisclosure();
    const {pickImage, failure} = useImagePicker();
    const upload = useAction((client, image: PickedImage) => uploadImage(client, 'cover', image));

    async function uploadPhoto(source: ImageSource): Promise<void> {
        const image = await pickImage(source);
        if (!image) {
            return;
        }
        onUploadingChange?.(true);
        const uploaded = await upload.run(image);
        onUploadingChange?.(false);
        if (uploaded) {
            onChange({...value, imageId: uploaded.value});
        }
    }

    return (
        <Column gap={8}>
            <CoverImage cover={value} style={styles.cover} />
            <Row gap={8} wrap>
                <Button
                    isCompact
                    variant="secondary"
                    icon="camera-outline"
                    label={value.imageId ? 'Change photo' : 'Add photo'}
                    isLoading={upload.isPending}
                    onPress={sourceSheet.open}
                    style={styles.button}
                />
                <Button
                    isCompact
                    variant="secondary"
                    icon="palette-outline"
                    label="Illustration"
                    isDisabled={upload.isPending}
                    onPress={illustrationSheet.open}
                    style={styles.button}
                />
            </Row>
            <Notice tone="warning" icon="camera-off-outline" message={failure?.message} action={failure?.action} />
            <Notice tone="error" message={upload.errorMessage} />
            <ActionSheet
                title="Cover photo"
                isOpen={sourceSheet.isOpen}
                onClose={sourceSheet.close}
                actions={[
                    {label: 'Take a photo', icon: 'camera-outline', onPress: () => uploadPhoto('camera')},
                    {label: 'Choose from library', icon: 'image-outline', onPress: () => uploadPhoto('library')},
                ]}
            />
            <IllustrationSheet
                isOpen={illustrationSheet.isOpen}
                onClose={illustrationSheet.close}
                value={value}
                onChange={onChange}
            />
        </Column>
    );
}

const styles = StyleSheet.create({cover: {aspectRatio: 1.9, borderRadius: RADIUS.card}, button: {flexGrow: 1}});
