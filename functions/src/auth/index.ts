import type {Feature} from '../core/feature';
import {changeIdentifier} from './changeIdentifier';
import {requestCode} from './requestCode';
import {verifyCode} from './verifyCode';

export const authFeature: Feature = {
    callables: {requestCode, verifyCode, changeIdentifier, syncClock: async () => ({})},
};
