import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, Row} from '../../../components/Stack';
import {BRAND_COLORS} from '../../../styles/colors';
import {RADIUS} from '../../../styles/tokens';

/** The table grows by this much for each pair of seats. Once it fills the frame, the plates shrink instead. */
const SEAT_WIDTH_PERCENT = 12.5;

/** Decorative: a table from above with one plate for each seat. Taken seats are gold. */
export function TableDiagram({seatCount, takenSeatCount}: {seatCount: number; takenSeatCount: number}): ReactElement {
    const columnCount = Math.ceil(seatCount / 2);
    const renderPlate = (seatIndex: number): ReactElement => (
        <View
            style={[
                styles.plate,
                seatIndex < takenSeatCount && styles.takenPlate,
                seatIndex >= seatCount && styles.absentPlate,
            ]}
        />
    );
    return (
        <Row aria-hidden justify="center" style={styles.frame}>
            <Row
                align="stretch"
                style={[styles.table, {width: `${Math.min(100, (columnCount + 1) * SEAT_WIDTH_PERCENT)}%`}]}>
                <View style={styles.runner} />
                {Array.from({length: columnCount}, (_, index) => (
                    <Column key={index} fill align="center" justify="space-between">
                        {renderPlate(2 * index)}
                        {renderPlate(2 * index + 1)}
                    </Column>
                ))}
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    frame: {padding: 20, borderRadius: RADIUS.card, backgroundColor: BRAND_COLORS.green},
    table: {height: 96, padding: 8, borderRadius: RADIUS.control, backgroundColor: BRAND_COLORS.cream},
    runner: {position: 'absolute', top: 42, left: 0, right: 0, height: 12, backgroundColor: BRAND_COLORS.brass},
    plate: {
        width: '80%',
        maxWidth: 26,
        aspectRatio: 1,
        borderRadius: RADIUS.pill,
        borderWidth: 1.5,
        borderColor: BRAND_COLORS.greenRaised,
        backgroundColor: BRAND_COLORS.white,
    },
    takenPlate: {backgroundColor: BRAND_COLORS.gold},
    absentPlate: {opacity: 0},
});
