import type {ReactElement} from 'react';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Stack';
import type {MoveOffset} from '../../../entities/menuDraft';

interface ReorderButtonsProps {
    itemName: string;
    canMove(offset: MoveOffset): boolean;
    onMove(offset: MoveOffset): void;
}

export function ReorderButtons({itemName, canMove, onMove}: ReorderButtonsProps): ReactElement {
    return (
        <Row>
            <IconButton
                icon="arrow-up"
                label={`Move ${itemName} up`}
                isDisabled={!canMove(-1)}
                onPress={() => onMove(-1)}
            />
            <IconButton
                icon="arrow-down"
                label={`Move ${itemName} down`}
                isDisabled={!canMove(1)}
                onPress={() => onMove(1)}
            />
        </Row>
    );
}
