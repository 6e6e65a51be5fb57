import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {DiscardGuard} from '../../components/DiscardGuard';
import {FormTextField} from '../../components/form/TextField';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {MAX_BIO_LENGTH, profileChangesSchema, type ProfileChanges} from '../../entities/membership';
import type {Profile} from '../../entities/profile';
import {useAction} from '../../hooks/useAction';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import type {PickedImage} from '../../platform/ImagePickerService';
import {callFunction} from '../../services/callFunction';
import {createProfileQuery} from '../../services/coreQueries';
import {uploadImage} from '../../services/images';
import {formatDisplayName} from '../../utils/formatText';
import {PhotoField} from './PhotoField';
import {useSaveAndClose} from './useSaveAndClose';

function ProfileForm({profile}: {profile: Profile}): ReactElement {
    const user = useUser();
    const upload = useAction((client, image: PickedImage) => uploadImage(client, 'avatar', image));
    const save = useSaveAndClose(
        (client, changes: ProfileChanges) => callFunction(client, 'updateProfile', changes),
        'Profile saved.',
    );
    const {control, handleSubmit, formState} = useForm({
        resolver: zodResolver(profileChangesSchema),
        defaultValues: {name: user.name, photoId: user.photoId, town: profile.town, bio: profile.bio},
    });
    const {field: photoId} = useController({control, name: 'photoId'});
    const [name, bio] = useWatch({control, name: ['name', 'bio']});
    const shownName = name.trim() || user.name;

    return (
        <Screen
            footer={
                <SubmitButton
                    label="Save profile"
                    action={save}
                    disabledReason={upload.isPending && 'Your photo is uploading.'}
                    onPress={handleSubmit(changes => save.run(changes))}
                />
            }>
            <PhotoField name={shownName} photoId={photoId.value} upload={upload} onChange={photoId.onChange} />
            <Column gap={16}>
                <FormTextField
                    control={control}
                    name="name"
                    label="Full name"
                    hint={`Other guests see “${formatDisplayName(shownName)}”`}
                    autoComplete="name"
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <FormTextField
                    control={control}
                    name="town"
                    label="Town"
                    textContentType="addressCity"
                    autoCapitalize="words"
                />
                <FormTextField
                    control={control}
                    name="bio"
                    label="Short bio"
                    placeholder="What do you love to eat, cook or talk about?"
                    hint={`${bio.length} of ${MAX_BIO_LENGTH} characters`}
                    maxLength={MAX_BIO_LENGTH}
                    multiline
                />
            </Column>
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}

export function EditProfileScreen(): ReactElement {
    const query = useQuery(createProfileQuery(useUser().id));
    return <QueryScreen query={query}>{profile => <ProfileForm profile={profile} />}</QueryScreen>;
}
