import type {Feature} from '../core/feature';
import {notifyFollowers} from './announceDinner';
import {blockMember, followChef, unblockMember, unfollowChef} from './connections';
import {getEarningsStatement, listMonthlyEarnings} from './earnings';
import {inviteFriend} from './inviteFriend';
import {listSharedDinners} from './listSharedDinners';
import {promptForReviews} from './promptForReviews';
import {submitReport} from './reports';
import {submitReview} from './reviews';
import {updateKitchenPage} from './updateKitchenPage';

export const communityFeature: Feature = {
    callables: {
        blockMember,
        followChef,
        getEarningsStatement,
        inviteFriend,
        listMonthlyEarnings,
        listSharedDinners,
        submitReport,
        submitReview,
        unblockMember,
        unfollowChef,
        updateKitchenPage,
    },
    jobs: {promptForReviews: {schedule: 'every 60 minutes', run: promptForReviews}},
    triggers: {
        notifyFollowers: {
            document: 'dinnerAnnouncements/{id}',
            on: 'create',
            handle: (context, {id}) => notifyFollowers(context, id),
        },
    },
};
