import type {ReactElement, ReactNode} from 'react';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Column} from '../../components/Stack';
import {TabHeader} from '../../components/TabHeader';
import {formatAllergies} from '../../entities/allergies';
import {CERTIFICATION_TYPES, getValidCertificationTypes} from '../../entities/certification';
import {formatIdentifier} from '../../entities/identifier';
import {getAccessLevel, isActiveMember, type User} from '../../entities/user';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useUser} from '../../hooks/useSession';
import {formatAddress} from '../../utils/formatText';
import {ChefPlanRow} from '../Pantry/ChefPlanRow';
import {ProfileHeader} from './ProfileHeader';
import {SignOutSheet} from './SignOutSheet';

const NOT_ADDED = 'Not added';

function RowGroup({title, children}: {title: string; children: ReactNode}): ReactElement {
    return (
        <Section variant="overline" title={title}>
            <DividedList isCard>{children}</DividedList>
        </Section>
    );
}

function KitchenRows({user}: {user: User}): ReactElement {
    const {open} = useNavigation();
    const validCount = getValidCertificationTypes(user.certifications, useNow()).length;
    const isChef = getAccessLevel(user) === 'chef';
    return (
        <RowGroup title="Your kitchen">
            <ListRow
                icon="certificate-outline"
                tone={validCount < CERTIFICATION_TYPES.length ? 'warning' : 'neutral'}
                title="Certificates"
                subtitle={`${validCount} of ${CERTIFICATION_TYPES.length} approved`}
                onPress={() => open('Profile/Certificates')}
            />
            {isChef && (
                <ListRow icon="storefront-outline" title="Kitchen page" onPress={() => open('Chefs/KitchenEditor')} />
            )}
            {isChef && <ListRow icon="chart-line" title="Earnings" onPress={() => open('Chefs/Earnings')} />}
            {isChef && <ChefPlanRow />}
        </RowGroup>
    );
}

function DetailRows({user: {phone, email, homeAddress, allergies}}: {user: User}): ReactElement {
    const {open} = useNavigation();
    return (
        <RowGroup title="Your details">
            <ListRow
                icon="cellphone"
                title="Phone"
                subtitle={phone ? formatIdentifier(phone) : NOT_ADDED}
                onPress={() => open('Auth/ChangeIdentifier', {kind: 'phone'})}
            />
            <ListRow
                icon="email-outline"
                title="Email"
                subtitle={email ?? NOT_ADDED}
                onPress={() => open('Auth/ChangeIdentifier', {kind: 'email'})}
            />
            <ListRow
                icon="home-outline"
                title="Home address"
                subtitle={homeAddress ? formatAddress(homeAddress) : NOT_ADDED}
                onPress={() => open('Profile/HomeAddress')}
            />
            <ListRow
                icon="peanut-off-outline"
                title="Allergies"
                subtitle={formatAllergies(allergies) || 'None listed'}
                onPress={() => open('Profile/Allergies')}
            />
        </RowGroup>
    );
}

function ClubRows({user}: {user: User}): ReactElement {
    const {open} = useNavigation();
    return (
        <RowGroup title="The club">
            <ListRow
                icon="account-eye-outline"
                title="Your member page"
                onPress={() => open('Community/Member', {userId: user.id})}
            />
            <ListRow icon="bookmark-outline" title="Saved dinners" onPress={() => open('Discover/Saved')} />
            <ListRow
                icon="account-plus-outline"
                title="Invite a Friend"
                onPress={() => open('Community/InviteFriend')}
            />
            <ListRow
                icon="email-open-heart-outline"
                title="Enter an invitation code"
                onPress={() => open('Proposals/EnterCode')}
            />
            {!user.roles.includes('chef') && (
                <ListRow icon="chef-hat" title="Become a chef" onPress={() => open('Profile/Certificates')} />
            )}
        </RowGroup>
    );
}

function SettingsRows({isMember}: {isMember: boolean}): ReactElement {
    const {open} = useNavigation();
    return (
        <RowGroup title="Settings">
            <ListRow icon="bell-outline" title="Notifications" onPress={() => open('Notifications/Settings')} />
            {isMember && (
                <ListRow icon="credit-card-outline" title="Payments" onPress={() => open('Profile/Payments')} />
            )}
            {isMember && (
                <ListRow
                    icon="account-cancel-outline"
                    title="Blocked members"
                    onPress={() => open('Community/Blocked')}
                />
            )}
            <ListRow icon="file-sign" title="Signed agreements" onPress={() => open('Profile/Agreements')} />
            <ListRow icon="information-outline" title="About Tableleaf" onPress={() => open('Profile/About')} />
        </RowGroup>
    );
}

export function ProfileScreen(): ReactElement {
    const user = useUser();
    const {open} = useNavigation();
    const signOutSheet = useDisclosure();
    const isMember = isActiveMember(user);
    const isChef = user.roles.includes('chef');
    return (
        <Screen header={<TabHeader title="Profile" />}>
            <ProfileHeader user={user} />
            {(isChef || user.joinedAsChef) && <KitchenRows user={user} />}
            <DetailRows user={user} />
            {isMember && <ClubRows user={user} />}
            <SettingsRows isMember={isMember} />
            <Column gap={8}>
                <Button label="Sign out" variant="secondary" onPress={signOutSheet.open} />
                <Button
                    label="Delete account"
                    variant="destructiveText"
                    onPress={() => open('Profile/DeleteAccount')}
                />
            </Column>
            <SignOutSheet sheet={signOutSheet} />
        </Screen>
    );
}
