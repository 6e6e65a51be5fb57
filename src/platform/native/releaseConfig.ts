import type {FirebaseOptions} from 'firebase/app';
import {z} from 'zod';

const settingsSchema = z.object({
    FIREBASE_API_KEY: z.string().min(1),
    FIREBASE_APP_ID: z.string().min(1),
    FIREBASE_PROJECT_ID: z.string().min(1),
    HTTP_BASE_URL: z.string().regex(/^https:\/\/\S*[^\s/]$/),
    SUPPORT_EMAIL: z.email(),
    SENTRY_DSN: z.string().optional(),
});

export interface ReleaseConfig {
    firebase: FirebaseOptions;
    httpBaseUrl: string;
    supportEmail: string;
    sentryDsn: string | undefined;
}

/** Parses the `.env` settings of a release build. Throws with the name of each one that is missing or invalid. */
export function parseReleaseConfig(settings: unknown): ReleaseConfig {
    const {data, error} = settingsSchema.safeParse(settings);
    if (error) {
        const names = error.issues.map(issue => issue.path.join('.'));
        throw new Error(`Missing or invalid in .env: ${names.join(', ')}. See .env.dist.`);
    }
    return {
        firebase: {apiKey: data.FIREBASE_API_KEY, appId: data.FIREBASE_APP_ID, projectId: data.FIREBASE_PROJECT_ID},
        httpBaseUrl: data.HTTP_BASE_URL,
        supportEmail: data.SUPPORT_EMAIL,
        sentryDsn: data.SENTRY_DSN,
    };
}
