import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ChefRow} from '../../components/ChefRow';
import {CoverThumbnail} from '../../components/CoverImage';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {RowsSkeleton} from '../../components/Skeleton';
import {Column} from '../../components/Stack';
import {TabHeader} from '../../components/TabHeader';
import {Text} from '../../components/Text';
import type {Cover} from '../../entities/cover';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createFollowsQuery} from '../../services/communityQueries';
import {createChefQuery} from '../../services/coreQueries';
import {ChoiceCard} from './ChoiceCard';

const BROWSE_COVERS: Cover[] = [
    {imageId: null, dish: 'pasta', cloth: 'forest'},
    {imageId: null, dish: 'oysters', cloth: 'mustard'},
    {imageId: null, dish: 'tacos', cloth: 'navy'},
];
const CUSTOM_COVERS: Cover[] = [{imageId: null, dish: 'tart', cloth: 'wine'}];
const MEAL_PREP_COVER: Cover = {imageId: null, dish: 'salad', cloth: 'terracotta'};

function FollowedChef({chefId}: {chefId: string}): ReactElement | null {
    const navigation = useNavigation();
    const {data: chef, isFetching} = useQuery(createChefQuery(chefId), {isOptional: true});
    if (!chef) {
        return isFetching ? <RowsSkeleton rowCount={1} /> : null;
    }
    return chef.isListed ? <ChefRow chef={chef} onPress={() => navigation.open('Chefs/Kitchen', {chefId})} /> : null;
}

function FollowedChefs(): ReactElement | null {
    const {data: follows, hasMore, loadMore} = useQuery(createFollowsQuery(), {isOptional: true});
    if (!follows) {
        return null;
    }
    const description =
        follows.length > 0 ? undefined : 'Follow a chef from their kitchen page to hear when they plan a new dinner.';
    return (
        <Section title="Chefs you follow" description={description}>
            <Column>
                {follows.map(({chefId}) => (
                    <FollowedChef key={chefId} chefId={chefId} />
                ))}
            </Column>
            {hasMore && <Button variant="secondary" label="Show more chefs" onPress={loadMore} />}
        </Section>
    );
}

export function FindChefScreen(): ReactElement {
    const navigation = useNavigation();
    return (
        <Screen header={<TabHeader title="Find a Chef" />}>
            <Column gap={14}>
                <Text variant="overline" role="heading">
                    Dinner at your place
                </Text>
                <ChoiceCard
                    title="Browse menus"
                    description="Meet the chefs and pick a menu you love."
                    covers={BROWSE_COVERS}
                    onPress={() => navigation.open('Chefs/Browse')}
                />
                <ChoiceCard
                    title="Custom menu"
                    description="Your occasion, cuisine and budget."
                    covers={CUSTOM_COVERS}
                    onPress={() => navigation.open('Proposals/Request')}
                />
            </Column>
            <Section variant="overline" title="Every week">
                <DividedList isCard>
                    <ListRow
                        title="Meal prep"
                        subtitle="A chef’s cooking, delivered or made in your kitchen."
                        leading={<CoverThumbnail cover={MEAL_PREP_COVER} />}
                        onPress={() => navigation.open('MealPrep/Plans')}
                    />
                </DividedList>
            </Section>
            <FollowedChefs />
        </Screen>
    );
}
