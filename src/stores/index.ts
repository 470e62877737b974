export { isOffline, useConnection, useOffline } from './connection';
export { serverNow, useSession, type Ending, type Session } from './session';
export { useSettings, type Settings } from './settings';
