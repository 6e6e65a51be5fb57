import {collection, query, where} from 'firebase/firestore';
import {agreementSchema, type Agreement} from '../entities/agreement';
import {certificationSchema, type ApprovedCertification, type Certification} from '../entities/certification';
import {verificationSchema, type Verification} from '../entities/verification';
import type {PickedImage} from '../platform/ImagePickerService';
import {callFunction} from './callFunction';
import type {Client} from './client';
import {uploadImage} from './images';
import {defineDocumentQuery} from './query/documentQuery';
import {defineListQuery} from './query/listQuery';
import type {QuerySource} from './query/querySource';

export function createVerificationQuery(userId: string): QuerySource<Verification | null> {
    return defineDocumentQuery(`verifications/${userId}`, verificationSchema);
}

export function createAgreementsQuery(): QuerySource<Agreement[]> {
    return defineListQuery({
        key: 'agreements',
        schema: agreementSchema,
        build: ({firestore, userId}) => query(collection(firestore, 'agreements'), where('userId', '==', userId)),
    });
}

/** A chef has at most two uploads of each of the four types, so one page holds them all. */
export function createCertificationsQuery(): QuerySource<Certification[]> {
    return defineListQuery({
        key: 'certifications',
        schema: certificationSchema,
        build: ({firestore, userId}) => query(collection(firestore, 'certifications'), where('chefId', '==', userId)),
    });
}

export async function submitIdentityPhoto(client: Client, image: PickedImage): Promise<void> {
    const imageId = await uploadImage(client, 'identity', image);
    await callFunction(client, 'submitIdentity', {kind: 'photo', imageId});
}

export async function submitCertificate(
    client: Client,
    {image, type, expiresOn}: ApprovedCertification & {image: PickedImage},
): Promise<void> {
    const imageId = await uploadImage(client, 'certificate', image);
    await callFunction(client, 'submitCertification', {imageId, type, expiresOn});
}
