import {useState, type ReactElement} from 'react';
import {Chip, toOptions} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Row} from '../../components/Stack';
import {TabHeader} from '../../components/TabHeader';
import {useNavigation} from '../../hooks/useNavigation';
import {MealPrepDashboard} from '../MealPrep/MealPrepDashboard';
import {ChefProposalList} from '../Proposals/ChefProposalList';
import {DinnerList} from './DinnerList';

const SEGMENT_LABELS = {bookings: 'Bookings', proposals: 'Proposals', mealPrep: 'Meal Prep'};
type Segment = keyof typeof SEGMENT_LABELS;

export function WorkScreen(): ReactElement {
    const navigation = useNavigation();
    const [segment, setSegment] = useState<Segment>('bookings');
    const actions = (
        <Row gap={8}>
            <Chip label="Menus" onPress={() => navigation.open('Work/Menus')} />
            <Chip label="Pantry" onPress={() => navigation.open('Pantry/List')} />
        </Row>
    );
    const header = (
        <TabHeader title="Work" actions={actions}>
            <SegmentedControl<Segment> options={toOptions(SEGMENT_LABELS)} value={segment} onChange={setSegment} />
        </TabHeader>
    );
    return (
        <Screen isScrollable={false} header={header}>
            {segment === 'bookings' && <DinnerList />}
            {segment === 'proposals' && <ChefProposalList />}
            {segment === 'mealPrep' && <MealPrepDashboard />}
        </Screen>
    );
}
