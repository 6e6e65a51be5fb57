import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {MonthlyEarnings} from '../../entities/earnings';
import {toClubTime} from '../../entities/time';
import {BRAND_COLORS} from '../../styles/colors';
import {createStylesHook} from '../../styles/theme';
import {formatMonth} from '../../utils/formatDate';
import {formatCents} from '../../utils/formatMoney';

export const CHART_HEIGHT = 124;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

interface EarningsChartProps {
    months: MonthlyEarnings[];
    selectedMonth: string;
    onSelect(month: string): void;
}

export function EarningsChart({months, selectedMonth, onSelect}: EarningsChartProps): ReactElement {
    const styles = useStyles();
    const maxCents = Math.max(1, ...months.map(({netCents}) => netCents));
    return (
        <Row role="radiogroup" aria-label="Month" align="stretch">
            {months.map(({month, netCents}) => {
                const isSelected = month === selectedMonth;
                const height = Math.max(MIN_BAR_HEIGHT, (netCents / maxCents) * MAX_BAR_HEIGHT);
                return (
                    <Touchable
                        key={month}
                        role="radio"
                        aria-label={`${formatMonth(month)}: ${formatCents(netCents)}`}
                        aria-checked={isSelected}
                        onPress={() => onSelect(month)}
                        style={styles.column}>
                        <View style={[styles.bar, isSelected && styles.selectedBar, {height}]} />
                        <Text
                            variant="caption"
                            color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                            align="center"
                            maxFontSizeMultiplier={1.3}>
                            {toClubTime(month).toFormat('MMM')}
                        </Text>
                    </Touchable>
                );
            })}
        </Row>
    );
}

const useStyles = createStylesHook(colors => ({
    column: {flex: 1, height: CHART_HEIGHT, gap: 6, justifyContent: 'flex-end'},
    bar: {marginHorizontal: 5, borderRadius: 8, backgroundColor: colors.outline},
    selectedBar: {backgroundColor: BRAND_COLORS.gold},
}));
