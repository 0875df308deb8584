import type {Instant} from '@workout-partner/domain';
import type {AppDispatch, RootState} from '../core/createStore';
import type {showToast} from '../utils/toast';
import type {Answer} from './client';
import type {AppleSignIn} from './device/appleSignIn.types';
import type {BackgroundTime} from './device/backgroundTime.types';
import type {BackgroundWake} from './device/backgroundWake.types';
import type {Connectivity} from './device/connectivity.types';
import type {CrashReports} from './device/crashReports.types';
import type {Foreground} from './device/foreground.types';
import type {Geofences} from './device/geofences.types';
import type {Credentials, Keychain} from './device/keychain.types';
import type {LocalNotifications} from './device/localNotifications.types';
import type {PhotoFiles} from './device/photoFiles.types';
import type {PushService} from './device/pushService.types';
import type {Socket} from './device/socket.types';
import type {KeyValueStorage} from './device/storage.types';
import type {HttpRequest, Transport} from './device/transport.types';
import type {Widget} from './device/widget.types';
import type {navigateWhenReady} from './navigation';

export type Cancel = () => void;

/** All that the data layer knows of the phone, time and chance included, so that Node can run it too. */
export interface Ports {
  appleSignIn: AppleSignIn;
  backgroundTime: BackgroundTime;
  backgroundWake: BackgroundWake;
  connectivity: Connectivity;
  crashReports: CrashReports;
  foreground: Foreground;
  geofences: Pick<Geofences, 'replace'>;
  keychain: Keychain;
  localNotifications: Pick<LocalNotifications, 'clear'>;
  photoFiles: PhotoFiles;
  pushService: PushService;
  socket: Socket;
  storage: KeyValueStorage;
  transport: Transport;
  widget: Widget;
  navigate: typeof navigateWhenReady;
  showToast: typeof showToast;
  phoneZone(): string;
  phoneTime(): Instant;
  after(delayMs: number, work: () => void): Cancel;
  random(): number;
  newId(): string;
}

/** One user's stay on this phone. Once it has ended, nothing here reaches the store, a timer or the server. */
export interface UserScope extends Credentials {
  ports: Ports;
  getState(): RootState;
  dispatch(action: Parameters<AppDispatch>[0]): void;
  after: Ports['after'];
  request<Data>(request: HttpRequest): Promise<Answer<Data>>;
  /** Calls `listener` whenever the selected value changes. */
  watch<Value>(
    select: (state: RootState) => Value,
    listener: (value: Value, previous: Value) => void,
  ): void;
  hasEnded(): boolean;
  onEnd(cleanUp: () => void): void;
}
