import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, AvatarStack} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {MenuCard} from '../../components/MenuCard';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getValidCertificationTypes} from '../../entities/certification';
import {formatAverageRating, type Chef} from '../../entities/chef';
import type {DinnerEvent} from '../../entities/event';
import {hasEventEnded} from '../../entities/ticket';
import {findTownCenter} from '../../entities/townCenter';
import {isActiveMember} from '../../entities/user';
import {useAttendeePreview} from '../../hooks/useAttendeePreview';
import {usePlatform} from '../../hooks/useClient';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createChefQuery} from '../../services/coreQueries';
import {RADIUS} from '../../styles/tokens';
import {formatArea, formatCount, joinDetails} from '../../utils/formatText';

const AREA_RADIUS_METERS = 3000;

function ChefCredentials({chef}: {chef: Chef}): ReactElement {
    const certificateCount = getValidCertificationTypes(chef.certifications, useNow()).length;
    const rating = formatAverageRating(chef);
    return (
        <Row gap={4}>
            {certificateCount > 0 && <Icon name="check-decagram" size={16} color="primary" />}
            <Column fill>
                <Text variant="secondary">
                    {joinDetails(
                        certificateCount > 0 && formatCount(certificateCount, 'certificate'),
                        rating && `${rating} from ${formatCount(chef.reviewCount, 'review')}`,
                    )}
                </Text>
            </Column>
        </Row>
    );
}

export function ChefSection({event}: {event: DinnerEvent}): ReactElement {
    const navigation = useNavigation();
    const {data: chef} = useQuery(createChefQuery(event.chefId), {isOptional: true});
    return (
        <ListRow
            leading={<Avatar name={event.chefName} photoId={chef?.photoId} />}
            title={`Cooked by ${event.chefName}`}
            subtitle={chef && <ChefCredentials chef={chef} />}
            onPress={() => navigation.open('Chefs/Kitchen', {chefId: event.chefId})}
        />
    );
}

/** A pending member sees initials and the count, but no names. */
export function AttendeesSection({event}: {event: DinnerEvent}): ReactElement {
    const navigation = useNavigation();
    const isMember = isActiveMember(useUser());
    const hasEnded = hasEventEnded(event, useNow());
    const {names, initials} = useAttendeePreview(event);
    const count = hasEnded ? formatCount(event.seatsSold, 'guest') : `${event.seatsSold} going`;
    const content = (
        <Row gap={12} style={styles.attendees}>
            <Column fill gap={2}>
                <Text variant="heading">{hasEnded ? 'Who came' : 'Who’s coming'}</Text>
                <Text variant="secondary">{event.seatsSold > 0 ? joinDetails(count, names) : 'No one yet'}</Text>
            </Column>
            <AvatarStack initials={initials} totalCount={event.seatsSold} />
        </Row>
    );
    return isMember && event.seatsSold > 0 ? (
        <Touchable onPress={() => navigation.open('Discover/Attendees', {eventId: event.id})}>{content}</Touchable>
    ) : (
        content
    );
}

export function MenuSection({event}: {event: DinnerEvent}): ReactElement {
    const {allergens} = useUser().allergies;
    return (
        <Section title="The menu">
            {event.menu ? (
                <>
                    <MenuCard menu={event.menu} allergens={allergens} />
                    <Text variant="secondary">
                        A dish without a tag may still contain allergens. Tell the chef at checkout if anyone in your
                        party has a food allergy.
                    </Text>
                </>
            ) : (
                <Notice icon="chef-hat" message="The chef is still writing the menu. It will appear here." />
            )}
        </Section>
    );
}

/** The map is centred on the town, never on the venue. An unknown town gets no map. */
export function AreaSection({event, hasAddress}: {event: DinnerEvent; hasAddress: boolean}): ReactElement {
    const {AreaMap} = usePlatform();
    const center = findTownCenter(event);
    if (!center) {
        return <Section title="The area" description={`A private home in ${formatArea(event)}.`} />;
    }
    return (
        <Section title="The area">
            <View role="img" aria-label={`Map of ${formatArea(event)}`} style={styles.map}>
                <AreaMap {...center} radiusMeters={AREA_RADIUS_METERS} />
            </View>
            <Text variant="secondary">
                {hasAddress
                    ? `The map shows central ${event.city}. Use Directions above to reach the door.`
                    : `A private home in ${formatArea(event)}. The map shows the town, not the address.`}
            </Text>
        </Section>
    );
}

const styles = StyleSheet.create({
    attendees: {paddingVertical: 16},
    map: {height: 180, overflow: 'hidden', borderRadius: RADIUS.card},
});
