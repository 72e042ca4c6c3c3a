import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from '../storageService';

/** Names the database file. Changing it would orphan every saved record. */
const DATABASE_NAME = 'hoverline';

/** The library's default export is a separate store whose setMany is not atomic on iOS. */
export function createNativeStorage(): StorageService {
  return createAsyncStorage(DATABASE_NAME);
}
