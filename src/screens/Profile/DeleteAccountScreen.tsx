import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {DividedList} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import type {LinkKind} from '../../entities/link';
import type {Commitment} from '../../entities/membership';
import {isActiveMember} from '../../entities/user';
import {useAction} from '../../hooks/useAction';
import {useCallableQuery} from '../../hooks/useCallableQuery';
import {useContactSupport} from '../../hooks/useContactSupport';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import type {QueryResult} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {deleteAccount} from '../../services/profile';
import {BulletList, type Bullet} from '../Onboarding/BulletList';

const COMMITMENT_KINDS: Record<Commitment['kind'], {instruction: string; icon: IconName; linkKind: LinkKind}> = {
    ticket: {
        instruction: 'Refund your ticket, or wait until after the dinner',
        icon: 'ticket-outline',
        linkKind: 'ticket',
    },
    privateDinner: {
        instruction: 'Cancel this private dinner, or pay its balance if it’s over',
        icon: 'home-heart',
        linkKind: 'proposal',
    },
    publicDinner: {instruction: 'Cancel this dinner you’re cooking', icon: 'chef-hat', linkKind: 'roster'},
    subscription: {
        instruction: 'Cancel your meal prep and let its notice run out',
        icon: 'food-takeout-box-outline',
        linkKind: 'subscription',
    },
    subscriber: {
        instruction: 'End or decline this subscription',
        icon: 'food-takeout-box-outline',
        linkKind: 'subscriber',
    },
    payment: {instruction: 'Wait for this payment to finish', icon: 'credit-card-clock-outline', linkKind: 'payments'},
};

const REMOVED_BULLETS: Bullet[] = [
    {icon: 'account-outline', text: 'Your name, photo, phone, email, address and allergies'},
    {icon: 'card-account-details-outline', text: 'Your ID, certificates, signatures and saved card'},
    {icon: 'message-outline', text: 'Your messages, reviews and saved dinners'},
];

const CHEF_BULLET: Bullet = {icon: 'chef-hat', text: 'Your kitchen page, menus, plans and pantry'};

const KEPT_BULLETS: Bullet[] = [
    {icon: 'receipt-text-outline', text: 'Payment amounts and dates, without your name, for our accounts'},
];

function CommitmentList({commitments}: {commitments: Commitment[]}): ReactElement {
    const navigation = useNavigation();
    const contactSupport = useContactSupport();
    const canOpenItems = isActiveMember(useUser());
    return (
        <Section
            title="A few things come first"
            description="Others are counting on these. Once they’re cancelled or over, you can delete your account.">
            <DividedList isCard>
                {commitments.map(({kind, id, title}) => {
                    const {instruction, icon, linkKind} = COMMITMENT_KINDS[kind];
                    const openItem = (): void => navigation.openLink(`${linkKind}/${id}`);
                    return (
                        <ListRow
                            key={`${kind}-${id}`}
                            icon={icon}
                            tone="warning"
                            title={title}
                            subtitle={instruction}
                            onPress={canOpenItems ? openItem : undefined}
                        />
                    );
                })}
            </DividedList>
            {!canOpenItems && (
                <Notice
                    message="You can’t change these right now, but we can."
                    action={{label: 'Email the club', onPress: contactSupport}}
                />
            )}
        </Section>
    );
}

function DeletionSummary({commitments, query}: {commitments: Commitment[]; query: QueryResult<unknown>}): ReactElement {
    const {showToast} = useNavigation();
    const isChef = useUser().roles.includes('chef');
    const sheet = useDisclosure();
    const deletion = useAction(deleteAccount);

    async function confirmDeletion(): Promise<void> {
        if (await deletion.run()) {
            sheet.close();
            showToast('Your account is deleted.');
        } else {
            // The refusal may be due to a commitment that is newer than the list.
            query.refresh();
        }
    }

    const footer =
        commitments.length > 0 ? (
            <Button label="Check again" variant="secondary" isLoading={query.isFetching} onPress={query.refresh} />
        ) : (
            <SubmitButton label="Delete my account" variant="destructive" onPress={sheet.open} />
        );
    return (
        <Screen footer={footer}>
            {commitments.length > 0 ? (
                <CommitmentList commitments={commitments} />
            ) : (
                <Section
                    title="Leaving the table?"
                    description="Deleting your account is permanent. To come back, you’d apply again from the start."
                />
            )}
            <Section variant="overline" title="What we delete">
                <BulletList bullets={isChef ? [...REMOVED_BULLETS, CHEF_BULLET] : REMOVED_BULLETS} />
            </Section>
            <Section variant="overline" title="What we keep">
                <BulletList bullets={KEPT_BULLETS} />
            </Section>
            {isChef && (
                <Notice
                    tone="warning"
                    message="If you pay for a chef subscription, cancel it in your phone’s app store too. Deleting your account doesn’t stop it."
                />
            )}
            <ConfirmSheet
                title="Delete your account?"
                message="This removes your membership and your personal information right away. It can’t be undone."
                isOpen={sheet.isOpen}
                onClose={sheet.close}
                isDestructive
                confirmLabel="Delete permanently"
                cancelLabel="Keep my account"
                action={deletion}
                onConfirm={confirmDeletion}
            />
        </Screen>
    );
}

export function DeleteAccountScreen(): ReactElement {
    const query = useCallableQuery('listCommitments', {});
    return (
        <QueryScreen query={query}>
            {({commitments}) => <DeletionSummary commitments={commitments} query={query} />}
        </QueryScreen>
    );
}
