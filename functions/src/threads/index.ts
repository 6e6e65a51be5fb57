import type {ThreadKind} from '../../../src/entities/thread';
import type {Feature, Trigger} from '../core/feature';
import {deliverMessage} from './deliverMessage';

function createMessageTrigger(kind: ThreadKind): Trigger {
    return {
        document: `${kind}s/{parentId}/messages/{id}`,
        on: 'create',
        handle: (context, {parentId, id}) => deliverMessage(context, {kind, id: parentId as string}, id),
    };
}

export const threadsFeature: Feature = {
    triggers: {
        deliverProposalMessage: createMessageTrigger('proposal'),
        deliverSubscriptionMessage: createMessageTrigger('subscription'),
    },
};
