import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Notice} from '../../components/Notice';
import type {DinnerEvent} from '../../entities/event';
import {createBlankMenuDraft, menuDraftSchema} from '../../entities/menuDraft';
import type {RecipeLines} from '../../entities/recipe';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useStoredDraft} from '../../hooks/useStoredDraft';
import {formatDollarText} from '../../utils/formatMoney';
import {AddedAllergensNotice} from './AddedAllergensNotice';
import {MenuEditor} from './menu/MenuEditor';
import {RecipeLoader} from './menu/RecipeLoader';
import {useMenuValidation} from './menu/useMenuValidation';
import {OwnDinnerScreen} from './OwnDinnerScreen';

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
    const {errors, errorSummary, validate} = useMenuValidation(draft.value);
    const save = useCallable('saveEventMenu');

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
            <AddedAllergensNotice event={event} menu={draft.value} />
            <SubmitButton
                label="Save menu"
                action={{...save, errorMessage: errorSummary ?? save.errorMessage}}
                onPress={submitMenu}
            />
        </>
    );
    const audience = event.seatsSold > 0 ? ' Guests are told when the dishes change.' : '';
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
