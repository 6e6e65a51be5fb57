import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ChefCover} from '../../components/ChefCard';
import {ChefRating} from '../../components/ChefRating';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {formatChefArea, type Chef} from '../../entities/chef';
import {useCallable} from '../../hooks/useAction';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useIsOnline} from '../../hooks/useSession';
import {createFollowQuery} from '../../services/communityQueries';
import {getFirstName} from '../../utils/formatText';

function FollowButton({chef}: {chef: Chef}): ReactElement {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const follows = useQuery(createFollowQuery(chef.id), {isOptional: true}).data;
    const isFollowing = Boolean(follows?.length);
    const toggle = useCallable(isFollowing ? 'unfollowChef' : 'followChef', {showsErrorToast: true});

    async function toggleFollow(): Promise<void> {
        if ((await toggle.run({chefId: chef.id})) && !isFollowing) {
            navigation.showToast(`We’ll tell you when ${getFirstName(chef.name)} plans a dinner.`, 'positive');
        }
    }
    return (
        <Button
            isCompact
            variant="secondary"
            icon={isFollowing ? 'check' : 'bell-plus-outline'}
            label={isFollowing ? 'Following' : 'Follow'}
            isLoading={toggle.isPending}
            isDisabled={!isOnline || !follows}
            onPress={toggleFollow}
        />
    );
}

export function KitchenHeader({chef, canFollow}: {chef: Chef; canFollow: boolean}): ReactElement {
    return (
        <Column gap={14}>
            <Column gap={2}>
                <ChefCover chef={chef} avatarSize={72} />
                <Text variant="display" role="heading">
                    {chef.name}
                </Text>
                <Row gap={8}>
                    <Row fill wrap style={styles.details}>
                        <Text color="onSurfaceVariant">{formatChefArea(chef)}</Text>
                        <ChefRating chef={chef} />
                    </Row>
                    {canFollow && <FollowButton chef={chef} />}
                </Row>
            </Column>
            {chef.bio ? <Text>{chef.bio}</Text> : null}
            {chef.cuisines.length > 0 && (
                <Row wrap gap={6}>
                    {chef.cuisines.map(cuisine => (
                        <Tag key={cuisine} label={cuisine} />
                    ))}
                </Row>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({details: {columnGap: 10, rowGap: 2}});
