import {z} from 'zod';
import {idSchema, instantSchema} from './fields';
import type {LinkPath} from './link';

export const MAX_MESSAGE_LENGTH = 2000;

export const threadKindSchema = z.enum(['proposal', 'subscription']);
export type ThreadKind = z.infer<typeof threadKindSchema>;

/** Addresses the thread of the proposal or subscription `id`. */
export const threadKeySchema = z.object({kind: threadKindSchema, id: idSchema});
export type ThreadKey = z.infer<typeof threadKeySchema>;

export function getThreadParentPath({kind, id}: ThreadKey): string {
    return `${kind}s/${id}`;
}

export function getThreadLink({kind, id}: ThreadKey): LinkPath {
    return `${kind}-thread/${id}`;
}

const commonParentFields = {id: idSchema, chefId: idSchema, chefName: z.string(), status: z.string()};

/** The fields of `proposals/{id}` that a thread uses. */
const proposalParentSchema = z.object({
    ...commonParentFields,
    hostId: idSchema,
    hostName: z.string(),
    title: z.string(),
    eventId: idSchema.nullable(),
});

/** The fields of `subscriptions/{id}` that a thread uses. */
const subscriptionParentSchema = z.object({
    ...commonParentFields,
    guestId: idSchema,
    guestName: z.string(),
    planTitle: z.string(),
});

export const threadParentSchema = z.union([proposalParentSchema, subscriptionParentSchema]);
export type ThreadParent = z.infer<typeof threadParentSchema>;

export interface ThreadParty {
    id: string;
    name: string;
}

export function getThreadParties(parent: ThreadParent): {member: ThreadParty; chef: ThreadParty} {
    return {
        member:
            'hostId' in parent
                ? {id: parent.hostId, name: parent.hostName}
                : {id: parent.guestId, name: parent.guestName},
        chef: {id: parent.chefId, name: parent.chefName},
    };
}

export function getOtherParty(parent: ThreadParent, userId: string): ThreadParty {
    const {member, chef} = getThreadParties(parent);
    return userId === chef.id ? member : chef;
}

export function getThreadTitle(parent: ThreadParent): string {
    return 'title' in parent ? parent.title : parent.planTitle;
}

/** `<parent>/{id}/messages/{messageId}`: the sender writes `senderId`, `body` and `sentAt`. */
export const messageSchema = z.object({
    id: idSchema,
    senderId: idSchema,
    body: z.string(),
    sentAt: instantSchema,
    /** Set by the back office, which also empties `body`. */
    isRemoved: z.boolean().default(false),
});
export type Message = z.infer<typeof messageSchema>;

/** `<parent>/{id}/threadStates/{userId}`: one party's view of the thread. Its owner can only reset `unreadCount`. */
export const threadStateSchema = z.object({
    id: idSchema,
    thread: threadKeySchema,
    partyIds: z.array(idSchema),
    unreadCount: z.number().int(),
    lastMessage: messageSchema.nullable(),
    notifiedAt: instantSchema.nullable(),
});
export type ThreadState = z.infer<typeof threadStateSchema>;

/** A message on the sender's phone that the thread does not list yet. */
export const outgoingMessageSchema = z.object({
    id: idSchema,
    body: z.string(),
    status: z.enum(['sending', 'sent', 'failed', 'refused']),
    createdAt: instantSchema,
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;
