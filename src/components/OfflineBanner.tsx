import type {ReactElement} from 'react';
import {useIsOnline} from '../hooks/useSession';
import {createStylesHook} from '../styles/theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

/** Renders nothing while the device is online. */
export function OfflineBanner({detail = 'showing your saved copy'}: {detail?: string}): ReactElement | null {
    const styles = useStyles();
    if (useIsOnline()) {
        return null;
    }
    return (
        <Row gap={6} justify="center" role="alert" style={styles.banner}>
            <Icon name="cloud-off-outline" size={16} color="warning" />
            <Text variant="secondary" color="warning" style={styles.text}>
                <Text variant="secondaryLabel" color="warning">
                    Offline
                </Text>
                {` · ${detail}`}
            </Text>
        </Row>
    );
}

const useStyles = createStylesHook(colors => ({
    banner: {paddingVertical: 8, paddingHorizontal: 12, backgroundColor: colors.warningContainer},
    text: {flexShrink: 1},
}));
