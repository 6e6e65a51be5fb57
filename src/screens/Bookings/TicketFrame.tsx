import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GREEN_THEME} from '../../components/GreenCard';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Row} from '../../components/Stack';
import {useNavigation} from '../../hooks/useNavigation';
import {BRAND_COLORS} from '../../styles/colors';
import {ThemeContext} from '../../styles/theme';
import {SCREEN_PADDING} from '../../styles/tokens';

/** The green screen behind a ticket. Its children get the green theme. */
export function TicketFrame({onShare, children}: {onShare?(): void; children: ReactNode}): ReactElement {
    const {close} = useNavigation();
    const insets = useSafeAreaInsets();
    return (
        <ThemeContext value={GREEN_THEME}>
            <View style={[styles.screen, {paddingTop: insets.top}]}>
                <OfflineBanner detail="showing your saved ticket" />
                <Row justify="space-between" style={styles.bar}>
                    <IconButton icon="close" label="Close" onPress={close} />
                    {onShare && <IconButton icon="export-variant" label="Share" onPress={onShare} />}
                </Row>
                {/* Without this setting, the first tap in a sheet rendered inside only dismisses the keyboard. */}
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, {paddingBottom: 20 + insets.bottom}]}>
                    {children}
                </ScrollView>
            </View>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: BRAND_COLORS.green},
    bar: {paddingHorizontal: 6},
    content: {flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_PADDING},
});
