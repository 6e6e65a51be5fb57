import {useState, type ReactElement} from 'react';
import {DividedList} from '../../components/Card';
import {toOptions} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SwitchRow} from '../../components/SelectionRows';
import {Text} from '../../components/Text';
import {formatIdentifier} from '../../entities/identifier';
import {SMS_TOPICS} from '../../entities/notification';
import {useAction} from '../../hooks/useAction';
import {usePlatform} from '../../hooks/useClient';
import {useNavigation} from '../../hooks/useNavigation';
import {useIsOnline, useUser} from '../../hooks/useSession';
import {setSmsOptIn} from '../../services/notifications/preferences';
import {TOPICS} from './topics';
import {TopicSwitches} from './TopicSwitches';
import {usePushPermission} from './usePushPermission';

type Channel = 'push' | 'email' | 'sms';

const CHANNEL_OPTIONS = toOptions<Channel>({push: 'Push', email: 'Email', sms: 'Text'});

function PushSettings(): ReactElement {
    const {links} = usePlatform();
    const permission = usePushPermission();
    return (
        <Section title="On this phone" description="Whatever you turn off still goes to your inbox.">
            {permission === 'denied' && (
                <Notice
                    tone="warning"
                    icon="bell-off-outline"
                    title="Notifications are off for Tableleaf"
                    message="Allow them in your phone’s settings to get reminders before your dinners."
                    action={{label: 'Open Settings', onPress: links.openSettings}}
                />
            )}
            <TopicSwitches field="mutedPushTopics" />
        </Section>
    );
}

function EmailSettings(): ReactElement {
    const navigation = useNavigation();
    const {email} = useUser();
    if (!email) {
        return (
            <EmptyState
                illustration="message"
                title="No email address yet."
                message="Add one to get your tickets, calendar invitations and receipts by email."
                action={{
                    label: 'Add an email',
                    onPress: () => navigation.open('Auth/ChangeIdentifier', {kind: 'email'}),
                }}
            />
        );
    }
    return (
        <Section title="By email" description={`Sent to ${email}`}>
            <TopicSwitches field="mutedEmailTopics" />
        </Section>
    );
}

function SmsSettings(): ReactElement {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const {phone, smsOptIn} = useUser();
    const save = useAction(setSmsOptIn, {showsErrorToast: true});
    if (!phone) {
        return (
            <EmptyState
                illustration="message"
                title="No phone number yet."
                message="Add one, and you can get tickets, reminders and chef updates by text."
                action={{
                    label: 'Add a phone number',
                    onPress: () => navigation.open('Auth/ChangeIdentifier', {kind: 'phone'}),
                }}
            />
        );
    }
    return (
        <>
            <Section title="By text" description={`Sent to ${formatIdentifier(phone)}`}>
                <DividedList isCard>
                    <SwitchRow
                        title="Text messages"
                        subtitle="Message and data rates may apply."
                        value={smsOptIn}
                        isDisabled={!isOnline}
                        onChange={save.run}
                    />
                </DividedList>
            </Section>
            <Section title="All that we text" variant="overline">
                <DividedList>
                    {SMS_TOPICS.map(topic => (
                        <ListRow
                            key={topic}
                            icon={TOPICS[topic].icon}
                            tone={smsOptIn ? 'positive' : 'neutral'}
                            title={TOPICS[topic].title}
                            subtitle={TOPICS[topic].description}
                        />
                    ))}
                </DividedList>
                <Text variant="secondary">Sign-in codes that you ask for arrive either way.</Text>
            </Section>
        </>
    );
}

export function NotificationSettingsScreen(): ReactElement {
    const [channel, setChannel] = useState<Channel>('push');
    return (
        <Screen offlineDetail="reconnect to make changes">
            <SegmentedControl<Channel> options={CHANNEL_OPTIONS} value={channel} onChange={setChannel} />
            {channel === 'push' && <PushSettings />}
            {channel === 'email' && <EmailSettings />}
            {channel === 'sms' && <SmsSettings />}
        </Screen>
    );
}
