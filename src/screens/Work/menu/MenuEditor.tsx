import type {ReactElement, ReactNode} from 'react';
import {MultiSelectChips, toOptions} from '../../../components/Chip';
import {CoverField} from '../../../components/form/CoverField';
import {Field} from '../../../components/form/Field';
import {TextField} from '../../../components/form/TextField';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Sheet} from '../../../components/Sheet';
import {CardsSkeleton} from '../../../components/Skeleton';
import {Column} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {DINING_STYLE_LABELS, MAX_BASE_SERVINGS, MAX_MENU_TITLE_LENGTH} from '../../../entities/menu';
import type {MenuDraft, MenuDraftErrors} from '../../../entities/menuDraft';
import {parseCents} from '../../../entities/money';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {StoredDraft} from '../../../hooks/useStoredDraft';
import {useTopBarAction} from '../../../hooks/useTopBar';
import {FoodCostSummary} from '../../Pantry/FoodCostSummary';
import {CoursesField} from './CoursesField';
import {MenuPreview} from './MenuPreview';
import {UnsavedDraftGuard} from './UnsavedDraftGuard';

interface MenuEditorProps {
    draft: StoredDraft<MenuDraft>;
    errors: MenuDraftErrors;
    /** False for a dinner's own menu, whose cover and price belong to the dinner. */
    hasCoverAndPrice: boolean;
    onUploadingChange?(isUploading: boolean): void;
    /** Shown above the form, unless restored edits are announced there. */
    notice?: ReactNode;
    footer: ReactNode;
}

/** The screen that edits a library menu or a dinner's own menu. */
export function MenuEditor({
    draft,
    errors,
    hasCoverAndPrice,
    onUploadingChange,
    notice,
    footer,
}: MenuEditorProps): ReactElement {
    const previewSheet = useDisclosure();
    useTopBarAction({label: 'Preview', onPress: previewSheet.open});
    const menu = draft.value;
    const pricePerSeatCents = parseCents(menu.priceText) ?? 0;
    const setFields = (changes: Partial<MenuDraft>): void => draft.change(current => ({...current, ...changes}));

    if (!draft.isLoaded) {
        return (
            <Screen>
                <CardsSkeleton />
            </Screen>
        );
    }
    return (
        <Screen footer={footer} offlineDetail="your changes stay on this phone">
            {draft.isRestored ? (
                <Notice
                    icon="history"
                    message="We kept your unsaved changes from last time."
                    action={{label: 'Discard them', onPress: draft.revert}}
                />
            ) : (
                notice
            )}
            {hasCoverAndPrice && (
                <CoverField
                    value={menu.cover}
                    onChange={cover => setFields({cover})}
                    onUploadingChange={onUploadingChange}
                />
            )}
            <Column gap={16}>
                <TextField
                    label="Menu title"
                    placeholder="Sunday Supper"
                    autoCapitalize="words"
                    maxLength={MAX_MENU_TITLE_LENGTH}
                    value={menu.title}
                    error={errors.title}
                    onChangeText={title => setFields({title})}
                />
                {hasCoverAndPrice && (
                    <TextField
                        label="Price per seat"
                        prefix="$"
                        keyboardType="decimal-pad"
                        maxLength={12}
                        value={menu.priceText}
                        error={errors.priceText}
                        onChangeText={priceText => setFields({priceText})}
                    />
                )}
                <Field label="Dining styles" error={errors.diningStyles}>
                    <MultiSelectChips
                        options={toOptions(DINING_STYLE_LABELS)}
                        value={menu.diningStyles}
                        onChange={diningStyles => setFields({diningStyles})}
                    />
                </Field>
            </Column>
            <CoursesField draft={draft} error={errors.courses} />
            <Stepper
                label="Base servings"
                description="How many people your ingredient amounts feed"
                value={menu.baseServings}
                min={1}
                max={MAX_BASE_SERVINGS}
                onChange={baseServings => setFields({baseServings})}
            />
            <FoodCostSummary menu={menu} lines={menu.lines} pricePerSeatCents={pricePerSeatCents} />
            <Sheet title="What guests see" isOpen={previewSheet.isOpen} onClose={previewSheet.close}>
                <MenuPreview menu={menu} cover={menu.cover} pricePerSeatCents={pricePerSeatCents} />
            </Sheet>
            <UnsavedDraftGuard draft={draft} />
        </Screen>
    );
}
