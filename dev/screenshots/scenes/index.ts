import type {Scene} from '../scene';
import {authScenes} from './auth';
import {chefsScenes} from './chefs';
import {communityScenes} from './community';
import {discoverScenes} from './discover';
import {mealPrepScenes} from './mealPrep';
import {membershipScenes} from './membership';
import {notificationsScenes} from './notifications';
import {pantryScenes} from './pantry';
import {proposalsScenes} from './proposals';
import {threadsScenes} from './threads';
import {workScenes} from './work';

export const SCENE_GROUPS: Record<string, Scene[]> = {
    auth: authScenes,
    chefs: chefsScenes,
    community: communityScenes,
    discover: discoverScenes,
    mealPrep: mealPrepScenes,
    membership: membershipScenes,
    notifications: notificationsScenes,
    pantry: pantryScenes,
    proposals: proposalsScenes,
    threads: threadsScenes,
    work: workScenes,
};
