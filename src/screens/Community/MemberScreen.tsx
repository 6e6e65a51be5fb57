import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card, DividedList} from '../../components/Card';
import {ChefRow} from '../../components/ChefRow';
import {GoneState} from '../../components/EmptyState';
import {EventRow} from '../../components/EventRow';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryScreen, QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {RowsSkeleton} from '../../components/Skeleton';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {DinnerEvent} from '../../entities/event';
import type {Profile} from '../../entities/profile';
import {useBlockedIds} from '../../hooks/useBlockedIds';
import {useCallableQuery} from '../../hooks/useCallableQuery';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createChefQuery, createProfileQuery} from '../../services/coreQueries';
import {formatMonth} from '../../utils/formatDate';
import {getFirstName} from '../../utils/formatText';
import {BlockedNotice, MemberActions} from './MemberActions';

function ProfileCard({profile}: {profile: Profile}): ReactElement {
    return (
        <Card style={styles.card}>
            <Column align="center" gap={12}>
                <Avatar name={profile.displayName} photoId={profile.photoId} size={104} />
                <Text variant="display" role="heading" align="center">
                    {profile.displayName}
                </Text>
            </Column>
            <Row wrap gap={6} justify="center">
                {profile.town ? <Tag tone="neutral" icon="map-marker-outline" label={profile.town} /> : null}
                <Tag icon="check-decagram" label={`Member since ${formatMonth(profile.joinedAt)}`} />
            </Row>
            {profile.bio ? <Text align="center">{profile.bio}</Text> : null}
        </Card>
    );
}

function SharedDinners({profile}: {profile: Profile}): ReactElement {
    const navigation = useNavigation();
    const query = useCallableQuery('listSharedDinners', {userId: profile.id});
    const emptyRow = (
        <ListRow
            icon="silverware-fork-knife"
            title="None yet"
            subtitle={`Dinners that you and ${getFirstName(profile.displayName)} share will show up here.`}
        />
    );
    const renderEvent = (event: DinnerEvent): ReactElement => (
        <EventRow key={event.id} event={event} onPress={() => navigation.open('Discover/Event', {eventId: event.id})} />
    );
    return (
        <Section title="Dinners in common">
            <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
                {events => (events.length > 0 ? <DividedList>{events.map(renderEvent)}</DividedList> : emptyRow)}
            </QueryView>
        </Section>
    );
}

function MemberPage({profile}: {profile: Profile}): ReactElement {
    const navigation = useNavigation();
    const isSelf = useUser().id === profile.id;
    const isBlocked = useBlockedIds().has(profile.id);
    const chef = useQuery(createChefQuery(profile.id), {isOptional: true}).data;
    const member = {userId: profile.id, name: profile.displayName};
    return (
        <Screen>
            <ProfileCard profile={isBlocked ? {...profile, bio: ''} : profile} />
            {isSelf && <Notice icon="eye-outline" message="This is how other members see you." />}
            {isBlocked && <BlockedNotice {...member} />}
            {chef?.isListed && !isBlocked && (
                <Section title="Kitchen">
                    <ChefRow chef={chef} onPress={() => navigation.open('Chefs/Kitchen', {chefId: chef.id})} />
                </Section>
            )}
            {!isSelf && !isBlocked && <SharedDinners profile={profile} />}
            {!isSelf && <MemberActions {...member} isBlocked={isBlocked} />}
        </Screen>
    );
}

export function MemberScreen({userId}: {userId: string}): ReactElement {
    const gone = <GoneState title="This member has left the club." message="Their page is no longer available." />;
    return (
        <QueryScreen query={useQuery(createProfileQuery(userId))} gone={gone}>
            {profile => <MemberPage profile={profile} />}
        </QueryScreen>
    );
}

const styles = StyleSheet.create({card: {paddingVertical: 28}});
