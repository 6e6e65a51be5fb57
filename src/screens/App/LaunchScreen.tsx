import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useAction} from '../../hooks/useAction';
import {useClient} from '../../hooks/useClient';
import {useSession} from '../../hooks/useSession';
import {useStatusBarOverPicture} from '../../hooks/useTopBar';
import {refreshAllQueries} from '../../services/connectivity';
import {signOutMember} from '../../services/session';
import {BRAND_COLORS} from '../../styles/colors';

export function LaunchScreen(): ReactElement {
    const client = useClient();
    const isUnavailable = useSession().status === 'unavailable';
    const signOut = useAction(signOutMember, {showsErrorToast: true});
    useStatusBarOverPicture(!isUnavailable);

    if (isUnavailable) {
        return (
            <Screen>
                <EmptyState
                    illustration="offline"
                    title="We couldn’t load your account."
                    message="Check your connection and try again."
                    action={{label: 'Try again', onPress: () => refreshAllQueries(client)}}
                    secondaryAction={{label: 'Sign out', onPress: signOut.run}}
                />
            </Screen>
        );
    }
    return (
        <Column fill align="center" justify="center" gap={12} style={styles.screen}>
            <Text variant="display" style={styles.name}>
                Tableleaf
            </Text>
        </Column>
    );
}

const styles = StyleSheet.create({screen: {backgroundColor: BRAND_COLORS.green}, name: {color: BRAND_COLORS.cream}});
