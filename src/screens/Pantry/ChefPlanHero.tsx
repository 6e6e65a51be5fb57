import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DividedList} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {BRAND_COLORS} from '../../styles/colors';
import {DARK_THEME, ThemeContext} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';

const BENEFITS: ListRowProps[] = [
    {icon: 'line-scan', title: 'Unlimited receipt scans', subtitle: 'Keep every price current.'},
    {
        icon: 'cart-outline',
        title: 'AI shopping lists',
        subtitle: 'Sorted by aisle, with suggestions from your own dishes.',
    },
    {icon: 'creation-outline', title: 'New AI tools', subtitle: 'Included as they arrive.'},
];

/** A card in the brand's green, the same in light and dark. */
export function ChefPlanHero({title, message}: {title: string; message: string}): ReactElement {
    return (
        <ThemeContext value={DARK_THEME}>
            <Column gap={8} style={styles.hero}>
                <Row gap={6}>
                    <Icon name="chef-hat" size={18} color="warning" />
                    <Text variant="overline" color="warning">
                        Chef Pro
                    </Text>
                </Row>
                <Text variant="display" role="heading">
                    {title}
                </Text>
                <Text>{message}</Text>
            </Column>
        </ThemeContext>
    );
}

export function ChefPlanBenefits(): ReactElement {
    return (
        <DividedList>
            {BENEFITS.map(benefit => (
                <ListRow key={benefit.title} tone="positive" {...benefit} />
            ))}
        </DividedList>
    );
}

const styles = StyleSheet.create({hero: {padding: 20, borderRadius: RADIUS.card, backgroundColor: BRAND_COLORS.green}});
