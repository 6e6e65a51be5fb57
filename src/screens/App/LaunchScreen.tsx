import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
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
        <Column fill align="center" justify="center" style={styles.screen}>
            <Image
                source={require('../../../assets/brand/launch-logo.png')}
                aria-label="Tableleaf"
                style={styles.logo}
            />
        </Column>
    );
}

const styles = StyleSheet.create({screen: {backgroundColor: BRAND_COLORS.green}, logo: {width: 128, height: 128}});
