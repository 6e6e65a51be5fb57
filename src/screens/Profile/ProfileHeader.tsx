import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {CoverImage} from '../../components/CoverImage';
import {Column, Row} from '../../components/Stack';
import {Tag, type TagProps} from '../../components/Tag';
import {Text} from '../../components/Text';
import {deriveCover} from '../../entities/cover';
import {getAccessLevel, type User} from '../../entities/user';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createChefQuery, createProfileQuery} from '../../services/coreQueries';
import {createStylesHook} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';
import {formatMonth} from '../../utils/formatDate';
import {joinDetails} from '../../utils/formatText';

const AVATAR_SIZE = 80;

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

export function ProfileHeader({user}: {user: User}): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const {data: profile} = useQuery(createProfileQuery(user.id), {isOptional: true});
    const {data: chef} = useQuery(user.roles.includes('chef') ? createChefQuery(user.id) : null, {isOptional: true});
    return (
        <Column gap={8}>
            <CoverImage cover={chef?.cover ?? deriveCover(user.id)} style={styles.cover} />
            <Row align="flex-end" justify="space-between" style={styles.avatarRow}>
                <View style={styles.avatarRing}>
                    <Avatar name={user.name} photoId={user.photoId} size={AVATAR_SIZE} />
                </View>
                <Button
                    label="Edit profile"
                    icon="pencil-outline"
                    variant="secondary"
                    isCompact
                    onPress={() => navigation.open('Profile/Edit')}
                />
            </Row>
            <Column gap={4}>
                <Row wrap style={styles.nameRow}>
                    <Text variant="heading" style={styles.name}>
                        {user.name}
                    </Text>
                    <Tag {...getMembershipTag(user)} />
                </Row>
                <Text variant="secondary">{joinDetails(profile?.town, `Joined ${formatMonth(user.createdAt)}`)}</Text>
                {profile?.bio ? <Text>{profile.bio}</Text> : null}
            </Column>
        </Column>
    );
}

const useStyles = createStylesHook(colors => ({
    cover: {height: 112, borderRadius: RADIUS.card},
    avatarRow: {marginTop: -(AVATAR_SIZE / 2 + 4), paddingLeft: 12},
    avatarRing: {padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.background},
    nameRow: {columnGap: 10, rowGap: 4},
    name: {maxWidth: '100%'},
}));
