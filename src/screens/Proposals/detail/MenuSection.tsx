import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {MenuCard} from '../../../components/MenuCard';
import {MenuPickerSheet} from '../../../components/MenuPickerSheet';
import {Section} from '../../../components/Section';
import {Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {getEventCutoff} from '../../../entities/event';
import {DINING_STYLE_LABELS} from '../../../entities/menu';
import {canReplaceMenu, isProposalClosed} from '../../../entities/proposal';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useNavigation} from '../../../hooks/useNavigation';
import {useIsOnline, useUser} from '../../../hooks/useSession';
import {replaceBookingMenu} from '../../../services/proposals';
import {formatDeadline} from '../../../utils/formatDate';
import {getFirstName, joinDetails} from '../../../utils/formatText';
import type {BookingView} from './bookingView';

function ChefMenuActions({proposal, now}: BookingView): ReactElement {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const picker = useDisclosure();
    const replacement = useAction(replaceBookingMenu, {showsErrorToast: true});
    const {eventId, menu} = proposal;
    const canReplace = canReplaceMenu(proposal, now);
    const lockTime = formatDeadline(getEventCutoff(proposal.startsAt));
    return (
        <>
            <Row gap={8} wrap>
                {canReplace && (
                    <Button
                        isCompact
                        variant="secondary"
                        icon={menu ? 'swap-horizontal' : 'plus'}
                        label={menu ? 'Swap menu' : 'Attach a menu'}
                        isLoading={replacement.isPending}
                        isDisabled={!isOnline}
                        onPress={picker.open}
                    />
                )}
                {eventId && menu && (
                    <Button
                        isCompact
                        variant="secondary"
                        icon="pencil-outline"
                        label="Edit dishes"
                        onPress={() => navigation.open('Work/EventMenu', {eventId})}
                    />
                )}
            </Row>
            {menu && (
                <Text variant="secondary">
                    {canReplace ? `You can swap the menu until ${lockTime}.` : `Swapping closed on ${lockTime}.`}
                </Text>
            )}
            <MenuPickerSheet
                isOpen={picker.isOpen}
                onClose={picker.close}
                includesDrafts={proposal.visibility === 'private'}
                selectedMenuId={proposal.menuId}
                onSelect={({id}) => replacement.run(proposal, id)}
            />
        </>
    );
}

export function MenuSection(view: BookingView): ReactElement | null {
    const {proposal, party, now} = view;
    const {menu, status} = proposal;
    const {allergens} = useUser().allergies;
    if (!menu && isProposalClosed(proposal)) {
        return null;
    }
    const isEditable = party === 'chef' && (status === 'sent' || status === 'accepted') && now < proposal.startsAt;
    const placeholder =
        party === 'host'
            ? `We’ll tell you when ${getFirstName(proposal.chefName)} adds it.`
            : 'You can attach one at any time before the dinner.';
    return (
        <Section
            title="The menu"
            description={
                menu
                    ? joinDetails(menu.title, ...menu.diningStyles.map(style => DINING_STYLE_LABELS[style]))
                    : undefined
            }>
            {menu ? (
                <MenuCard menu={menu} allergens={party === 'host' ? allergens : []} />
            ) : (
                <Card>
                    <ListRow isCompact icon="silverware-fork-knife" title="Menu to come" subtitle={placeholder} />
                </Card>
            )}
            {isEditable && <ChefMenuActions {...view} />}
        </Section>
    );
}
