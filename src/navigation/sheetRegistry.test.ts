import {closeAllSheets, hasPresentedSheet, registerSheet, waitForSheetDismissal} from './sheetRegistry';

afterEach(waitForSheetDismissal);

it('counts a sheet as presented in the frame in which it unmounts', () => {
    const unregisterSheet = registerSheet(jest.fn());

    unregisterSheet();

    expect(hasPresentedSheet()).toBe(true);
});

it('has no presented sheet once the dismissal has been awaited', async () => {
    const unregisterSheet = registerSheet(jest.fn());
    unregisterSheet();

    await waitForSheetDismissal();

    expect(hasPresentedSheet()).toBe(false);
});

it('does not close a sheet that has already unmounted', async () => {
    const closeSheet = jest.fn();
    const unregisterSheet = registerSheet(closeSheet);
    unregisterSheet();

    await closeAllSheets();

    expect(closeSheet).not.toHaveBeenCalled();
});
