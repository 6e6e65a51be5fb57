import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ChefPickerList} from '../../components/ChefPickerList';
import {DiscardGuard} from '../../components/DiscardGuard';
import {AddressFields} from '../../components/form/AddressFields';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {StepProgress} from '../../components/StepProgress';
import {useClientId} from '../../hooks/useAction';
import {useUser} from '../../hooks/useSession';
import {SCREEN_PADDING} from '../../styles/tokens';
import {BriefFields} from './forms/BriefFields';
import {DinnerFields} from './forms/DinnerFields';
import {GuestCountStepper} from './forms/GuestCountStepper';
import {RequestReviewStep} from './forms/RequestReviewStep';
import {useBookingRequest, type BookingRequest} from './forms/useBookingRequest';

function BriefStep({request, isOptional}: {request: BookingRequest; isOptional: boolean}): ReactElement {
    const {control, handleSubmit} = request.briefForm;
    const footer = (
        <>
            <Button label="Continue" onPress={handleSubmit(brief => request.completeStep({brief}))} />
            {isOptional && (
                <Button
                    isCompact
                    variant="text"
                    label="Leave it to the chef"
                    onPress={() => request.completeStep({brief: null})}
                />
            )}
        </>
    );
    return (
        <Screen footer={footer}>
            <StepProgress
                {...request}
                title="What do you have in mind?"
                description="Your chef builds a menu around it."
            />
            <BriefFields control={control} />
        </Screen>
    );
}

function ChefStep({request}: {request: BookingRequest}): ReactElement {
    return (
        <Screen isScrollable={false}>
            <View style={styles.header}>
                <StepProgress {...request} title="Who’s cooking?" />
            </View>
            <ChefPickerList onSelect={chef => request.completeStep({chefId: chef.id})} />
        </Screen>
    );
}

function DinnerStep({request}: {request: BookingRequest}): ReactElement {
    const {dinnerForm, draft} = request;
    return (
        <Screen footer={<Button label="Continue" onPress={dinnerForm.handleSubmit(request.completeStep)} />}>
            <StepProgress {...request} title="When’s dinner?" />
            <DinnerFields form={dinnerForm} noteLabel="A note for the chef (optional)">
                <GuestCountStepper
                    description="Including you"
                    value={draft.guestCount}
                    onChange={guestCount => request.updateDraft({guestCount})}
                />
            </DinnerFields>
        </Screen>
    );
}

function AddressStep({request}: {request: BookingRequest}): ReactElement {
    const {control, handleSubmit} = request.addressForm;
    const description = useUser().homeAddress
        ? 'We filled in your home address.'
        : 'Anywhere in Massachusetts or Rhode Island.';
    return (
        <Screen footer={<Button label="Continue" onPress={handleSubmit(request.completeStep)} />}>
            <StepProgress {...request} title="Where’s the table?" description={description} />
            <AddressFields control={control} />
            <Notice
                icon="lock-outline"
                message="Your chef sees only the town until you pay the deposit. Guests get the address 72 hours before."
            />
        </Screen>
    );
}

/** Without `chefId` this is the custom flow, which starts with the brief and then asks for a chef. */
export function RequestScreen({chefId, menuId}: {chefId?: string; menuId?: string}): ReactElement {
    const request = useBookingRequest({chefId, menuId});
    const proposalId = useClientId();
    const {step} = request;
    return (
        <>
            {step === 'brief' && <BriefStep request={request} isOptional={chefId !== undefined} />}
            {step === 'chef' && <ChefStep request={request} />}
            {step === 'dinner' && <DinnerStep request={request} />}
            {step === 'address' && <AddressStep request={request} />}
            {step === 'funding' && (
                <RequestReviewStep request={request} proposalId={proposalId} menuId={menuId ?? null} />
            )}
            <DiscardGuard isDirty={request.isDirty} onPreviousStep={request.showPreviousStep} />
        </>
    );
}

const styles = StyleSheet.create({header: {paddingTop: 12, paddingBottom: 8, paddingHorizontal: SCREEN_PADDING}});
