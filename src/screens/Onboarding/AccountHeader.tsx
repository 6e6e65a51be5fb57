import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Logo} from '../../components/artwork/Logo';
import {IconButton} from '../../components/IconButton';
import {ActionSheet} from '../../components/OptionSheet';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useContactSupport} from '../../hooks/useContactSupport';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {SCREEN_PADDING} from '../../styles/tokens';
import {SignOutSheet} from '../Profile/SignOutSheet';

/** The header of a root that has no Profile tab. Its menu keeps help, sign-out and deletion within reach. */
export function AccountHeader({onEditDetails}: {onEditDetails?(): void}): ReactElement {
    const navigation = useNavigation();
    const contactSupport = useContactSupport();
    const menu = useDisclosure();
    const signOutSheet = useDisclosure();
    return (
        <Row justify="space-between" style={styles.header}>
            <Row gap={8}>
                <Logo size={30} />
                <Text variant="dish">Tableleaf</Text>
            </Row>
            <IconButton icon="dots-horizontal" label="Account options" onPress={menu.open} />
            <ActionSheet
                title="Your account"
                isOpen={menu.isOpen}
                onClose={menu.close}
                actions={[
                    onEditDetails ? {label: 'Edit my details', icon: 'pencil-outline', onPress: onEditDetails} : null,
                    {label: 'Email the club', icon: 'email-outline', onPress: contactSupport},
                    {label: 'Sign out', icon: 'logout', onPress: signOutSheet.open},
                    {
                        label: 'Delete account',
                        icon: 'trash-can-outline',
                        isDestructive: true,
                        onPress: () => navigation.open('Profile/DeleteAccount'),
                    },
                ]}
            />
            <SignOutSheet sheet={signOutSheet} />
        </Row>
    );
}

const styles = StyleSheet.create({header: {paddingLeft: SCREEN_PADDING, paddingRight: 10}});
