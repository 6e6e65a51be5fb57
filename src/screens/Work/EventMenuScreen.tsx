import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {ALLERGEN_LABELS} from '../../entities/allergies';
import type {DinnerEvent} from '../../entities/event';
import {findAddedAllergens} from '../../entities/menu';
import {createBlankMenuDraft, menuDraftSchema} from '../../entities/menuDraft';
import type {RecipeLines} from '../../entities/recipe';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useStoredDraft} from '../../hooks/useStoredDraft';
import {formatDollarText} from '../../utils/formatMoney';
import {formatList} from '../../utils/formatText';
import {MenuEditor} from './menu/MenuEditor';
import {RecipeLoader} from './menu/RecipeLoader';
import {useMenuValidation} from './menu/useMenuValidation';
import {OwnDinnerScreen} from './OwnDinnerScreen';
import {SubmitButtonPair} from './SubmitButtonPair';

function EventMenuEditor({event, lines}: {event: DinnerEvent; lines: RecipeLines}): ReactElement {
    const navigation = useNavigation();
    // The key holds `menuId`, so that edits to a menu that was since swapped out are not restored.
    const draft = useStoredDraft(`eventMenuDraft/${event.id}/${event.menuId}`, menuDraftSchema, {
        ...createBlankMenuDraft(event.id),
        title: event.title,
        ...event.menu,
        cover: event.cover,
        priceText: formatDollarText(event.pricePerSeatCents),
        lines,
    });
    const {errors, firstError, validate} = useMenuValidation(draft.value);
    const save = useCallable('saveEventMenu');
    const hasGuests = event.seatsSold > 0;
    const addedLabels = findAddedAllergens(event.menu, draft.value).map(allergen =>
        ALLERGEN_LABELS[allergen].toLowerCase(),
    );

    async function submitMenu(): Promise<void> {
        const content = validate('complete');
        if (content && (await save.run({eventId: event.id, menu: content.menu, lines: content.lines}))) {
            draft.erase();
            navigation.close();
            navigation.showToast('Menu saved.', 'positive');
        }
    }

    const footer = (
        <>
            {hasGuests && addedLabels.length > 0 && (
                <Notice
                    tone="warning"
                    icon="alert-circle"
                    message={`You’re adding ${formatList(addedLabels)}. Guests are told, and can ask for a refund.`}
                />
            )}
            <SubmitButtonPair
                primary={{label: 'Save menu', isLoading: save.isPending, onPress: submitMenu}}
                secondary={null}
                errorMessage={firstError ?? save.errorMessage}
            />
        </>
    );
    const audience = hasGuests ? ' Guests are told when the dishes change.' : '';
    return (
        <MenuEditor
            draft={draft}
            errors={errors}
            hasCoverAndPrice={false}
            notice={<Notice message={`Changes here apply to ${event.title} only.${audience}`} />}
            footer={footer}
        />
    );
}

export function EventMenuScreen({eventId}: {eventId: string}): ReactElement {
    return (
        <OwnDinnerScreen eventId={eventId} requiresEditable>
            {event => (
                <RecipeLoader recipeId={eventId}>
                    {lines => <EventMenuEditor event={event} lines={lines} />}
                </RecipeLoader>
            )}
        </OwnDinnerScreen>
    );
}
