import type {PhonePage} from '../browser/PhonePage';

/** Leaves every new Firestore request unanswered, so that a query without a cached result stays loading. */
export async function blockFirestoreRequests(phone: PhonePage): Promise<void> {
    await phone.waitUntilLoaded();
    await phone.page.route('**/google.firestore.v1.Firestore/**', () => undefined);
}
