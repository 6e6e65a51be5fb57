import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Logo} from '../../components/artwork/Logo';
import {Button} from '../../components/Button';
import {CoverImage} from '../../components/CoverImage';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Cover} from '../../entities/cover';
import type {IdentifierKind} from '../../entities/identifier';
import {useCodeRequest} from '../../hooks/useCodeRequest';
import {useNavigation} from '../../hooks/useNavigation';
import {DARK_THEME, ThemeContext} from '../../styles/theme';
import {BUTTON_HEIGHT, SCREEN_PADDING} from '../../styles/tokens';
import {getSendCodeLabel, IdentifierField} from './IdentifierField';

const HERO_COVER: Cover = {imageId: null, dish: 'mussels', cloth: 'forest'};
const FADE_HEIGHT = 90;
const {background} = DARK_THEME.colors;

function Hero(): ReactElement {
    return (
        <CoverImage cover={HERO_COVER} style={styles.hero}>
            <View aria-hidden>
                <Svg width="100%" height={FADE_HEIGHT}>
                    <Defs>
                        <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
                            <Stop offset={0} stopColor={background} stopOpacity={0} />
                            <Stop offset={0.95} stopColor={background} stopOpacity={1} />
                        </LinearGradient>
                    </Defs>
                    <Rect width="100%" height="100%" fill="url(#fade)" />
                </Svg>
            </View>
        </CoverImage>
    );
}

/** Always dark, whatever the system's setting. */
export function WelcomeScreen(): ReactElement {
    const {open} = useNavigation();
    const insets = useSafeAreaInsets();
    const [kind, setKind] = useState<IdentifierKind>('phone');
    const request = useCodeRequest(kind, sentCode => open('Auth/Code', sentCode));
    const isPhone = kind === 'phone';

    return (
        <ThemeContext value={DARK_THEME}>
            <KeyboardAwareScrollView
                bounces={false}
                bottomOffset={BUTTON_HEIGHT * 2}
                keyboardShouldPersistTaps="handled"
                style={styles.screen}
                contentContainerStyle={styles.content}>
                <Hero />
                <View style={[styles.form, {paddingBottom: insets.bottom + 4}]}>
                    <Column gap={6}>
                        <Row gap={8}>
                            <Logo />
                            <Text variant="heading">Tableleaf</Text>
                        </Row>
                        <Text variant="display" role="heading">
                            There’s room at the table.
                        </Text>
                        <Text color="onSurfaceVariant">
                            Small dinners in real homes, cooked by chefs across Massachusetts and Rhode Island.
                        </Text>
                    </Column>
                    <IdentifierField kind={kind} request={request} />
                    <Column gap={2}>
                        <Button
                            variant="inverse"
                            label={getSendCodeLabel(kind, request)}
                            isLoading={request.isPending}
                            onPress={request.submit}
                        />
                        <Button
                            variant="text"
                            label={isPhone ? 'Use email instead' : 'Use phone instead'}
                            onPress={() => setKind(isPhone ? 'email' : 'phone')}
                        />
                    </Column>
                </View>
            </KeyboardAwareScrollView>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    screen: {backgroundColor: background},
    content: {flexGrow: 1},
    hero: {flexGrow: 1, minHeight: 190, marginBottom: -14, justifyContent: 'flex-end'},
    form: {gap: 14, paddingHorizontal: SCREEN_PADDING},
});
