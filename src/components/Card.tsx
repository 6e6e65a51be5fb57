import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStylesHook} from '../styles/theme';
import {RADIUS} from '../styles/tokens';
import {Touchable} from './Touchable';

export interface CardProps {
    children: ReactNode;
    gap?: number;
    onPress?(): unknown;
    style?: StyleProp<ViewStyle>;
}

export function Card({children, gap = 12, onPress, style}: CardProps): ReactElement {
    const cardStyle = [useStyles().card, {gap}, style];
    return onPress ? (
        <Touchable onPress={onPress} style={cardStyle}>
            {children}
        </Touchable>
    ) : (
        <View style={cardStyle}>{children}</View>
    );
}

export function Divider(): ReactElement {
    return <View style={useStyles().divider} />;
}

/** Puts a divider between its children, optionally inside a card. */
export function DividedList({children, isCard}: {children: ReactNode; isCard?: boolean}): ReactElement {
    const styles = useStyles();
    return (
        <View style={isCard && [styles.card, styles.listCard]}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={(child as ReactElement).key}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    card: {
        padding: 16,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    listCard: {paddingVertical: 2},
    divider: {height: 1, backgroundColor: colors.outlineVariant},
}));
