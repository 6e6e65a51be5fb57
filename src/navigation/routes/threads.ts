import {defineScreen} from '../defineScreen';

export const threadsRoutes = {
    'Threads/Proposal': defineScreen<{proposalId: string}>({
        load: () => require('../../screens/Threads/ProposalThreadScreen').ProposalThreadScreen,
        title: 'Messages',
        link: {kind: 'proposal-thread', getParams: proposalId => ({proposalId})},
    }),
    'Threads/Subscription': defineScreen<{subscriptionId: string}>({
        load: () => require('../../screens/Threads/SubscriptionThreadScreen').SubscriptionThreadScreen,
        title: 'Messages',
        link: {kind: 'subscription-thread', getParams: subscriptionId => ({subscriptionId})},
    }),
};
