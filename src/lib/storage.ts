import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Settings, the session and the queue. On a phone this is SQLite, whose writes outlast a power cut. */
export const storage = createAsyncStorage('torchside');
