import {useState, type ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {CardsSkeleton} from '../../components/Skeleton';
import {toMenuContent, type Menu} from '../../entities/menu';
import {createBlankMenuDraft, menuDraftSchema, type MenuDraft, type MenuRequirement} from '../../entities/menuDraft';
import type {RecipeLines} from '../../entities/recipe';
import {useAction} from '../../hooks/useAction';
import {useCanPublish} from '../../hooks/useCanPublish';
import {useClient} from '../../hooks/useClient';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useStoredDraft} from '../../hooks/useStoredDraft';
import {useTopBarTitle} from '../../hooks/useTopBar';
import type {RouteParams} from '../../navigation/routes';
import {createMenuQuery} from '../../services/coreQueries';
import {createMenuId, saveMenu} from '../../services/menus';
import {formatDollarText} from '../../utils/formatMoney';
import {MenuEditor} from './menu/MenuEditor';
import {RecipeLoader} from './menu/RecipeLoader';
import {useMenuValidation} from './menu/useMenuValidation';
import {PublishRefusalSheet} from './PublishRefusalSheet';
import {SubmitButtonPair, type PairedButton} from './SubmitButtonPair';

type MenuBuilderProps = RouteParams<'Work/MenuBuilder'>;

function toMenuDraft(menu: Menu, lines: RecipeLines): MenuDraft {
    const priceText = menu.pricePerSeatCents > 0 ? formatDollarText(menu.pricePerSeatCents) : '';
    return {...toMenuContent(menu), cover: menu.cover, priceText, lines};
}

function MenuBuilder({
    menu,
    lines,
    onSaved,
    requiresPublishing,
}: MenuBuilderProps & {menu: Menu | null; lines: RecipeLines}): ReactElement {
    const client = useClient();
    const navigation = useNavigation();
    const canPublish = useCanPublish();
    const [menuId] = useState(() => menu?.id ?? createMenuId(client));
    const [isUploading, setIsUploading] = useState(false);
    const [isPublishing, setIsPublishing] = useState(false);
    const refusalSheet = useDisclosure();
    const savedDraft = menu ? toMenuDraft(menu, lines) : createBlankMenuDraft(menuId);
    const draft = useStoredDraft(`menuDraft/${menu?.id ?? 'new'}`, menuDraftSchema, savedDraft);
    const {errors, errorSummary, validate} = useMenuValidation(draft.value);
    const save = useAction(saveMenu);

    async function submitMenu(requirement: MenuRequirement): Promise<void> {
        const publishes = requirement === 'published' && !menu?.published;
        setIsPublishing(publishes);
        const content = validate(requirement);
        const saved = content && (await save.run(menuId, content, publishes));
        if (!saved) {
            return;
        }
        draft.erase();
        // onSaved may open a sheet, which iOS refuses while this screen is closing.
        await navigation.close();
        navigation.showToast(publishes ? 'Menu published.' : 'Menu saved.', 'positive');
        if (saved.value.published || !requiresPublishing) {
            onSaved?.(saved.value);
        }
    }

    const createSaveButton = (label: string, requirement: MenuRequirement): PairedButton => ({
        label,
        isLoading: save.isPending && !isPublishing,
        onPress: () => submitMenu(requirement),
    });
    const publishButton = {
        label: 'Publish',
        isLoading: save.isPending && isPublishing,
        onPress: canPublish ? () => submitMenu('published') : refusalSheet.open,
    };

    function getButtons(): {primary: PairedButton; secondary: PairedButton | null} {
        if (menu?.published) {
            return {primary: createSaveButton('Save changes', 'published'), secondary: null};
        }
        if (onSaved && !requiresPublishing) {
            return {primary: createSaveButton('Save and use this menu', 'complete'), secondary: null};
        }
        return {primary: publishButton, secondary: createSaveButton('Save draft', 'draft')};
    }

    const footer = (
        <>
            <PublishRefusalSheet sheet={refusalSheet} />
            <SubmitButtonPair
                {...getButtons()}
                errorMessage={errorSummary ?? save.errorMessage}
                disabledReason={isUploading && 'Uploading your photo…'}
            />
        </>
    );
    return (
        <MenuEditor
            draft={draft}
            errors={errors}
            hasCoverAndPrice
            onUploadingChange={setIsUploading}
            notice={
                menu?.published && (
                    <Notice message="Dinners you’ve already scheduled keep their own copy of this menu." />
                )
            }
            footer={footer}
        />
    );
}

export function MenuBuilderScreen(props: MenuBuilderProps): ReactElement {
    const {menuId} = props;
    const query = useQuery(menuId ? createMenuQuery(menuId) : null);
    useTopBarTitle(menuId ? 'Edit menu' : undefined);
    if (!menuId) {
        return <MenuBuilder {...props} menu={null} lines={{}} />;
    }
    return (
        <QueryScreen query={query} skeleton={<CardsSkeleton />}>
            {menu => (
                <RecipeLoader recipeId={menuId}>
                    {lines => <MenuBuilder {...props} menu={menu} lines={lines} />}
                </RecipeLoader>
            )}
        </QueryScreen>
    );
}
