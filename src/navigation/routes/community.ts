import {defineScreen} from '../defineScreen';

export const communityRoutes = {
    'Community/Member': defineScreen<{userId: string}>({
        load: () => require('../../screens/Community/MemberScreen').MemberScreen,
        title: 'Member',
    }),
    'Community/Review': defineScreen<{eventId: string}>({
        load: () => require('../../screens/Community/ReviewScreen').ReviewScreen,
        title: 'Your review',
        link: {kind: 'review', getParams: eventId => ({eventId})},
    }),
    'Community/InviteFriend': defineScreen({
        load: () => require('../../screens/Community/InviteFriendScreen').InviteFriendScreen,
        title: 'Invite a Friend',
    }),
    'Community/Blocked': defineScreen({
        load: () => require('../../screens/Community/BlockedMembersScreen').BlockedMembersScreen,
        title: 'Blocked members',
    }),
};
