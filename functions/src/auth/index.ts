import type {Feature} from '../core/feature';
import {purgeRateLimits} from '../core/rateLimit';
import {purgeSignInChallenges} from './challenge';
import {changeIdentifier} from './changeIdentifier';
import {requestCode} from './requestCode';
import {verifyCode} from './verifyCode';

export const authFeature: Feature = {
    callables: {requestCode, verifyCode, changeIdentifier, syncClock: async () => ({})},
    jobs: {
        purgeSignInChallenges: {schedule: 'every day 04:00', run: purgeSignInChallenges},
        purgeRateLimits: {schedule: 'every day 04:00', run: purgeRateLimits},
    },
};
