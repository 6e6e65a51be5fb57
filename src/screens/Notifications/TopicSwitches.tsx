import type {ReactElement} from 'react';
import {DividedList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SelectionRows';
import {Text} from '../../components/Text';
import {NOTIFICATION_TOPICS, type MutableTopic} from '../../entities/notification';
import {useAction} from '../../hooks/useAction';
import {useIsOnline, useUser} from '../../hooks/useSession';
import {setTopicEnabled, type MutedTopicsField} from '../../services/notifications/preferences';
import {TOPICS} from './topics';

function TopicSwitch({field, topic}: {field: MutedTopicsField; topic: MutableTopic}): ReactElement {
    const isOnline = useIsOnline();
    const mutedTopics = useUser()[field];
    const save = useAction(setTopicEnabled, {showsErrorToast: true});
    return (
        <SwitchRow
            title={TOPICS[topic].title}
            subtitle={TOPICS[topic].description}
            value={!mutedTopics.includes(topic)}
            isDisabled={!isOnline}
            onChange={isEnabled => save.run(field, topic, isEnabled)}
        />
    );
}

export function TopicSwitches({field}: {field: MutedTopicsField}): ReactElement {
    return (
        <DividedList isCard>
            {NOTIFICATION_TOPICS.map(topic =>
                topic === 'account' ? (
                    <ListRow
                        key={topic}
                        title={TOPICS.account.title}
                        subtitle={TOPICS.account.description}
                        trailing={<Text variant="secondary">Always on</Text>}
                    />
                ) : (
                    <TopicSwitch key={topic} field={field} topic={topic} />
                ),
            )}
        </DividedList>
    );
}
