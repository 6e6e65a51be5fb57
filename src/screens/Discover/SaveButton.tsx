import type {ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import type {DinnerEvent} from '../../entities/event';

interface SaveButtonProps {
    event: DinnerEvent;
    isSaved: boolean;
    variant: 'plain' | 'floating';
    onChange(event: DinnerEvent, isSaved: boolean): void;
}

export function SaveButton({event, isSaved, variant, onChange}: SaveButtonProps): ReactElement {
    return (
        <IconButton
            variant={variant}
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            label={isSaved ? `Remove ${event.title} from Saved` : `Save ${event.title}`}
            onPress={() => onChange(event, !isSaved)}
        />
    );
}
