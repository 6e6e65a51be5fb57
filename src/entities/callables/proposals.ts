import {z} from 'zod';
import {addressSchema} from '../address';
import {allergiesSchema} from '../allergies';
import {MAX_CAPACITY} from '../event';
import {centsSchema, clientIdSchema, emptySchema, idSchema, instantSchema} from '../fields';
import {guestSchema} from '../guestEmails';
import {invitationCodeSchema} from '../invitation';
import {paymentSessionSchema} from '../payment';
import {
    briefSchema,
    dinnerTitleSchema,
    fundingPlanSchema,
    guestCountSchema,
    proposalNoteSchema,
    termsSchema,
    visibilitySchema,
} from '../proposal';
import {defineCallables} from './defineCallable';

const proposalReferenceSchema = z.object({proposalId: clientIdSchema});
const versionedReferenceSchema = proposalReferenceSchema.extend({termsVersion: z.number().int()});
const invitationReferenceSchema = z.object({invitationId: idSchema});

const dinnerSchema = proposalReferenceSchema.extend({
    title: dinnerTitleSchema,
    note: proposalNoteSchema,
    startsAt: instantSchema,
    fundingPlan: fundingPlanSchema,
});

const offerSchema = proposalReferenceSchema.extend({
    terms: termsSchema,
    visibility: visibilitySchema,
    /** Null keeps the menu that the proposal has, if any. */
    menuId: idSchema.nullable(),
});

export const proposalsCallables = defineCallables({
    requestProposal: {
        access: 'member',
        input: dinnerSchema.extend({
            chefId: idSchema,
            guestCount: guestCountSchema,
            address: addressSchema,
            menuId: idSchema.nullable(),
            brief: briefSchema.nullable(),
        }),
        output: emptySchema,
    },
    startProposal: {
        access: 'chef',
        input: dinnerSchema.extend({...offerSchema.shape, previousProposalId: clientIdSchema}),
        output: emptySchema,
    },
    sendProposal: {access: 'chef', input: offerSchema, output: emptySchema},
    attachProposalMenu: {
        access: 'chef',
        input: proposalReferenceSchema.extend({menuId: idSchema}),
        output: emptySchema,
    },
    acceptProposal: {access: 'member', input: versionedReferenceSchema, output: emptySchema},
    declineProposal: {
        access: 'member',
        input: proposalReferenceSchema.extend({reason: proposalNoteSchema}),
        output: emptySchema,
    },
    changeBookingAddress: {
        access: 'member',
        input: proposalReferenceSchema.extend({address: addressSchema}),
        output: emptySchema,
    },
    reviseBookingTerms: {
        access: 'chef',
        input: proposalReferenceSchema.extend({terms: termsSchema}),
        output: emptySchema,
    },
    answerBookingRevision: {
        access: 'member',
        input: versionedReferenceSchema.extend({isAccepted: z.boolean()}),
        output: emptySchema,
    },
    startDepositPayment: {access: 'member', input: versionedReferenceSchema, output: paymentSessionSchema},
    startBalancePayment: {access: 'member', input: proposalReferenceSchema, output: paymentSessionSchema},
    cancelBooking: {
        access: 'member',
        input: proposalReferenceSchema.extend({reason: proposalNoteSchema, expectedRetainedCents: centsSchema}),
        output: emptySchema,
    },
    setCompanionCount: {
        access: 'member',
        input: proposalReferenceSchema.extend({companionCount: z.number().int().min(0).max(MAX_CAPACITY)}),
        output: emptySchema,
    },
    inviteGuests: {
        access: 'member',
        input: proposalReferenceSchema.extend({guests: z.array(guestSchema).min(1).max(MAX_CAPACITY)}),
        output: z.object({invitedCount: z.number().int()}),
    },
    resendInvitation: {access: 'member', input: invitationReferenceSchema, output: emptySchema},
    removeInvitation: {access: 'member', input: invitationReferenceSchema, output: emptySchema},
    redeemInvitationCode: {
        access: 'member',
        input: z.object({code: invitationCodeSchema}),
        output: invitationReferenceSchema,
    },
    claimInvitation: {access: 'member', input: invitationReferenceSchema, output: emptySchema},
    acceptInvitation: {
        access: 'member',
        input: invitationReferenceSchema.extend({allergies: allergiesSchema, expectedShareCents: centsSchema}),
        /** `session` is null if the host pays. */
        output: z.object({session: paymentSessionSchema.nullable()}),
    },
    declineInvitation: {access: 'member', input: invitationReferenceSchema, output: emptySchema},
});
