import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../styles/tokens';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** The large title of a tab's root screen, with `actions` at its right and `children` below. */
export function TabHeader({
    title,
    actions,
    children,
}: {
    title: string;
    actions?: ReactNode;
    children?: ReactNode;
}): ReactElement {
    return (
        <Column gap={8} style={styles.header}>
            <Row gap={8} wrap justify="space-between" style={styles.titleRow}>
                <Text variant="display" role="heading">
                    {title}
                </Text>
                {actions}
            </Row>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    header: {paddingTop: 6, paddingBottom: 4, paddingHorizontal: SCREEN_PADDING},
    titleRow: {minHeight: 44, alignContent: 'center'},
});
