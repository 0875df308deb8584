import type {Instant} from '@workout-partner/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {AppStore} from './apple/appStore';
import type {SignInService} from './apple/signIn';
import type {Database} from './db/database';
import type {Hub} from './live/hub';
import type {Relay} from './live/relay';
import type {PhotoStore} from './photos/store';
import type {PushSender} from './push/sender';

export interface Clock {
  now(): Instant;
}

/** What differs between local mode, production and tests. */
export interface Services {
  database: Database;
  photos: PhotoStore;
  clock: Clock;
  signIn: SignInService;
  appStore: AppStore;
  push: PushSender;
}

export interface Context extends Services {
  hub: Hub;
  relay: Relay;
  log: FastifyBaseLogger;
}
