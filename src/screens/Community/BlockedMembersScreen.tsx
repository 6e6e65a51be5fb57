import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import type {Block} from '../../entities/connection';
import {useCallable} from '../../hooks/useAction';
import {useQuery} from '../../hooks/useQuery';
import {useIsOnline} from '../../hooks/useSession';
import {createBlocksQuery} from '../../services/communityQueries';
import {formatMonthDay} from '../../utils/formatDate';

function BlockRow({block}: {block: Block}): ReactElement {
    const isOnline = useIsOnline();
    const unblockMember = useCallable('unblockMember', {showsErrorToast: true});
    const button = (
        <Button
            isCompact
            variant="secondary"
            label="Unblock"
            isLoading={unblockMember.isPending}
            isDisabled={!isOnline}
            onPress={() => unblockMember.run({userId: block.blockedId})}
        />
    );
    return (
        <ListRow
            title={block.blockedName}
            subtitle={`Blocked ${formatMonthDay(block.createdAt)}`}
            leading={<Avatar name={block.blockedName} />}
            trailing={button}
        />
    );
}

export function BlockedMembersScreen(): ReactElement {
    const query = useQuery(createBlocksQuery());
    const header = <Notice message="You and these members can’t message or follow each other. We don’t notify them." />;
    return (
        <Screen isScrollable={false}>
            <QueryList
                query={query}
                items={query.data}
                renderItem={block => <BlockRow key={block.id} block={block} />}
                header={query.data?.length ? header : null}
                empty={
                    <EmptyState
                        title="You haven’t blocked anyone."
                        message="You can block a member from the menu on their page or in your messages."
                    />
                }
            />
        </Screen>
    );
}
