import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useNavigation} from '../../hooks/useNavigation';
import type {StatusCounts} from '../../services/mealPrep/dashboardQueries';
import {createStylesHook} from '../../styles/theme';
import {FONTS} from '../../styles/tokens';

interface StatusTileProps {
    label: string;
    icon: IconName;
    /** Undefined until the count has loaded. */
    count: number | undefined;
    isHighlighted?: boolean;
    onPress(): void;
}

function StatusTile({label, icon, count, isHighlighted, onPress}: StatusTileProps): ReactElement {
    const styles = useStyles();
    const color = isHighlighted ? 'warning' : 'onSurface';
    return (
        <Card gap={0} onPress={onPress} style={[styles.tile, isHighlighted && styles.highlighted]}>
            <Row justify="space-between">
                <Text variant="display" color={count === undefined ? 'onSurfaceVariant' : color}>
                    {count ?? '–'}
                </Text>
                <Icon name={icon} color={isHighlighted ? 'warning' : 'onSurfaceVariant'} />
            </Row>
            <Text variant="secondary" color={color} style={styles.label}>
                {label}
            </Text>
        </Card>
    );
}

export function StatusGrid({counts}: {counts: StatusCounts | undefined}): ReactElement {
    const navigation = useNavigation();
    return (
        <Column gap={10}>
            <Row gap={10} align="stretch">
                <StatusTile
                    label="Pending"
                    icon="clock-outline"
                    count={counts?.pending}
                    isHighlighted={Boolean(counts?.pending)}
                    onPress={() => navigation.open('MealPrep/Subscribers', {group: 'pending'})}
                />
                <StatusTile
                    label="This Week"
                    icon="calendar-week-outline"
                    count={counts?.thisWeek}
                    onPress={() => navigation.open('MealPrep/Planner')}
                />
            </Row>
            <Row gap={10} align="stretch">
                <StatusTile
                    label="Subscribers"
                    icon="account-multiple-outline"
                    count={counts?.subscribers}
                    onPress={() => navigation.open('MealPrep/Subscribers', {group: 'running'})}
                />
                <StatusTile
                    label="Declined"
                    icon="close-circle-outline"
                    count={counts?.declined}
                    onPress={() => navigation.open('MealPrep/Subscribers', {group: 'declined'})}
                />
            </Row>
        </Column>
    );
}

const useStyles = createStylesHook(colors => ({
    tile: {flex: 1, paddingVertical: 11},
    highlighted: {borderColor: colors.warningContainer, backgroundColor: colors.warningContainer},
    label: {fontFamily: FONTS.medium},
}));
