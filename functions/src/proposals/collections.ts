import {z} from 'zod';
import {allergiesSchema} from '../../../src/entities/allergies';
import {idSchema} from '../../../src/entities/fields';
import {invitationSchema} from '../../../src/entities/invitation';
import {proposalSchema} from '../../../src/entities/proposal';
import {defineCollection} from '../core/collection';

export const getProposals = defineCollection('proposals', proposalSchema);
export const getInvitations = defineCollection('invitations', invitationSchema);

/** `invitationAllergies/{invitationId}`: kept from acceptance until the ticket exists, where the host cannot read it. */
export const getInvitationAllergies = defineCollection(
    'invitationAllergies',
    z.object({id: idSchema, allergies: allergiesSchema}),
);
