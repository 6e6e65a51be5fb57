import {defineScreen} from '../defineScreen';

export const chefsRoutes = {
    'Chefs/Find': defineScreen({load: () => require('../../screens/Chefs/FindChefScreen').FindChefScreen, title: null}),
    'Chefs/Browse': defineScreen({
        load: () => require('../../screens/Chefs/BrowseChefsScreen').BrowseChefsScreen,
        title: 'Browse menus',
    }),
    'Chefs/Kitchen': defineScreen<{chefId: string}>({
        load: () => require('../../screens/Chefs/KitchenScreen').KitchenScreen,
        title: 'Kitchen',
        link: {kind: 'chef', getParams: chefId => ({chefId}), isOpenToApplicants: true},
    }),
    'Chefs/Menu': defineScreen<{menuId: string}>({
        load: () => require('../../screens/Chefs/ChefMenuScreen').ChefMenuScreen,
        title: 'Menu',
    }),
    'Chefs/Reviews': defineScreen<{chefId: string}>({
        load: () => require('../../screens/Chefs/ChefReviewsScreen').ChefReviewsScreen,
        title: 'Reviews',
    }),
    'Chefs/KitchenEditor': defineScreen({
        load: () => require('../../screens/Chefs/KitchenEditorScreen').KitchenEditorScreen,
        title: 'Kitchen page',
    }),
    'Chefs/Earnings': defineScreen({
        load: () => require('../../screens/Chefs/EarningsScreen').EarningsScreen,
        title: 'Earnings',
    }),
};
