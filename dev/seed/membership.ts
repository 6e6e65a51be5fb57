import {requireDocument} from '../../functions/src/core/collection';
import {getUsers} from '../../functions/src/core/collections';
import {rejectCertification} from '../../functions/src/membership/backOffice/certifications';
import {getAgreements, getVerifications} from '../../functions/src/membership/collections';
import {AGREEMENT_KINDS, AGREEMENT_VERSIONS} from '../../src/entities/agreement';
import {addDays, getClubDate} from '../../src/entities/time';
import type {User} from '../../src/entities/user';
import {createVerification} from '../../src/entities/verification';
import {createApplication, submitSpecimenCertificate} from './applicants';
import type {People} from './people';
import type {SeedContext} from './seedContext';
import {TEST_LOGINS} from './testLogins';

/** Stores the signatures and the completed verification of members who joined long ago, in one batch. */
async function seedCompletedApplications(context: SeedContext, users: User[]): Promise<void> {
    const batch = context.firestore.batch();
    for (const {id: userId, name: signedName, createdAt: signedAt} of users) {
        batch.set(getVerifications(context).doc(userId), {
            ...createVerification(userId, signedAt),
            agreementsSignedAt: signedAt,
            idStatus: 'verified',
            backgroundStatus: 'clear',
        });
        for (const kind of AGREEMENT_KINDS) {
            const version = AGREEMENT_VERSIONS[kind];
            const id = `${userId}-${kind}-${version}`;
            batch.set(getAgreements(context).doc(id), {id, userId, kind, version, signedName, signedAt});
        }
    }
    await batch.commit();
}

async function seedLeosUploads(context: SeedContext): Promise<void> {
    const expiresOn = addDays(getClubDate(context.clock.now()), 365);
    await submitSpecimenCertificate(context, 'leo', 'allergenAwareness', expiresOn);
    const permitId = await submitSpecimenCertificate(context, 'leo', 'foodPermit', expiresOn);
    await rejectCertification(
        {...context, operator: 'seed'},
        permitId,
        'The permit number is cut off. Please include the whole page.',
    );
}

async function seedPaulasApplication(context: SeedContext): Promise<void> {
    const {id, name, phone} = await requireDocument(getUsers(context).doc('paula'));
    await createApplication(context, {id, name, phone: phone ?? undefined});
}

export async function seedMembership(context: SeedContext, {members, chefs}: People): Promise<void> {
    const testLoginIds = TEST_LOGINS.map(({id}) => id);
    const users = [...members, ...Object.values(chefs)].filter(({id}) => testLoginIds.includes(id));
    await Promise.all([
        seedCompletedApplications(context, users),
        seedLeosUploads(context),
        seedPaulasApplication(context),
        createApplication(context, {id: 'amara', name: 'Amara Nwosu', role: 'chef'}),
    ]);
}
