import {defineScreen} from '../defineScreen';

export const chefsRoutes = {
    'Chefs/Find': defineScreen({load: () => require('../../screens/Chefs/FindChefScreen').FindChefScreen, title: null}),
    'Chefs/Kitchen': defineScreen<{chefId: string}>({
        load: () => require('../../screens/Chefs/KitchenScreen').KitchenScreen,
        title: 'Kitchen',
    }),
    'Chefs/KitchenEditor': defineScreen({
        load: () => require('../../screens/Chefs/KitchenEditorScreen').KitchenEditorScreen,
        title: 'KitchenEditor',
    }),
    'Chefs/Earnings': defineScreen({
        load: () => require('../../screens/Chefs/EarningsScreen').EarningsScreen,
        title: 'Earnings',
    }),
};
