import type {ReactElement} from 'react';
import {Field} from '../../components/form/Field';
import {Icon, type IconName} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ApplicantRole} from '../../entities/membership';
import {createStylesHook} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';

const ROLE_OPTIONS: {role: ApplicantRole; label: string; hint: string; icon: IconName}[] = [
    {
        role: 'guest',
        label: 'Guest',
        hint: 'Find a seat at a chef’s table. You can host any time.',
        icon: 'silverware-fork-knife',
    },
    {role: 'host', label: 'Host', hint: 'Have a chef cook at your place, and buy seats too.', icon: 'home-heart'},
    {role: 'chef', label: 'Chef', hint: 'Cook for members. You’ll need at least one certificate.', icon: 'chef-hat'},
];

export function RoleField({
    value,
    onChange,
}: {
    value: ApplicantRole;
    onChange(role: ApplicantRole): void;
}): ReactElement {
    const styles = useStyles();
    return (
        <Field label="I’m joining as a" hint={ROLE_OPTIONS.find(({role}) => role === value)?.hint}>
            <Row gap={8} align="stretch" role="radiogroup">
                {ROLE_OPTIONS.map(({role, label, icon}) => {
                    const isSelected = role === value;
                    const color = isSelected ? 'onPrimary' : 'onSurface';
                    return (
                        <Touchable
                            key={role}
                            role="radio"
                            aria-label={label}
                            aria-checked={isSelected}
                            onPress={() => onChange(role)}
                            style={[styles.tile, isSelected && styles.selectedTile]}>
                            <Icon name={icon} size={28} color={color} />
                            <Text variant="label" color={color}>
                                {label}
                            </Text>
                        </Touchable>
                    );
                })}
            </Row>
        </Field>
    );
}

const useStyles = createStylesHook(colors => ({
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: 4,
        paddingVertical: 14,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    selectedTile: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
