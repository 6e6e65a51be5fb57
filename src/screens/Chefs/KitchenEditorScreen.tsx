import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {SubmitButton} from '../../components/BottomBar';
import {SingleSelectChips, toOptions} from '../../components/Chip';
import {DiscardGuard} from '../../components/DiscardGuard';
import {CoverField} from '../../components/form/CoverField';
import {Field} from '../../components/form/Field';
import {FormTextField} from '../../components/form/TextField';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {STATE_NAMES} from '../../entities/address';
import {kitchenDetailsSchema, type Chef, type KitchenDetails} from '../../entities/chef';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createChefQuery} from '../../services/coreQueries';
import {CuisinesField} from './CuisinesField';

function KitchenForm({chef}: {chef: Chef}): ReactElement {
    const navigation = useNavigation();
    const updateKitchenPage = useCallable('updateKitchenPage');
    const [isUploading, setIsUploading] = useState(false);
    const {control, handleSubmit, formState} = useForm({
        resolver: zodResolver(kitchenDetailsSchema),
        defaultValues: {cover: chef.cover, bio: chef.bio, cuisines: chef.cuisines, town: chef.town, state: chef.state},
    });
    const cover = useController({control, name: 'cover'}).field;
    const cuisines = useController({control, name: 'cuisines'});
    const state = useController({control, name: 'state'}).field;

    async function saveDetails(details: KitchenDetails): Promise<void> {
        if (await updateKitchenPage.run(details)) {
            navigation.close();
            navigation.showToast('Your kitchen page is saved.', 'positive');
        }
    }

    const footer = (
        <SubmitButton
            label="Save kitchen page"
            action={updateKitchenPage}
            disabledReason={isUploading && 'Your photo is still uploading.'}
            onPress={handleSubmit(saveDetails, () => navigation.showToast('Check the fields marked in red.', 'error'))}
        />
    );
    return (
        <Screen footer={footer}>
            <CoverField value={cover.value} onChange={cover.onChange} onUploadingChange={setIsUploading} />
            <FormTextField
                control={control}
                name="bio"
                label="About your cooking"
                placeholder="Where you learned, and what you love to make"
                multiline
            />
            <CuisinesField
                value={cuisines.field.value}
                error={cuisines.fieldState.error?.message}
                onChange={cuisines.field.onChange}
            />
            <FormTextField
                control={control}
                name="town"
                label="City or town"
                hint="Your street address is never shown here."
                autoCapitalize="words"
                textContentType="addressCity"
            />
            <Field label="State">
                <SingleSelectChips options={toOptions(STATE_NAMES)} value={state.value} onChange={state.onChange} />
            </Field>
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}

export function KitchenEditorScreen(): ReactElement {
    const query = useQuery(createChefQuery(useUser().id));
    return (
        <QueryScreen query={query} skeleton={<CardsSkeleton cardCount={1} />}>
            {chef => <KitchenForm chef={chef} />}
        </QueryScreen>
    );
}
