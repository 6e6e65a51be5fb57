import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {ColorName} from '../../styles/colors';
import {createStylesHook} from '../../styles/theme';
import type {ChecklistItem} from './checklistItems';

const MARKERS: Record<ChecklistItem['state'], {name: IconName; color: ColorName}> = {
    done: {name: 'check-circle', color: 'primary'},
    inReview: {name: 'progress-clock', color: 'warning'},
    actionNeeded: {name: 'alert-circle', color: 'error'},
    notStarted: {name: 'circle-outline', color: 'outline'},
};

export function Checklist({items}: {items: ChecklistItem[]}): ReactElement {
    const styles = useStyles();
    return (
        <Card gap={0}>
            {items.map(({title, detail, state}, index) => {
                const isLast = index === items.length - 1;
                return (
                    <Row key={title} gap={12} align="stretch" accessible aria-live="polite">
                        <Column align="center">
                            <Icon {...MARKERS[state]} size={28} />
                            {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
                        </Column>
                        <Column fill style={[styles.text, !isLast && styles.spaced]}>
                            <Text variant="label">{title}</Text>
                            <Text variant="secondary" color={state === 'actionNeeded' ? 'error' : undefined}>
                                {detail}
                            </Text>
                        </Column>
                    </Row>
                );
            })}
        </Card>
    );
}

const useStyles = createStylesHook(colors => ({
    connector: {flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.outlineVariant},
    doneConnector: {backgroundColor: colors.primary},
    text: {paddingTop: 3},
    spaced: {paddingBottom: 14},
}));
