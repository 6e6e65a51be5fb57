import SystemPicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Circle} from 'react-native-maps';
import {waitForSheetDismissal} from '../../navigation/sheetRegistry';
import {NativeAreaMap} from './NativeAreaMap';
import {NativeDateTimePicker} from './NativeDateTimePicker';

jest.mock('react-native-maps', () => ({__esModule: true, default: 'MapView', Circle: 'Circle'}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'SystemPicker',
    DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();

const createPicker = (mode: 'date' | 'time', value: string) => (
    <NativeDateTimePicker
        mode={mode}
        title="When"
        value={value}
        onConfirm={picked => onConfirm(picked)}
        onCancel={onCancel}
    />
);
const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

beforeEach(() => jest.clearAllMocks());

it('shades the area around a point', () => {
    render(<NativeAreaMap latitude={41.82} longitude={-71.41} radiusMeters={2000} />);

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
        center: {latitude: 41.82, longitude: -71.41},
        radius: 2000,
    });
});

describe('the iOS picker', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));
    beforeEach(waitForSheetDismissal);

    it.each([
        ['date', '2027-03-15', '2027-03-17T02:00:00Z', '2027-03-16'],
        ['time', '19:00', '2000-01-16T01:30:00Z', '20:30'],
    ] as const)('confirms a %s in Eastern time', async (mode, value, pickedInstant, expected) => {
        render(createPicker(mode, value));
        await act(async () => screen.UNSAFE_getByType(SystemPicker).props.onValueChange({}, new Date(pickedInstant)));

        fireEvent.press(screen.getByRole('button', {name: 'Done'}));

        expect(onConfirm).toHaveBeenCalledWith(expected);
    });
});

describe('the Android picker', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

    it('opens on the value in Eastern time', () => {
        render(createPicker('time', '19:00'));

        expect(getDialogOptions()).toMatchObject({
            value: new Date('2000-01-16T00:00:00Z'),
            timeZoneName: 'America/New_York',
        });
    });

    it('confirms a date in Eastern time', () => {
        render(createPicker('date', '2027-03-15'));

        getDialogOptions().onValueChange!({} as never, new Date('2027-03-17T02:00:00Z'));

        expect(onConfirm).toHaveBeenCalledWith('2027-03-16');
    });

    it('cancels when the dialog is dismissed', () => {
        render(createPicker('date', '2027-03-15'));

        getDialogOptions().onDismiss!();

        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    it('keeps its dialog when the screen renders again', () => {
        render(createPicker('date', '2027-03-15'));

        screen.rerender(createPicker('date', '2027-03-15'));

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
});
