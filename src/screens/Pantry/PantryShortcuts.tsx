import type {ReactElement} from 'react';
import {Icon, type IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useChefPlan} from '../../hooks/useChefPlan';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useQuery} from '../../hooks/useQuery';
import {createPendingScanQuery} from '../../services/pantryQueries';
import {createStylesHook} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';
import {formatMonthDay} from '../../utils/formatDate';
import {describeRemainingScans} from './describeChefPlan';
import {useOpenScanner} from './useOpenScanner';

interface ShortcutTileProps {
    icon: IconName;
    title: string;
    subtitle: string;
    isEmphasized?: boolean;
    onPress(): void;
}

function ShortcutTile({icon, title, subtitle, isEmphasized, onPress}: ShortcutTileProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable onPress={onPress} style={[styles.tile, isEmphasized && styles.emphasized]}>
            <Icon name={icon} size={26} color={isEmphasized ? 'onPrimary' : 'primary'} />
            <Column gap={1}>
                <Text variant="label" color={isEmphasized ? 'onPrimary' : 'onSurface'}>
                    {title}
                </Text>
                <Text variant="secondary" color={isEmphasized ? 'onPrimary' : 'onSurfaceVariant'}>
                    {subtitle}
                </Text>
            </Column>
        </Touchable>
    );
}

/** The ways to the scanner, the shopping lists and a receipt that still awaits review. */
export function PantryShortcuts(): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    const {data: plan} = useChefPlan();
    const openScanner = useOpenScanner(plan);
    const [pendingScan] = useQuery(createPendingScanQuery()).data ?? [];
    return (
        <Column gap={12}>
            <Row gap={12} align="stretch">
                <ShortcutTile
                    isEmphasized
                    icon="line-scan"
                    title="Scan receipt"
                    subtitle={plan ? describeRemainingScans(plan, now) : 'Update prices from a photo'}
                    onPress={openScanner}
                />
                <ShortcutTile
                    icon="cart-outline"
                    title="Shopping lists"
                    subtitle="One for each dinner"
                    onPress={() => navigation.open('Pantry/ShoppingLists')}
                />
            </Row>
            {pendingScan && (
                <Notice
                    tone="warning"
                    icon="receipt-text-outline"
                    message={`The receipt you scanned on ${formatMonthDay(pendingScan.createdAt)} hasn’t changed any prices yet.`}
                    action={{
                        label: 'Review it',
                        onPress: () => navigation.open('Pantry/ReceiptReview', {scanId: pendingScan.id}),
                    }}
                />
            )}
        </Column>
    );
}

const useStyles = createStylesHook(colors => ({
    tile: {
        flex: 1,
        gap: 12,
        padding: 14,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    emphasized: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
