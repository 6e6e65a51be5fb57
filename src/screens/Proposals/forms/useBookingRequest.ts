import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {EMPTY_ADDRESS, type Address} from '../../../entities/address';
import type {Brief, FundingPlan} from '../../../entities/proposal';
import {
    addressFormSchema,
    briefFormSchema,
    type BriefFormValues,
    type DinnerDetails,
} from '../../../entities/proposalForms';
import {useUser} from '../../../hooks/useSession';
import {useDinnerForm, type DinnerForm} from './DinnerFields';

export type RequestStep = 'brief' | 'chef' | 'dinner' | 'address' | 'funding';

/** What the steps have produced so far. */
export interface RequestDraft extends Partial<DinnerDetails> {
    chefId?: string;
    address?: Address;
    brief: Brief | null;
    guestCount: number;
    fundingPlan: FundingPlan;
}

export interface BookingRequest {
    step: RequestStep;
    stepIndex: number;
    stepCount: number;
    draft: RequestDraft;
    isDirty: boolean;
    briefForm: UseFormReturn<BriefFormValues, unknown, Brief>;
    dinnerForm: DinnerForm;
    addressForm: UseFormReturn<{address: Address}>;
    updateDraft(changes: Partial<RequestDraft>): void;
    completeStep(changes: Partial<RequestDraft>): void;
    /** Null on the first step. */
    showPreviousStep: (() => void) | null;
}

const DEFAULT_GUEST_COUNT = 8;

function getSteps({chefId, menuId}: {chefId?: string; menuId?: string}): RequestStep[] {
    const lastSteps: RequestStep[] = ['dinner', 'address', 'funding'];
    if (!chefId) {
        return ['brief', 'chef', ...lastSteps];
    }
    return menuId ? lastSteps : ['brief', ...lastSteps];
}

/** Holds every step's form, so that going back loses nothing. */
export function useBookingRequest(params: {chefId?: string; menuId?: string}): BookingRequest {
    const {homeAddress, state} = useUser();
    const steps = getSteps(params);
    const [stepIndex, setStepIndex] = useState(0);
    const [draft, setDraft] = useState<RequestDraft>({
        chefId: params.chefId,
        brief: null,
        guestCount: DEFAULT_GUEST_COUNT,
        fundingPlan: 'hostPays',
    });
    const briefForm = useForm({
        resolver: zodResolver(briefFormSchema),
        defaultValues: {occasion: '', cuisine: '', courses: 3, dietary: '', budgetCents: ''},
    });
    const dinnerForm = useDinnerForm();
    const addressForm = useForm({
        resolver: zodResolver(addressFormSchema),
        defaultValues: {address: homeAddress ?? {...EMPTY_ADDRESS, state: state ?? EMPTY_ADDRESS.state}},
    });
    const updateDraft = (changes: Partial<RequestDraft>): void => setDraft(current => ({...current, ...changes}));

    return {
        step: steps[stepIndex] as RequestStep,
        stepIndex,
        stepCount: steps.length,
        draft: dinnerForm.isLate ? {...draft, fundingPlan: 'hostPays'} : draft,
        isDirty: [briefForm, dinnerForm, addressForm].map(form => form.formState.isDirty).includes(true),
        briefForm,
        dinnerForm,
        addressForm,
        updateDraft,
        completeStep(changes) {
            updateDraft(changes);
            setStepIndex(stepIndex + 1);
        },
        showPreviousStep: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null,
    };
}
