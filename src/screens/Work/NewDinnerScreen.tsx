import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '../../components/Button';
import {CertificationsNotice} from '../../components/CertificationsNotice';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {StepProgress} from '../../components/StepProgress';
import {EMPTY_ADDRESS} from '../../entities/address';
import {deriveCover} from '../../entities/cover';
import type {DinnerDetails} from '../../entities/dinner';
import {DEFAULT_DURATION_MINUTES} from '../../entities/event';
import type {Menu} from '../../entities/menu';
import {useAction} from '../../hooks/useAction';
import {useCanPublish} from '../../hooks/useCanPublish';
import {useClient} from '../../hooks/useClient';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useUser} from '../../hooks/useSession';
import {createDinnerId, saveDinner} from '../../services/dinners';
import {formatDollarText} from '../../utils/formatMoney';
import {ListingFields, ScheduleFields, SeatFields, VenueFields} from './dinner/DinnerFields';
import {createDinnerFormSchema, type DinnerFormValues} from './dinner/dinnerForm';
import {DinnerReview} from './dinner/DinnerReview';
import {MenuChoice} from './dinner/MenuChoice';
import {PublishRefusalSheet} from './PublishRefusalSheet';
import {SubmitButtonPair} from './SubmitButtonPair';

const DEFAULT_CAPACITY = 10;
const DEFAULT_TIME_OF_DAY = '19:00';

const STEPS = [
    {id: 'menu', title: 'What’s for dinner?', fields: ['title', 'description']},
    {id: 'schedule', title: 'When and where', fields: ['start', 'address']},
    {id: 'seats', title: 'Set the table', fields: ['capacity', 'priceText']},
    {id: 'review', title: 'Look it over', fields: []},
] as const;

function getMenuDefaults(menu: Menu): Pick<DinnerFormValues, 'title' | 'cover' | 'priceText'> {
    return {title: menu.title, cover: menu.cover, priceText: formatDollarText(menu.pricePerSeatCents)};
}

export function NewDinnerScreen({menu: initialMenu}: {menu?: Menu}): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const user = useUser();
    const canPublish = useCanPublish();
    const [eventId] = useState(() => createDinnerId(client));
    const [menu, setMenu] = useState(initialMenu ?? null);
    const [stepIndex, setStepIndex] = useState(0);
    const [wasMenuSkipped, setWasMenuSkipped] = useState(false);
    const [isUploading, setIsUploading] = useState(false);
    const [reviewedDetails, setReviewedDetails] = useState<DinnerDetails | null>(null);
    const [isPublishing, setIsPublishing] = useState(false);
    const refusalSheet = useDisclosure();
    const save = useAction(saveDinner);
    const schema = createDinnerFormSchema(useNow());
    const form = useForm({
        resolver: zodResolver(schema),
        mode: 'onChange',
        defaultValues: {
            title: '',
            description: '',
            cover: deriveCover(eventId),
            start: {date: '', timeOfDay: DEFAULT_TIME_OF_DAY},
            durationMinutes: DEFAULT_DURATION_MINUTES,
            address: user.homeAddress ?? EMPTY_ADDRESS,
            capacity: DEFAULT_CAPACITY,
            priceText: '',
            ...(initialMenu && getMenuDefaults(initialMenu)),
        },
    });
    const {isDirty, dirtyFields} = form.formState;
    const step = STEPS[stepIndex] ?? STEPS[0];

    /** The menu's title, cover and price fill the fields that the chef has not changed. */
    function selectMenu(selected: Menu): void {
        const defaults = getMenuDefaults(selected);
        (['title', 'cover', 'priceText'] as const)
            .filter(name => !dirtyFields[name])
            .forEach(name => form.setValue(name, defaults[name]));
        setMenu(selected);
    }

    async function advanceStep(): Promise<void> {
        setWasMenuSkipped(!menu);
        if (!menu || !(await form.trigger(step.fields, {shouldFocus: true}))) {
            return;
        }
        const details = schema.safeParse(form.getValues()).data ?? null;
        setReviewedDetails(details);
        save.clearError();
        // The start can pass while the chef is on the seats step; the schedule step then says so.
        if (step.id === 'seats' && !details) {
            await form.trigger();
            setStepIndex(stepIndex - 1);
        } else {
            setStepIndex(stepIndex + 1);
        }
    }

    async function submitDinner(publishes: boolean): Promise<void> {
        setIsPublishing(publishes);
        if (!menu || !reviewedDetails) {
            return;
        }
        if (await save.run({eventId, menuId: menu.id, details: reviewedDetails}, publishes)) {
            navigation.replace('Work/Roster', {eventId});
            navigation.showToast(publishes ? 'Your dinner is live in Discover.' : 'Draft saved.', 'positive');
        }
    }

    const reviewFooter = (
        <>
            <PublishRefusalSheet sheet={refusalSheet} />
            <SubmitButtonPair
                primary={{
                    label: 'Publish',
                    isLoading: save.isPending && isPublishing,
                    onPress: canPublish ? () => submitDinner(true) : refusalSheet.open,
                }}
                secondary={{
                    label: 'Save draft',
                    isLoading: save.isPending && !isPublishing,
                    onPress: () => submitDinner(false),
                }}
                errorMessage={save.errorMessage}
            />
        </>
    );
    const continueButton = (
        <Button
            label={isUploading ? 'Uploading your photo…' : 'Continue'}
            isDisabled={isUploading}
            onPress={advanceStep}
        />
    );
    return (
        // The key starts each step scrolled to its top.
        <Screen key={step.id} footer={step.id === 'review' ? reviewFooter : continueButton}>
            <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} title={step.title} />
            {step.id === 'menu' && (
                <>
                    <CertificationsNotice requiredCount={4} />
                    <MenuChoice
                        menu={menu}
                        error={wasMenuSkipped && !menu ? 'Choose a menu to continue.' : null}
                        onChange={selectMenu}
                    />
                    {menu && <ListingFields form={form} onUploadingChange={setIsUploading} />}
                </>
            )}
            {step.id === 'schedule' && (
                <>
                    <ScheduleFields form={form} />
                    <Section
                        title="Venue"
                        description="Members see only the city. Ticket holders get the address 72 hours before.">
                        <VenueFields form={form} />
                    </Section>
                </>
            )}
            {step.id === 'seats' && <SeatFields form={form} />}
            {step.id === 'review' && menu && reviewedDetails && <DinnerReview details={reviewedDetails} menu={menu} />}
            <DiscardGuard isDirty={isDirty} onPreviousStep={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null} />
        </Screen>
    );
}
