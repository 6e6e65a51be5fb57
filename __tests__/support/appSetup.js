const {configure} = require('@testing-library/react-native');

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-image', () => ({Image: require('react-native').Image}));
require('@shopify/flash-list/jestSetup');

configure({asyncUtilTimeout: 30_000});

// Listeners on the emulators update screens at any time, so updates outside act() are expected.
beforeEach(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
});

// react-native-navigation's mock calls a deprecated remx function at import.
const warn = console.warn;
console.warn = (...args) => String(args[0]).startsWith('[remx]') || warn(...args);
