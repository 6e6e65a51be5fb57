import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {version} from '../../../package.json';
import {DividedList} from '../../components/Card';
import {CoverImage} from '../../components/CoverImage';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {AGREEMENT_KINDS} from '../../entities/agreement';
import type {Cover} from '../../entities/cover';
import {usePlatform} from '../../hooks/useClient';
import {useContactSupport} from '../../hooks/useContactSupport';
import {RADIUS} from '../../styles/tokens';
import {AgreementRow} from '../Onboarding/AgreementRow';

const COVER: Cover = {imageId: null, dish: 'oysters', cloth: 'forest'};

export function AboutScreen(): ReactElement {
    const {supportEmail} = usePlatform();
    const contactSupport = useContactSupport();
    return (
        <Screen>
            <CoverImage cover={COVER} style={styles.cover} />
            <Column gap={6}>
                <Text variant="overline" color="primary">{`Version ${version}`}</Text>
                <Text variant="display" role="heading">
                    Tableleaf
                </Text>
                <Text color="onSurfaceVariant">
                    Named for the leaf that extends a table for more guests. Small dinners in real homes, across
                    Massachusetts and Rhode Island.
                </Text>
            </Column>
            <DividedList isCard>
                <ListRow icon="email-outline" title="Email the club" subtitle={supportEmail} onPress={contactSupport} />
                {AGREEMENT_KINDS.map(kind => (
                    <AgreementRow key={kind} kind={kind} />
                ))}
            </DividedList>
        </Screen>
    );
}

const styles = StyleSheet.create({cover: {height: 180, borderRadius: RADIUS.card}});
