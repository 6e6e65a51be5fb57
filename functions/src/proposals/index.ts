import type {Feature} from '../core/feature';
import {advanceBookings} from './advanceBookings';
import {acceptInvitation, declineInvitation, handleShareCharge} from './answerInvitation';
import {handleBalanceCharge, startBalancePayment} from './balance';
import {cancelBooking} from './cancellation';
import {claimInvitation, redeemInvitationCode} from './claimInvitation';
import {requestProposal, startProposal} from './createProposal';
import {handleDepositCharge, startDepositPayment} from './deposit';
import {inviteGuests, removeInvitation, resendInvitation, setCompanionCount} from './guestList';
import {attachProposalMenu, sendProposal} from './offer';
import {acceptProposal, changeBookingAddress, declineProposal} from './respond';
import {answerBookingRevision, reviseBookingTerms} from './revision';

export const proposalsFeature: Feature = {
    callables: {
        requestProposal,
        startProposal,
        sendProposal,
        attachProposalMenu,
        acceptProposal,
        declineProposal,
        changeBookingAddress,
        reviseBookingTerms,
        answerBookingRevision,
        startDepositPayment,
        startBalancePayment,
        cancelBooking,
        setCompanionCount,
        inviteGuests,
        resendInvitation,
        removeInvitation,
        redeemInvitationCode,
        claimInvitation,
        acceptInvitation,
        declineInvitation,
    },
    jobs: {advanceBookings: {schedule: 'every 1 minutes', run: advanceBookings}},
    chargeHandlers: {deposit: handleDepositCharge, share: handleShareCharge, balance: handleBalanceCharge},
};
