import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';

export function LateTermsNotice(): ReactElement {
    return (
        <Notice
            tone="warning"
            title="Less than 72 hours away"
            message="The dinner is private, and the host pays the whole total up front to confirm it."
        />
    );
}
