import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {CertificationsNotice} from '../../components/CertificationsNotice';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useNavigation} from '../../hooks/useNavigation';
import {useQuery} from '../../hooks/useQuery';
import {createOwnPlansQuery} from '../../services/mealPrep/planQueries';
import {formatDeliveryDays} from './labels';
import {PlanRow} from './PlanCard';

export function OwnPlansScreen(): ReactElement {
    const navigation = useNavigation();
    const plans = useQuery(createOwnPlansQuery());
    return (
        <Screen
            isScrollable={false}
            footer={<Button icon="plus" label="New plan" onPress={() => navigation.open('MealPrep/PlanEditor', {})} />}>
            <QueryList
                query={plans}
                items={plans.data}
                header={<CertificationsNotice requiredCount={4} />}
                renderItem={plan => (
                    <PlanRow
                        plan={plan}
                        detail={
                            <Row gap={8} wrap>
                                <Tag
                                    label={plan.isOpen ? 'Open' : 'Closed'}
                                    tone={plan.isOpen ? 'positive' : 'neutral'}
                                />
                                <Text variant="secondary">{formatDeliveryDays(plan.deliveryDays)}</Text>
                            </Row>
                        }
                        onPress={() => navigation.open('MealPrep/PlanEditor', {planId: plan.id})}
                    />
                )}
                empty={
                    <EmptyState
                        illustration="basket"
                        title="No plans yet."
                        message="A plan is a week of your cooking at one price."
                    />
                }
            />
        </Screen>
    );
}
