import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as auth from 'firebase/auth';

// Firebase publishes only its browser build's types, which lack this function.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: auth.ReactNativeAsyncStorage,
  ): auth.Persistence;
}

/** Tokens get a database of their own, so that clearing the app's records signs nobody out. */
export const authPersistence = auth.getReactNativePersistence(createAsyncStorage('auth'));
