import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Made on first use, so that a command that needs no Firebase needs no credentials. */
export const adminApp = () => getApps()[0] ?? initializeApp();

export const firestore = () => getFirestore(adminApp());
