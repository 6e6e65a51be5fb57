import {useState, type ReactElement} from 'react';
import {toOptions} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabHeader} from '../../components/TabHeader';
import {SubscriptionList} from '../MealPrep/SubscriptionList';
import {PrivateBookingList} from '../Proposals/PrivateBookingList';
import {TicketList} from './TicketList';

const SEGMENT_LABELS = {tickets: 'Tickets', private: 'Private', mealPrep: 'Meal prep'};

export function BookingsScreen(): ReactElement {
    const [segment, setSegment] = useState<keyof typeof SEGMENT_LABELS>('tickets');
    return (
        <Screen
            isScrollable={false}
            header={
                <TabHeader title="Bookings">
                    <SegmentedControl<typeof segment>
                        options={toOptions(SEGMENT_LABELS)}
                        value={segment}
                        onChange={setSegment}
                    />
                </TabHeader>
            }>
            {segment === 'tickets' && <TicketList />}
            {segment === 'private' && <PrivateBookingList />}
            {segment === 'mealPrep' && <SubscriptionList />}
        </Screen>
    );
}
