import {defineScreen} from '../defineScreen';

export const proposalsRoutes = {
    'Proposals/Request': defineScreen<{chefId?: string; menuId?: string}>({
        load: () => require('../../screens/Proposals/RequestScreen').RequestScreen,
        title: 'Request',
    }),
    'Proposals/Detail': defineScreen<{proposalId: string}>({
        load: () => require('../../screens/Proposals/BookingDetailScreen').BookingDetailScreen,
        title: 'Detail',
    }),
    'Proposals/EnterCode': defineScreen({
        load: () => require('../../screens/Proposals/EnterCodeScreen').EnterCodeScreen,
        title: 'EnterCode',
    }),
};
