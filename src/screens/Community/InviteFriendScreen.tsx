import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {CoverImage} from '../../components/CoverImage';
import {DiscardGuard} from '../../components/DiscardGuard';
import {FriendFields} from '../../components/form/FriendFields';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Cover} from '../../entities/cover';
import {
    DAILY_FRIEND_INVITATION_LIMIT,
    friendSchema,
    getRemainingInvitationCount,
    type Friend,
    type FriendInvitation,
} from '../../entities/friendInvitation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFriendInvitation} from '../../hooks/useFriendInvitation';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery, type QueryResult} from '../../hooks/useQuery';
import {createFriendInvitationsQuery} from '../../services/communityQueries';
import {RADIUS} from '../../styles/tokens';
import {formatMonthDay} from '../../utils/formatDate';
import {getFirstName} from '../../utils/formatText';

const BANNER: Cover = {imageId: null, dish: 'tart', cloth: 'terracotta'};
const EMPTY_FRIEND: Friend = {name: '', email: ''};

function SentInvitations({
    query,
    remainingCount,
}: {
    query: QueryResult<FriendInvitation[]>;
    remainingCount: number;
}): ReactElement | null {
    if (!query.data?.length) {
        return null;
    }
    return (
        <Section
            title="Sent"
            description={`${remainingCount} of ${DAILY_FRIEND_INVITATION_LIMIT} invitations left today`}>
            <DividedList>
                {query.data.map(({id, name, email, createdAt}) => (
                    <ListRow
                        key={id}
                        title={name}
                        subtitle={email}
                        leading={<Avatar name={name} />}
                        trailing={<Text variant="secondary">{formatMonthDay(createdAt)}</Text>}
                    />
                ))}
            </DividedList>
            {query.hasMore && <Button variant="secondary" label="Show earlier invitations" onPress={query.loadMore} />}
        </Section>
    );
}

export function InviteFriendScreen(): ReactElement {
    const navigation = useNavigation();
    const contactPicker = useDisclosure();
    const query = useQuery(createFriendInvitationsQuery());
    const remainingCount = getRemainingInvitationCount(query.data ?? [], useNow());
    const inviteFriend = useFriendInvitation();
    const {control, handleSubmit, reset, formState} = useForm({
        resolver: zodResolver(friendSchema),
        defaultValues: EMPTY_FRIEND,
    });

    function fillForm([contact]: Friend[]): void {
        inviteFriend.clearError();
        reset(contact, {keepDefaultValues: true});
    }

    async function sendInvitation(friend: Friend): Promise<void> {
        if (await inviteFriend.run(friend)) {
            Keyboard.dismiss();
            reset(EMPTY_FRIEND);
            navigation.showToast(`Invitation sent to ${getFirstName(friend.name)}.`, 'positive');
        }
    }

    const footer = (
        <SubmitButton
            label="Send invitation"
            action={inviteFriend}
            disabledReason={
                remainingCount === 0 && `That’s all ${DAILY_FRIEND_INVITATION_LIMIT} for today. Invite more tomorrow.`
            }
            onPress={handleSubmit(sendInvitation)}
        />
    );
    return (
        <Screen footer={footer}>
            <Column gap={6}>
                <CoverImage cover={BANNER} style={styles.banner} />
                <Text variant="heading" role="heading">
                    Pull up another chair.
                </Text>
                <Text color="onSurfaceVariant">We’ll email your friend once, with a link to apply.</Text>
            </Column>
            <Column gap={16}>
                <Button
                    variant="secondary"
                    icon="contacts-outline"
                    label="Choose from contacts"
                    onPress={contactPicker.open}
                />
                <FriendFields control={control} />
            </Column>
            <SentInvitations query={query} remainingCount={remainingCount} />
            <ContactPickerSheet
                isOpen={contactPicker.isOpen}
                isMultiple={false}
                onClose={contactPicker.close}
                onPick={fillForm}
            />
            <DiscardGuard isDirty={formState.isDirty} />
        </Screen>
    );
}

const styles = StyleSheet.create({banner: {aspectRatio: 1.9, marginBottom: 10, borderRadius: RADIUS.card}});
