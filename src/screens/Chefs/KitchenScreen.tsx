import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {GoneState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import type {Chef} from '../../entities/chef';
import {isActiveMember} from '../../entities/user';
import {useBlockedIds} from '../../hooks/useBlockedIds';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {useTopBarTitle} from '../../hooks/useTopBar';
import {createChefQuery} from '../../services/coreQueries';
import {getFirstName} from '../../utils/formatText';
import {BlockedNotice, MemberActions} from '../Community/MemberActions';
import {KitchenPlans} from '../MealPrep/KitchenPlans';
import {BookChefButton} from './BookChefButton';
import {KitchenHeader} from './KitchenHeader';
import {KitchenMenus} from './KitchenMenus';
import {KitchenCertificates, KitchenDinners, KitchenReviews} from './KitchenSections';

const GONE_STATE = (
    <GoneState title="This kitchen is closed." message="The chef isn’t cooking with the club right now." />
);

function KitchenFooter({chef, isBlocked}: {chef: Chef; isBlocked: boolean}): ReactElement {
    const navigation = useNavigation();
    if (useUser().id === chef.id) {
        return (
            <Button
                icon="pencil-outline"
                label="Edit kitchen page"
                onPress={() => navigation.open('Chefs/KitchenEditor')}
            />
        );
    }
    return isBlocked ? <BlockedNotice userId={chef.id} name={chef.name} /> : <BookChefButton chef={chef} />;
}

/** An applicant sees the chef, dinners and certificates, but no menus, plans or members' reviews. */
function KitchenPage({chef}: {chef: Chef}): ReactElement {
    const user = useUser();
    const isBlocked = useBlockedIds().has(chef.id);
    const isMember = isActiveMember(user);
    const isOtherMember = isMember && user.id !== chef.id;
    useTopBarTitle(`${getFirstName(chef.name)}’s kitchen`);
    return (
        <Screen footer={<KitchenFooter chef={chef} isBlocked={isBlocked} />}>
            <KitchenHeader chef={chef} canFollow={isOtherMember && !isBlocked} />
            {isMember && <KitchenMenus chef={chef} />}
            <KitchenDinners chef={chef} />
            {isMember && <KitchenPlans chefId={chef.id} />}
            <KitchenCertificates chef={chef} />
            {isMember && <KitchenReviews chef={chef} />}
            {isOtherMember && <MemberActions userId={chef.id} name={chef.name} isBlocked={isBlocked} />}
        </Screen>
    );
}

export function KitchenScreen({chefId}: {chefId: string}): ReactElement {
    return (
        <QueryScreen query={useQuery(createChefQuery(chefId))} skeleton={<CardsSkeleton />} gone={GONE_STATE}>
            {chef => (chef.isListed ? <KitchenPage chef={chef} /> : <Screen>{GONE_STATE}</Screen>)}
        </QueryScreen>
    );
}
