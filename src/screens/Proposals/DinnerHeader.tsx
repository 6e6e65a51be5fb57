import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CoverThumbnail} from '../../components/CoverImage';
import {Column, Row} from '../../components/Stack';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {FUNDING_PLAN_LABELS, VISIBILITY_LABELS, type Proposal} from '../../entities/proposal';
import {formatDateTime} from '../../utils/formatDate';
import {formatCount, joinDetails} from '../../utils/formatText';

export function DinnerHeader({proposal}: {proposal: Proposal}): ReactElement {
    return (
        <Row gap={12}>
            <CoverThumbnail cover={proposal.cover} size={72} />
            <Column fill gap={1}>
                <Text variant="heading" role="heading">
                    {proposal.title}
                </Text>
                <Text variant="secondary">
                    {joinDetails(formatDateTime(proposal.startsAt), formatCount(proposal.guestCount, 'guest'))}
                </Text>
                <Row gap={6} wrap style={styles.tags}>
                    <Tag label={VISIBILITY_LABELS[proposal.visibility]} />
                    <Tag label={FUNDING_PLAN_LABELS[proposal.fundingPlan]} />
                </Row>
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create({tags: {marginTop: 3}});
