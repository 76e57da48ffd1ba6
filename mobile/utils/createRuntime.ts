import {type QueryClient} from '@tanstack/react-query';
import {openDeviceDatabase} from '@/db/openDeviceDatabase';
import {CONTRACT_HASH} from '@/generated/contractHash';
import {type PushGateway} from '@/types/PushGateway';
import {CacheService} from './CacheService/CacheService';
import {configureHttpClient} from './configureHttpClient';
import {createQueryClient} from './createQueryClient';
import {RealtimeService} from './RealtimeService/RealtimeService';
import {SessionService} from './SessionService/SessionService';
import {trackDeviceState} from './trackDeviceState';
import {UploadService} from './UploadService/UploadService';
import {UploadStore} from './UploadService/UploadStore';

export interface RuntimeOptions {
  apiUrl: string;
  createPushGateway?(realtime: RealtimeService): PushGateway;
}

export interface Runtime {
  apiUrl: string;
  queryClient: QueryClient;
  session: SessionService;
  cache: CacheService;
  realtime: RealtimeService;
  uploads: UploadService;
  pushGateway: PushGateway | undefined;
}

export function createRuntime({apiUrl, createPushGateway}: RuntimeOptions): Runtime {
  const queryClient = createQueryClient();
  const database = openDeviceDatabase();
  const session = new SessionService();
  const cache = new CacheService(database, queryClient, CONTRACT_HASH);
  const realtime = new RealtimeService(apiUrl);
  const uploads = new UploadService(apiUrl, new UploadStore(database));

  trackDeviceState();
  configureHttpClient(apiUrl, session, queryClient);
  session.events.on('signOut', () => void cache.clearQueries());
  session.events.on('signOut', () => void uploads.clearQueue());
  return {apiUrl, queryClient, session, cache, realtime, uploads, pushGateway: createPushGateway?.(realtime)};
}
