import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import {createPlannerRows} from './plannerRows';

const TODAY = '2027-01-11';

function createPage(dates: string[], hasMore = false) {
    return {
        orders: dates.map((deliveryDate, index) => ({id: `${deliveryDate}-${index}`, deliveryDate}) as MealPrepOrder),
        hasMore,
    };
}

it('puts overdue orders first, then each day under its heading', () => {
    const rows = createPlannerRows(createPage([TODAY, TODAY, '2027-01-14']), createPage(['2027-01-08']), TODAY);

    expect(rows.map(row => (row.type === 'heading' ? row.title : row.order.deliveryDate))).toEqual([
        'Overdue',
        '2027-01-08',
        'Today · Mon, Jan 11',
        '2027-01-11',
        '2027-01-11',
        'Thu, Jan 14',
        '2027-01-14',
    ]);
});

it('gives no count to a day that continues on the next page', () => {
    const rows = createPlannerRows(createPage([TODAY, '2027-01-14'], true), createPage([]), TODAY);

    expect(rows.filter(row => row.type === 'heading').map(row => row.orderCount)).toEqual([1, null]);
});
