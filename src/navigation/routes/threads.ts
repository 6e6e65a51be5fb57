import {defineScreen} from '../defineScreen';

export const threadsRoutes = {
    'Threads/Proposal': defineScreen<{proposalId: string}>({
        load: () => require('../../screens/Threads/ProposalThreadScreen').ProposalThreadScreen,
        title: 'Proposal',
    }),
    'Threads/Subscription': defineScreen<{subscriptionId: string}>({
        load: () => require('../../screens/Threads/SubscriptionThreadScreen').SubscriptionThreadScreen,
        title: 'Subscription',
    }),
};
