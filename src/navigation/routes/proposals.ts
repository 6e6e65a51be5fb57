import {parseInvitationCode} from '../../entities/invitation';
import {defineScreen} from '../defineScreen';

export const proposalsRoutes = {
    'Proposals/Request': defineScreen<{chefId?: string; menuId?: string}>({
        load: () => require('../../screens/Proposals/RequestScreen').RequestScreen,
        title: 'Book a chef',
    }),
    'Proposals/Detail': defineScreen<{proposalId: string}>({
        load: () => require('../../screens/Proposals/BookingDetailScreen').BookingDetailScreen,
        title: 'Private dinner',
        link: {kind: 'proposal', getParams: proposalId => ({proposalId})},
    }),
    'Proposals/Editor': defineScreen<{proposalId: string}>({
        load: () => require('../../screens/Proposals/ProposalEditorScreen').ProposalEditorScreen,
        title: 'Proposal',
    }),
    'Proposals/New': defineScreen({
        load: () => require('../../screens/Proposals/NewProposalScreen').NewProposalScreen,
        title: 'New proposal',
    }),
    'Proposals/GuestList': defineScreen<{proposalId: string}>({
        load: () => require('../../screens/Proposals/GuestListScreen').GuestListScreen,
        title: 'Guest list',
    }),
    'Proposals/Invitation': defineScreen<{invitationId: string} | {code: string}>({
        load: () => require('../../screens/Proposals/InvitationScreen').InvitationScreen,
        title: 'Invitation',
        // An email links to the single-use code, and a member's notification to the invitation itself.
        link: {kind: 'invitation', getParams: id => (parseInvitationCode(id) ? {code: id} : {invitationId: id})},
    }),
    'Proposals/EnterCode': defineScreen({
        load: () => require('../../screens/Proposals/EnterCodeScreen').EnterCodeScreen,
        title: 'Invitation code',
    }),
};
