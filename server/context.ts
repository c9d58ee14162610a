import type {JWTVerifyGetKey} from 'jose';
import type {Logger} from 'pino';
import type {Provider} from '../domain/contract/account';
import type {Database} from './database/pool';
import type {Directory} from './facilities/directory';
import type {Settings} from './settings';

/** What an entry point hands to the server. */
export interface ServerServices {
  settings: Settings;
  log: Logger;
  now: () => Date;
  /** Finds the key that signed a provider's ID token. */
  signingKeys: Record<Provider, JWTVerifyGetKey>;
}

/** What each resource's routes work with. */
export interface ServerContext extends ServerServices {
  db: Database;
  directory: Directory;
}
