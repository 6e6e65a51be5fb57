import {createRequest} from '../../dev/seed/bookingBuilders';
import {createChef, createMember} from '../../dev/seed/builders';
import type {SeedContext} from '../../dev/seed/seedContext';
import {createMessage} from '../../dev/seed/threads';
import {deliverMessage} from '../../functions/src/threads/deliverMessage';
import type {ThreadKey} from '../../src/entities/thread';

export const PROPOSAL_THREAD: ThreadKey = {kind: 'proposal', id: 'proposal1'};

/** Stores the member `dana`, the chef `ines`, and the request that `PROPOSAL_THREAD` belongs to. */
export async function createProposalThread(server: SeedContext) {
    const [dana, ines] = await Promise.all([createMember(server, {id: 'dana'}), createChef(server, {id: 'ines'})]);
    await createRequest(server, {proposalId: PROPOSAL_THREAD.id, hostId: 'dana', chefId: 'ines', title: 'Birthday'});
    return {dana, ines};
}

/** Stores and delivers a message, and returns its id. */
export async function postMessage(server: SeedContext, senderId: string, body: string, thread = PROPOSAL_THREAD) {
    const messageId = await createMessage(server, thread, {senderId, body});
    await deliverMessage(server, thread, messageId);
    return messageId;
}
