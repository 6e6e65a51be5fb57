import {useEffect, useRef, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import type {ColorName} from '../../../styles/colors';
import type {StepState, TimelineStep} from '../../../utils/bookingTimeline';
import {StepMarker} from './StepMarker';

const DETAIL_COLORS: Partial<Record<StepState, ColorName>> = {processing: 'warning', failed: 'error'};

/** Tells a screen reader when the step completes while the screen is open. */
function useCompletionAnnouncement(isDone: boolean, announcement: string): void {
    const wasDone = useRef(isDone);
    useEffect(() => {
        if (isDone && !wasDone.current) {
            AccessibilityInfo.announceForAccessibility(announcement);
        }
        wasDone.current = isDone;
    }, [isDone, announcement]);
}

function StepRow({step: {title, detail, state}, isLast}: {step: TimelineStep; isLast: boolean}): ReactElement {
    const isDone = state === 'done';
    const isUpcoming = state === 'upcoming';
    const label = `${title}: ${detail}`;
    useCompletionAnnouncement(isDone, label);
    return (
        <Row accessible role="checkbox" aria-checked={isDone} aria-disabled aria-label={label} gap={14} align="stretch">
            <StepMarker state={state} isLast={isLast} />
            <Column fill style={!isLast && styles.spaced}>
                <Text variant={isUpcoming ? 'body' : 'label'} color={isUpcoming ? 'onSurfaceVariant' : 'onSurface'}>
                    {title}
                </Text>
                <Text variant="secondary" color={DETAIL_COLORS[state]}>
                    {detail}
                </Text>
            </Column>
        </Row>
    );
}

export function BookingTimeline({steps}: {steps: TimelineStep[]}): ReactElement {
    return (
        <Card gap={0}>
            {steps.map((step, index) => (
                <StepRow key={step.title} step={step} isLast={index === steps.length - 1} />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({spaced: {paddingBottom: 12}});
