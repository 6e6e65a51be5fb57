import type {ReactElement, ReactNode} from 'react';
import type {QueryResult} from '../hooks/useQuery';
import {useIsOnline} from '../hooks/useSession';
import {ErrorState, GoneState} from './EmptyState';
import {Screen} from './Screen';
import {RowsSkeleton} from './Skeleton';

interface QueryViewProps<T> {
    query: QueryResult<T>;
    skeleton?: ReactElement;
    /** Shown if the document does not exist. */
    gone?: ReactElement;
    children(data: NonNullable<T>): ReactNode;
}

/** Renders `children` with the data, or the loading, error, offline or gone state, inside a screen. */
export function QueryView<T>({
    query,
    skeleton = <RowsSkeleton />,
    gone = <GoneState />,
    children,
}: QueryViewProps<T>): ReactNode {
    const isOnline = useIsOnline();
    if (query.data === undefined) {
        return query.error || !isOnline ? <ErrorState error={query.error} onRetry={query.refresh} /> : skeleton;
    }
    return query.data === null ? gone : children(query.data);
}

/** `QueryView` for a whole screen: `children` returns its own `Screen`, and the other states get one. */
export function QueryScreen<T>({header, ...props}: QueryViewProps<T> & {header?: ReactNode}): ReactNode {
    const {data} = props.query;
    if (data !== undefined && data !== null) {
        return props.children(data);
    }
    return (
        <Screen header={header}>
            <QueryView {...props} />
        </Screen>
    );
}
