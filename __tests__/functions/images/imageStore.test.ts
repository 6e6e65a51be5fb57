import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import {createMember} from '../../../dev/seed/builders';
import {requireDocument} from '../../../functions/src/core/collection';
import {FEATURES} from '../../../functions/src/features';
import {getImages} from '../../../functions/src/images/imageStore';
import type {ImagePurpose} from '../../../src/entities/image';
import {setUpTestServer, type TestServer} from '../../support/testServer';

let server: TestServer;
setUpTestServer(async testServer => {
    server = testServer;
    await createMember(server, {id: 'dana'});
});

const createPhoto = (width: number, height: number) =>
    sharp({create: {width, height, channels: 3, background: 'teal'}}).jpeg();

async function uploadImage(bytes: Buffer, purpose: ImagePurpose = 'cover', userId = 'dana') {
    await server.call(userId, 'uploadImage', {imageId: 'image0001', purpose, base64: bytes.toString('base64')});
    return requireDocument(getImages(server).doc('image0001'));
}

it('turns a rotated photo upright', async () => {
    const {full} = await uploadImage(await createPhoto(400, 200).withMetadata({orientation: 6}).toBuffer());

    expect(await sharp(full).metadata()).toMatchObject({width: 200, height: 400});
});

it('removes EXIF data, including the GPS position', async () => {
    const {full} = await uploadImage(
        await createPhoto(400, 200)
            .withExif({IFD3: {GPSLatitude: '41/1 49/1 0/1'}})
            .toBuffer(),
    );

    expect((await sharp(full).metadata()).exif).toBeUndefined();
});

it('reduces a large, detailed photo to at most 900 KB', async () => {
    const noise = sharp(randomBytes(2400 * 2400 * 3), {raw: {width: 2400, height: 2400, channels: 3}});

    const {full} = await uploadImage(await noise.jpeg().toBuffer(), 'identity');

    expect(full.length).toBeLessThanOrEqual(900_000);
});

it.each([
    ['a PDF', '%PDF-1.7 not a photo'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_, content) => {
    await expect(uploadImage(Buffer.from(content))).rejects.toMatchObject({code: 'image-invalid'});
});

it('refuses a file above 12 MB with the reason', async () => {
    await expect(uploadImage(Buffer.alloc(12_000_003))).rejects.toMatchObject({
        details: {reason: 'That photo is too large. Choose one under 12 MB.'},
    });
});

it('refuses the image id of another member', async () => {
    const photo = await createPhoto(40, 40).toBuffer();
    await uploadImage(photo);
    await createMember(server, {id: 'marcus'});

    await expect(uploadImage(photo, 'cover', 'marcus')).rejects.toMatchObject({code: 'not-allowed'});
});

it.each([
    ['cover', true],
    ['avatar', true],
    ['identity', false],
    ['certificate', false],
] as const)('serves an image with purpose=%s publicly: %s', async (purpose, isServed) => {
    await uploadImage(await createPhoto(40, 40).toBuffer(), purpose);
    const response = {sendStatus: jest.fn(), set: jest.fn(), type: jest.fn().mockReturnThis(), send: jest.fn()};

    await FEATURES.httpHandlers.image!(server, {path: '/image0001/full'} as never, response as never);

    expect(response.send).toHaveBeenCalledTimes(Number(isServed));
});
