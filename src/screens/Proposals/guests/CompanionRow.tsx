import {useState, type ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {SubmitButton} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import type {Proposal} from '../../../entities/proposal';
import {useCallable} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useUser} from '../../../hooks/useSession';
import {formatCount} from '../../../utils/formatText';

interface CompanionProps {
    proposal: Proposal;
    availableSeatCount: number;
}

function CompanionSheet({proposal, availableSeatCount, onClose}: CompanionProps & {onClose(): void}): ReactElement {
    const [companionCount, setCompanionCount] = useState(proposal.companionCount);
    const change = useCallable('setCompanionCount');

    async function saveCount(): Promise<void> {
        if (await change.run({proposalId: proposal.id, companionCount})) {
            onClose();
        }
    }
    return (
        <Sheet
            isOpen
            title="Your companions"
            onClose={onClose}
            footer={<SubmitButton label="Save" action={change} onPress={saveCount} />}>
            <Text color="onSurfaceVariant">
                Keep seats for people who aren’t members, like a partner or a parent. They come on your ticket, you
                cover their seats, and you give them the address.
            </Text>
            <Stepper
                label="Companions"
                min={0}
                max={proposal.companionCount + availableSeatCount}
                value={companionCount}
                onChange={setCompanionCount}
            />
        </Sheet>
    );
}

/** The host's own row of the guest list. */
export function CompanionRow({isEditable, ...props}: CompanionProps & {isEditable: boolean}): ReactElement {
    const {name, photoId} = useUser();
    const sheet = useDisclosure();
    const {companionCount} = props.proposal;
    return (
        <>
            <ListRow
                leading={<Avatar name={name} photoId={photoId} size={40} />}
                title="You"
                subtitle={companionCount > 0 ? `With ${formatCount(companionCount, 'companion')}` : 'Host'}
                trailing={
                    isEditable && <Button isCompact variant="secondary" label="Companions" onPress={sheet.open} />
                }
            />
            {sheet.isOpen && <CompanionSheet {...props} onClose={sheet.close} />}
        </>
    );
}
