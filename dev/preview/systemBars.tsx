import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {Icon} from '../../src/components/Icon';
import {IconButton} from '../../src/components/IconButton';
import {Column, Row} from '../../src/components/Stack';
import {Text} from '../../src/components/Text';
import {Touchable} from '../../src/components/Touchable';
import type {ScreenEvent, Tab} from '../../src/platform/Navigator';
import {createStylesHook, DARK_THEME, ThemeContext, useTheme} from '../../src/styles/theme';
import {FONTS, TOUCH_TARGET} from '../../src/styles/tokens';
import type {PreviewScreen} from './previewNavigator';

export function StatusBar({height, isLight}: {height: number; isLight: boolean}): ReactElement {
    const theme = useTheme();
    return (
        <ThemeContext value={isLight ? DARK_THEME : theme}>
            <Row aria-hidden testID="status-bar" gap={4} style={[useStyles().statusBar, {height}]}>
                <Column fill>
                    <Text variant="secondaryLabel">9:41</Text>
                </Column>
                <Icon name="signal" size={15} />
                <Icon name="wifi" size={15} />
                <Icon name="battery" size={15} />
            </Row>
        </ThemeContext>
    );
}

interface TopBarProps {
    screen: PreviewScreen;
    isRoot: boolean;
    topInset: number;
    onPress(event: ScreenEvent): void;
}

export function TopBar({screen: {title, presentation, action}, isRoot, topInset, onPress}: TopBarProps): ReactElement {
    const styles = useStyles();
    const {colors} = useTheme();
    const isModal = presentation === 'modal';
    return (
        <Row style={[styles.topBar, {paddingTop: topInset}]}>
            <Row style={styles.side}>
                {!isRoot && (
                    <IconButton
                        icon={isModal ? 'close' : 'chevron-left'}
                        label={isModal ? 'Close' : 'Back'}
                        onPress={() => onPress('back')}
                    />
                )}
            </Row>
            <Column fill>
                <Text variant="title" role="heading" align="center" numberOfLines={1}>
                    {title}
                </Text>
            </Column>
            <Row justify="flex-end" style={styles.side}>
                {action && (
                    <Touchable aria-label={action.label} onPress={() => onPress('action')} style={styles.action}>
                        {action.icon ? (
                            <Image source={action.icon} tintColor={colors.primary} style={styles.icon} />
                        ) : (
                            <Text variant="label" color="primary">
                                {action.label}
                            </Text>
                        )}
                    </Touchable>
                )}
            </Row>
        </Row>
    );
}

interface TabBarProps {
    tabs: Tab[];
    selectedIndex: number;
    bottomInset: number;
    onSelect(index: number): unknown;
}

export function TabBar({tabs, selectedIndex, bottomInset, onSelect}: TabBarProps): ReactElement {
    const styles = useStyles();
    const {colors} = useTheme();
    return (
        <View role="tablist" style={[styles.tabBar, {paddingBottom: bottomInset}]}>
            {tabs.map(({label, icon}, index) => {
                const color = index === selectedIndex ? 'primary' : 'onSurfaceVariant';
                return (
                    <Touchable
                        key={label}
                        role="tab"
                        testID={`tab-${label}`}
                        aria-selected={index === selectedIndex}
                        onPress={() => onSelect(index)}
                        style={styles.tab}>
                        <Image source={icon} tintColor={colors[color]} style={styles.icon} />
                        <Text color={color} style={styles.tabLabel}>
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStylesHook(colors => ({
    statusBar: {position: 'absolute', top: 0, left: 0, right: 0, paddingHorizontal: 30, pointerEvents: 'none'},
    topBar: {paddingHorizontal: 6, backgroundColor: colors.background},
    side: {minWidth: 64, minHeight: TOUCH_TARGET},
    action: {
        minWidth: TOUCH_TARGET,
        height: TOUCH_TARGET,
        paddingHorizontal: 10,
        alignItems: 'center',
        justifyContent: 'center',
    },
    icon: {width: 25, height: 25},
    tabBar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    tab: {flex: 1, height: 50, alignItems: 'center', justifyContent: 'center', gap: 1},
    tabLabel: {fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14},
}));
