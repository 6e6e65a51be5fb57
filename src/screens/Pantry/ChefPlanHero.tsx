import type {ReactElement} from 'react';
import {DividedList} from '../../components/Card';
import {GreenCard} from '../../components/GreenCard';
import {Icon} from '../../components/Icon';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';

const BENEFITS: ListRowProps[] = [
    {icon: 'line-scan', title: 'Unlimited receipt scans', subtitle: 'Keep every price current.'},
    {
        icon: 'cart-outline',
        title: 'AI shopping lists',
        subtitle: 'Sorted by aisle, with suggestions from your own dishes.',
    },
    {icon: 'creation-outline', title: 'New AI tools', subtitle: 'Included as they arrive.'},
];

export function ChefPlanHero({title, message}: {title: string; message: string}): ReactElement {
    return (
        <GreenCard gap={8}>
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
        </GreenCard>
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
