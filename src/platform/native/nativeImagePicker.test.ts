import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {nativeImagePicker} from './nativeImagePicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));

const IMAGE = {uri: 'file:///photo.jpg', base64: 'AAAA'};

const takePhoto = () => nativeImagePicker.pickImage({source: 'camera', maxEdge: 1600});

beforeEach(() => jest.mocked(request).mockResolvedValue('granted'));

it.each([
    [{assets: [IMAGE]}, {status: 'picked', image: IMAGE}],
    [{didCancel: true}, {status: 'cancelled'}],
    [{errorCode: 'permission' as const}, {status: 'denied'}],
    [{errorCode: 'camera_unavailable' as const}, {status: 'unavailable'}],
])('maps the response %j to %j', async (response, expected) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await takePhoto()).toEqual(expected);
});

it.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
] as const)('reports a camera permission that is %s as %s', async (permission, status) => {
    jest.mocked(request).mockResolvedValue(permission);

    expect(await takePhoto()).toEqual({status});
});

it('opens the photo library although the camera is blocked', async () => {
    jest.mocked(request).mockResolvedValue('blocked');
    jest.mocked(launchImageLibrary).mockResolvedValue({assets: [IMAGE]});

    expect(await nativeImagePicker.pickImage({source: 'library', maxEdge: 1600})).toMatchObject({status: 'picked'});
});

it('rejects when the picker fails', async () => {
    jest.mocked(launchCamera).mockResolvedValue({errorCode: 'others'});

    await expect(takePhoto()).rejects.toThrow('errorCode=others');
});
