import {collection, orderBy, query, where} from 'firebase/firestore';
import {mealPrepPlanSchema, type MealPrepPlan, type PlanMode} from '../../entities/mealPrepPlan';
import {defineDocumentQuery} from '../query/documentQuery';
import {defineListQuery} from '../query/listQuery';
import type {QuerySource} from '../query/querySource';

export function createPlanQuery(planId: string): QuerySource<MealPrepPlan | null> {
    return defineDocumentQuery(`mealPrepPlans/${planId}`, mealPrepPlanSchema);
}

export function createOpenPlansQuery(modes: PlanMode[]): QuerySource<MealPrepPlan[]> {
    return defineListQuery({
        key: `mealPrepPlans:open:${modes.join(',')}`,
        schema: mealPrepPlanSchema,
        build: ({firestore}) =>
            query(
                collection(firestore, 'mealPrepPlans'),
                where('isOpen', '==', true),
                where('mode', 'in', modes),
                orderBy('createdAt', 'desc'),
            ),
    });
}

export function createKitchenPlansQuery(chefId: string): QuerySource<MealPrepPlan[]> {
    return defineListQuery({
        key: `mealPrepPlans:kitchen:${chefId}`,
        schema: mealPrepPlanSchema,
        build: ({firestore}) =>
            query(
                collection(firestore, 'mealPrepPlans'),
                where('chefId', '==', chefId),
                where('isOpen', '==', true),
                orderBy('createdAt', 'desc'),
            ),
    });
}

export function createOwnPlansQuery(): QuerySource<MealPrepPlan[]> {
    return defineListQuery({
        key: 'mealPrepPlans:own',
        schema: mealPrepPlanSchema,
        build: ({firestore, userId}) =>
            query(collection(firestore, 'mealPrepPlans'), where('chefId', '==', userId), orderBy('createdAt', 'desc')),
    });
}
