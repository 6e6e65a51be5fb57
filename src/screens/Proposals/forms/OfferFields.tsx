import {useState, type ReactElement} from 'react';
import {Card} from '../../../components/Card';
import {CertificationsNotice} from '../../../components/CertificationsNotice';
import {CoverThumbnail} from '../../../components/CoverImage';
import {ListRow} from '../../../components/ListRow';
import {MenuPickerSheet} from '../../../components/MenuPickerSheet';
import {Section} from '../../../components/Section';
import {RadioCard} from '../../../components/SelectionRows';
import {Column} from '../../../components/Stack';
import {getValidCertificationTypes} from '../../../entities/certification';
import {commonErrors} from '../../../entities/errors/common';
import type {Menu} from '../../../entities/menu';
import {getRequiredCertificationCount, type Visibility} from '../../../entities/proposal';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNow} from '../../../hooks/useNow';
import {useUser} from '../../../hooks/useSession';

type MenuChoice = Pick<Menu, 'id' | 'title' | 'cover'>;

interface OfferOptions {
    visibility: Visibility;
    menu: MenuChoice | null;
}

export interface OfferChoices extends OfferOptions {
    canBePublic: boolean;
    isDirty: boolean;
    /** Says which certifications the chef lacks for this offer, or is null. */
    disabledReason: string | null;
    update(changes: Partial<OfferOptions>): void;
}

export function useOfferChoices(initialOptions: OfferOptions, canBePublic: boolean): OfferChoices {
    const [changes, setChanges] = useState<Partial<OfferOptions>>({});
    const validCount = getValidCertificationTypes(useUser().certifications, useNow()).length;
    const options = {...initialOptions, ...changes};
    const visibility = canBePublic ? options.visibility : 'private';
    const requiredCount = getRequiredCertificationCount(visibility);
    return {
        menu: options.menu,
        visibility,
        canBePublic,
        isDirty: Object.keys(changes).length > 0,
        disabledReason: validCount < requiredCount ? commonErrors['certifications-required']({requiredCount}) : null,
        update: update => setChanges(current => ({...current, ...update})),
    };
}

function MenuField({choices, isLocked}: {choices: OfferChoices; isLocked: boolean}): ReactElement {
    const picker = useDisclosure();
    const {menu} = choices;
    const onPress = isLocked ? undefined : picker.open;
    return (
        <Section variant="title" title="Menu">
            <Card>
                {menu ? (
                    <ListRow
                        isCompact
                        leading={<CoverThumbnail cover={menu.cover} size={48} />}
                        title={menu.title}
                        subtitle={isLocked ? 'Locked 72 hours before the dinner' : 'Tap to swap'}
                        onPress={onPress}
                    />
                ) : (
                    <ListRow
                        isCompact
                        icon="plus"
                        title="Attach a menu"
                        subtitle="Or send now and attach it later"
                        onPress={onPress}
                    />
                )}
            </Card>
            <MenuPickerSheet
                isOpen={picker.isOpen}
                onClose={picker.close}
                includesDrafts={choices.visibility === 'private'}
                selectedMenuId={menu?.id}
                onSelect={selected => choices.update({menu: selected})}
            />
        </Section>
    );
}

/** The menu and the visibility of a proposal that has not been accepted. */
export function OfferFields({
    choices,
    isMenuLocked = false,
}: {
    choices: OfferChoices;
    isMenuLocked?: boolean;
}): ReactElement {
    const {visibility, canBePublic} = choices;
    return (
        <>
            <MenuField choices={choices} isLocked={isMenuLocked} />
            <Section variant="title" title="Who can come">
                <Column gap={10} role="radiogroup">
                    <RadioCard
                        icon="lock-outline"
                        title="Private"
                        subtitle="Only the host’s own guests."
                        isSelected={visibility === 'private'}
                        onPress={() => choices.update({visibility: 'private'})}
                    />
                    <RadioCard
                        icon="earth"
                        title="Public"
                        subtitle={
                            canBePublic
                                ? 'Seats that the host doesn’t fill sell in Discover.'
                                : 'Only when the guests split the cost.'
                        }
                        isSelected={visibility === 'public'}
                        isDisabled={!canBePublic}
                        onPress={() => choices.update({visibility: 'public'})}
                    />
                </Column>
                <CertificationsNotice requiredCount={getRequiredCertificationCount(visibility)} />
            </Section>
        </>
    );
}
