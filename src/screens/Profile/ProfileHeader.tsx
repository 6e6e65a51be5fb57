import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Tag, type TagProps} from '../../components/Tag';
import {Text} from '../../components/Text';
import {getAccessLevel, type User} from '../../entities/user';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createProfileQuery} from '../../services/coreQueries';
import {formatMonth} from '../../utils/formatDate';
import {joinDetails} from '../../utils/formatText';

function getMembershipTag(user: User): TagProps {
    switch (getAccessLevel(user)) {
        case 'chef':
            return {label: 'Chef', icon: 'chef-hat'};
        case 'member':
            return {label: 'Verified member', icon: 'check-decagram'};
        default:
            return {label: 'Pending', icon: 'clock-outline', tone: 'warning'};
    }
}

/** Opens the profile editor. */
export function ProfileHeader({user}: {user: User}): ReactElement {
    const navigation = useNavigation();
    const {data: profile} = useQuery(createProfileQuery(user.id), {isOptional: true});
    return (
        <Card onPress={() => navigation.open('Profile/Edit')}>
            <Row gap={14}>
                <Avatar name={user.name} photoId={user.photoId} size={68} />
                <Column fill gap={4} align="flex-start">
                    <Text variant="heading">{user.name}</Text>
                    <Text variant="secondary">
                        {joinDetails(profile?.town, `Joined ${formatMonth(user.createdAt)}`)}
                    </Text>
                    <Tag {...getMembershipTag(user)} />
                </Column>
                <Icon name="chevron-right" color="onSurfaceVariant" />
            </Row>
            {profile?.bio ? <Text color="onSurfaceVariant">{profile.bio}</Text> : null}
        </Card>
    );
}
