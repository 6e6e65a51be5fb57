import type {ReactElement} from 'react';
import {StateIllustration, type StateIllustrationName} from '../../components/artwork/StateIllustration';
import {Column} from '../../components/Stack';
import {Tag, type TagProps} from '../../components/Tag';
import {Text} from '../../components/Text';
import type {MembershipStatus} from '../../entities/membership';

interface StatusContent {
    illustration: StateIllustrationName;
    tag: TagProps;
    title: string;
    message: string;
}

const PENDING_TAG: TagProps = {label: 'Pending', tone: 'warning', icon: 'clock-outline'};

const STATUS_CONTENT: Record<MembershipStatus, StatusContent> = {
    pending: {
        illustration: 'waiting',
        tag: PENDING_TAG,
        title: 'We’re setting your place.',
        message: 'We’ll let you know the moment you’re in.',
    },
    idRejected: {
        illustration: 'search',
        tag: {label: 'Action needed', tone: 'error', icon: 'alert-circle-outline'},
        title: 'We need another look.',
        message: 'We couldn’t verify the ID you sent.',
    },
    awaitingCertification: {
        illustration: 'chef',
        tag: PENDING_TAG,
        title: 'One certificate to go.',
        message: 'Your kitchen opens with your first approval.',
    },
    active: {
        illustration: 'success',
        tag: {label: 'Active', tone: 'positive', icon: 'check'},
        title: 'You’re a member.',
        message: 'Buy seats, book a chef or sign up for meal prep.',
    },
    rejected: {
        illustration: 'locked',
        tag: {label: 'Not approved', tone: 'error'},
        title: 'We can’t offer you membership.',
        message:
            'This is based on your background check. You can ask for a copy of the report and dispute anything that’s wrong.',
    },
    suspended: {
        illustration: 'locked',
        tag: {label: 'Suspended', tone: 'error'},
        title: 'Your membership is on hold.',
        message:
            'You can’t book or send messages for now. Write to us to learn why, or about anything you’ve already booked.',
    },
};

export function StatusHero({status}: {status: MembershipStatus}): ReactElement {
    const {illustration, tag, title, message} = STATUS_CONTENT[status];
    return (
        <Column align="center" gap={8}>
            <StateIllustration name={illustration} />
            <Tag {...tag} />
            <Text variant="heading" align="center" role="heading">
                {title}
            </Text>
            <Text color="onSurfaceVariant" align="center">
                {message}
            </Text>
        </Column>
    );
}
