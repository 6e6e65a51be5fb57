import type {ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import type {DinnerEvent} from '../../entities/event';

interface SaveButtonProps {
    event: DinnerEvent;
    isSaved: boolean;
    variant: 'plain' | 'floating';
    onToggle(event: DinnerEvent): void;
}

export function SaveButton({event, isSaved, variant, onToggle}: SaveButtonProps): ReactElement {
    return (
        <IconButton
            variant={variant}
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            label={isSaved ? `Remove ${event.title} from Saved` : `Save ${event.title}`}
            onPress={() => onToggle(event)}
        />
    );
}
