import type {ReactElement, ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {CardsSkeleton} from '../../components/Skeleton';
import {isDinnerEditable} from '../../entities/dinner';
import type {DinnerEvent} from '../../entities/event';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {useUser} from '../../hooks/useSession';
import {createEventQuery} from '../../services/coreQueries';

interface OwnDinnerScreenProps {
    eventId: string;
    requiresEditable?: boolean;
    children(event: DinnerEvent): ReactNode;
}

/** Renders `children` for one of the signed-in chef's dinners, and otherwise a screen that says why not. */
export function OwnDinnerScreen({eventId, requiresEditable, children}: OwnDinnerScreenProps): ReactElement {
    const navigation = useNavigation();
    const user = useUser();
    const now = useNow();
    const query = useQuery(createEventQuery(eventId));

    function renderRefusal(title: string, message: string): ReactElement {
        return (
            <Screen>
                <EmptyState
                    illustration="locked"
                    title={title}
                    message={message}
                    action={{label: 'Go back', onPress: navigation.close}}
                />
            </Screen>
        );
    }

    function renderDinner(event: DinnerEvent): ReactNode {
        if (event.chefId !== user.id) {
            return renderRefusal('This isn’t your dinner.', 'Only the chef who cooks it can open this page.');
        }
        if (requiresEditable && !isDinnerEditable(event, now)) {
            const reason = event.status === 'cancelled' ? 'It was cancelled.' : 'It has already started.';
            return renderRefusal('This dinner can’t be changed.', reason);
        }
        return children(event);
    }

    return (
        <QueryScreen query={query} skeleton={<CardsSkeleton />}>
            {renderDinner}
        </QueryScreen>
    );
}
