import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../types';

/** Names the SQLite file on the device: a change makes all stored records inaccessible. */
const DATABASE_NAME = 'caromline';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
