import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage} from 'firebase/auth';

// Only Firebase Auth's React Native build exports this function, and the package ships the browser build's types.
declare module 'firebase/auth' {
    export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createAuthPersistence(): Persistence {
    return getReactNativePersistence(AsyncStorage);
}
