import {EventEmitter} from 'eventemitter3';
import {randomUUID} from 'expo-crypto';
import {clearCachedFiles} from '@/utils/device/clearCachedFiles';
import {deleteItemAsync, getItem, setItemAsync} from './secureStorage';

export interface Credentials {
  token: string;
  /** Tags this sign-in's rows in SQLite, so that no other sign-in reads them and the token stays out of SQLite. */
  storageId: string;
}

const STORAGE_KEY = 'repside.credentials';

export class SessionService {
  readonly events = new EventEmitter<{change: []; signOut: []}>();
  credentials: Credentials | null = JSON.parse(getItem(STORAGE_KEY) ?? 'null');

  async startSession(token: string): Promise<void> {
    const credentials = {token, storageId: randomUUID()};
    await setItemAsync(STORAGE_KEY, JSON.stringify(credentials));
    if (this.credentials) this.events.emit('signOut');
    this.credentials = credentials;
    this.events.emit('change');
  }

  /** Forgets the token. Services delete their device data on the `signOut` event. */
  async endSession(): Promise<void> {
    this.credentials = null;
    this.events.emit('signOut');
    this.events.emit('change');
    await deleteItemAsync(STORAGE_KEY);
    clearCachedFiles();
  }
}
