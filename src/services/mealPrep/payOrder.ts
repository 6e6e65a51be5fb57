import type {MealPrepOrder} from '../../entities/mealPrepOrder';
import type {Payment} from '../../entities/payment';
import {callFunction} from '../callFunction';
import type {Client} from '../client';
import {collectPayment} from '../payments';

/** Pays an order whose weekly charge failed. Returns null if the member closed the payment sheet. */
export async function payOrder(client: Client, {id: orderId, subscriptionId}: MealPrepOrder): Promise<Payment | null> {
    return collectPayment(client, await callFunction(client, 'startMealOrderPayment', {subscriptionId, orderId}));
}
