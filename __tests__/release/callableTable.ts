import {createFakePurchaseToken} from '../../dev/fakes/fakePurchaseToken';
import {SAMPLE_TERMS as terms} from '../../dev/seed/bookingBuilders';
import {SAMPLE_ADDRESS as address, SAMPLE_MENU as menu} from '../../dev/seed/builders';
import {createDinnerDetails} from '../../dev/seed/dinnerBuilders';
import {SAMPLE_PLAN} from '../../dev/seed/mealPrepBuilders';
import type {SeedContext} from '../../dev/seed/seedContext';
import type {CallableName, CallableRequest} from '../../src/entities/callables';
import type {CallableAccess} from '../../src/entities/callables/defineCallable';
import {DAY_MS} from '../../src/entities/time';
import {OWNED, type GeneratedIds} from './clubFixture';

/** The call is not refused, and has no effect, because it reaches only the caller's own documents. */
export const SUCCEEDED = 'succeeded';

/** The input names nothing private to another member, so there is no wrong member to call it as. */
export const NO_TARGET = null;

/** `input` is valid. `outsiderOutcome` is the error code that `outsider` gets for it. */
export type CallableRow<Name extends CallableName = CallableName> = [
    access: CallableAccess,
    input: CallableRequest<Name>,
    outsiderOutcome: string | null,
];

export type CallableTable = {[Name in CallableName]: CallableRow<Name>};

const DENIED = 'not-allowed';

export function createCallableTable(server: SeedContext, ids: GeneratedIds): CallableTable {
    const {eventId, menuId, ticketId, proposalId, planId, subscriptionId, ingredientId, scanId} = OWNED;
    const {paymentId, invitationId, orderId} = ids;
    const identifier = 'owner@example.com';
    const friend = {name: 'Ann', email: 'ann@example.com'};
    const allergies = {allergens: ['milk' as const], note: 'Kiwi'};
    const cover = {imageId: null, dish: 'roast', cloth: 'wine'} as const;
    const line = {ingredientId, qty: 1, unit: 'lb'};
    const editedMenu = {menu, lines: {chicken: [line]}};
    const time = {deliveryDay: 'thu', slot: '17:00-19:00'} as const;
    const offer = {proposalId, terms, visibility: 'private', menuId} as const;
    const startsAt = server.clock.now() + 10 * DAY_MS;
    const dinner = {proposalId, title: 'Birthday', note: '', startsAt, fundingPlan: 'split'} as const;
    const brief = {occasion: 'Birthday', cuisine: 'Thai', courses: 3, dietary: '', budgetCents: 9000};
    const planTerms = {weeklyPriceCents: 12_000, noticeWeeks: 2, mode: 'delivery'} as const;
    const versions = {membershipTerms: 1, safetyAndConduct: 1, backgroundCheckConsent: 1};
    const purchase = {purchaseId: OWNED.purchaseId, planId: 'chef-pro-monthly-trial', willRenew: true};
    const ticketOrder = {ticketId, eventId, seatCount: 1, expectedTotalCents: 8500, allergies, friendName: 'Ann'};
    const report = {reportId: OWNED.reportId, reason: 'spam', note: ''} as const;

    return {
        requestCode: ['public', {identifier}, NO_TARGET],
        verifyCode: ['public', {identifier, code: '000000'}, 'code-expired'],
        changeIdentifier: ['applicant', {identifier, code: '000000'}, 'code-expired'],
        syncClock: ['public', {}, NO_TARGET],

        saveApplicantProfile: ['applicant', {name: 'Ann Li', role: 'guest', state: 'RI', zip: '02906'}, NO_TARGET],
        signAgreements: ['applicant', {signedName: 'Ann Li', versions}, NO_TARGET],
        submitIdentity: ['applicant', {kind: 'photo', imageId: 'identityImage'}, DENIED],
        submitCertification: [
            'applicant',
            {type: 'foodPermit', expiresOn: '2028-01-01', imageId: 'certificateImage'},
            DENIED,
        ],
        finishChefOnboarding: ['applicant', {}, NO_TARGET],
        continueAsGuest: ['applicant', {}, NO_TARGET],
        updateProfile: ['applicant', {name: 'Inês Medeiros', photoId: 'avatarImage', town: '', bio: ''}, DENIED],
        listCommitments: ['account', {}, NO_TARGET],
        deleteAccount: ['account', {}, NO_TARGET],
        markAllNotificationsRead: ['applicant', {}, NO_TARGET],
        uploadImage: ['applicant', {imageId: 'coverImage', purpose: 'cover', base64: 'AAAA'}, DENIED],

        confirmPayment: ['member', {paymentId}, DENIED],
        cancelPayment: ['member', {paymentId}, DENIED],
        getSavedCard: ['member', {}, NO_TARGET],
        removeSavedCard: ['member', {}, NO_TARGET],
        startCardSetup: ['member', {setupId: 'newSetup'}, NO_TARGET],

        holdSeats: ['member', {eventId: `booking-${proposalId}`, seatCount: 1}, 'sales-closed'],
        releaseSeats: ['member', {eventId}, SUCCEEDED],
        startTicketPayment: ['member', ticketOrder, DENIED],
        previewTicketRefund: ['member', {ticketId}, DENIED],
        refundTicket: ['member', {ticketId}, DENIED],
        updateTicketAllergies: ['member', {ticketId, allergies}, DENIED],
        getVenue: ['member', {eventId}, 'ticket-required'],
        joinWaitlist: ['member', {eventId: `booking-${proposalId}`}, 'sales-closed'],
        leaveWaitlist: ['member', {eventId}, SUCCEEDED],

        saveMenu: ['chef', {menuId, ...editedMenu, cover, pricePerSeatCents: 8500}, DENIED],
        publishMenu: ['chef', {menuId}, DENIED],
        unpublishMenu: ['chef', {menuId}, DENIED],
        duplicateMenu: ['chef', {menuId, copyId: 'menu-copy'}, DENIED],
        deleteMenu: ['chef', {menuId}, DENIED],
        saveDinner: ['chef', {eventId, menuId, details: createDinnerDetails(server)}, DENIED],
        publishDinner: ['chef', {eventId}, DENIED],
        deleteDinnerDraft: ['chef', {eventId}, DENIED],
        cancelDinner: ['chef', {eventId, reason: '', expectedRefundCents: 8500}, DENIED],
        saveEventMenu: ['chef', {eventId, ...editedMenu}, DENIED],
        swapEventMenu: ['chef', {eventId, menuId}, DENIED],
        checkInGuest: ['chef', {ticketId, isCheckedIn: true}, DENIED],
        sendDinnerUpdate: ['chef', {eventId, updateId: 'newUpdate', body: 'Hello'}, DENIED],

        requestProposal: ['member', {...dinner, chefId: 'chef', guestCount: 12, address, menuId, brief}, DENIED],
        startProposal: [
            'chef',
            {...dinner, ...offer, proposalId: 'newProposal', previousProposalId: proposalId},
            DENIED,
        ],
        sendProposal: ['chef', offer, DENIED],
        attachProposalMenu: ['chef', {proposalId, menuId}, DENIED],
        acceptProposal: ['member', {proposalId, termsVersion: 1}, DENIED],
        declineProposal: ['member', {proposalId, reason: ''}, DENIED],
        changeBookingAddress: ['member', {proposalId, address}, DENIED],
        reviseBookingTerms: ['chef', {proposalId, terms}, DENIED],
        answerBookingRevision: ['member', {proposalId, termsVersion: 1, isAccepted: true}, DENIED],
        startDepositPayment: ['member', {proposalId, termsVersion: 1}, DENIED],
        startBalancePayment: ['member', {proposalId}, DENIED],
        cancelBooking: ['member', {proposalId, reason: '', expectedRetainedCents: 0}, DENIED],
        setCompanionCount: ['member', {proposalId, companionCount: 1}, DENIED],
        inviteGuests: ['member', {proposalId, guests: [friend]}, DENIED],
        resendInvitation: ['member', {invitationId}, DENIED],
        removeInvitation: ['member', {invitationId}, DENIED],
        redeemInvitationCode: ['member', {code: 'ABCDE23456'}, 'invitation-code-invalid'],
        claimInvitation: ['member', {invitationId}, DENIED],
        acceptInvitation: ['member', {invitationId, allergies, expectedShareCents: 8500}, DENIED],
        declineInvitation: ['member', {invitationId}, DENIED],

        saveMealPrepPlan: ['chef', {planId, content: SAMPLE_PLAN}, DENIED],
        subscribeToMealPrep: [
            'member',
            {subscriptionId, planId, terms: planTerms, ...time, address, allergies},
            DENIED,
        ],
        withdrawSubscription: ['member', {subscriptionId}, DENIED],
        acceptSubscription: ['chef', {subscriptionId}, DENIED],
        declineSubscription: ['chef', {subscriptionId, note: ''}, DENIED],
        setSubscriptionPaused: ['member', {subscriptionId, isPaused: true}, DENIED],
        updateSubscriberDetails: ['member', {subscriptionId, address, allergies}, DENIED],
        requestDeliveryChange: ['member', {subscriptionId, time}, DENIED],
        answerDeliveryChange: ['chef', {subscriptionId, time, isApproved: true}, DENIED],
        cancelSubscription: ['member', {subscriptionId, endsOn: '2027-01-27'}, DENIED],
        endSubscription: ['chef', {subscriptionId, note: ''}, DENIED],
        setMealOrderSkipped: ['member', {subscriptionId, orderId, isSkipped: true}, DENIED],
        fulfillMealOrder: ['chef', {subscriptionId, orderId}, DENIED],
        cancelMealOrder: ['chef', {subscriptionId, orderId}, DENIED],
        startMealOrderPayment: ['member', {subscriptionId, orderId}, DENIED],

        listIngredientUses: ['chef', {ingredientIds: [ingredientId]}, SUCCEEDED],
        deleteIngredients: ['chef', {changeId: 'newChange', ingredientIds: [ingredientId]}, SUCCEEDED],
        scanReceipt: ['chef', {scanId, base64: 'AAAA'}, 'image-invalid'],
        confirmReceipt: ['chef', {scanId, lines: []}, SUCCEEDED],
        verifyChefPurchase: ['chef', {purchaseToken: createFakePurchaseToken(purchase)}, 'purchase-claimed'],
        createAiShoppingList: ['chef', {eventId}, DENIED],
        addSuggestedLines: ['chef', {eventId, dishId: 'cake', lines: [line]}, DENIED],

        updateKitchenPage: [
            'chef',
            {cover: {...cover, imageId: 'coverImage'}, bio: '', cuisines: ['Thai'], town: 'Warren', state: 'RI'},
            DENIED,
        ],
        getEarningsStatement: ['chef', {month: '2027-01'}, NO_TARGET],
        listMonthlyEarnings: ['chef', {lastMonth: '2027-01'}, NO_TARGET],
        followChef: ['member', {chefId: 'chef'}, NO_TARGET],
        unfollowChef: ['member', {chefId: 'chef'}, SUCCEEDED],
        blockMember: ['member', {userId: 'owner'}, NO_TARGET],
        unblockMember: ['member', {userId: 'owner'}, SUCCEEDED],
        listSharedDinners: ['member', {userId: 'owner'}, SUCCEEDED],
        inviteFriend: ['member', {invitationId: OWNED.friendInvitationId, ...friend}, DENIED],
        submitReview: ['member', {eventId, rating: 1, text: 'Cold soup.'}, 'review-not-attended'],
        submitReport: ['member', {...report, subject: {kind: 'member', userId: 'chef'}}, DENIED],
    };
}
