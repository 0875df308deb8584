import {v4 as uuid} from 'uuid';
import {appleSignIn} from '../services/device/appleSignIn';
import {backgroundTime} from '../services/device/backgroundTime';
import {backgroundWake} from '../services/device/backgroundWake';
import {connectivity} from '../services/device/connectivity';
import {crashReports} from '../services/device/crashReports';
import {foreground} from '../services/device/foreground';
import {geofences} from '../services/device/geofences';
import {keychain} from '../services/device/keychain';
import {localNotifications} from '../services/device/localNotifications';
import {phoneZone} from '../services/device/phoneZone';
import {photoFiles} from '../services/device/photoFiles';
import {pushService} from '../services/device/pushService';
import {socket} from '../services/device/socket';
import {storage} from '../services/device/storage';
import {transport} from '../services/device/transport';
import {widget} from '../services/device/widget';
import {navigateWhenReady} from '../services/navigation';
import type {Ports} from '../services/ports.types';
import {showToast} from '../utils/toast';

export const devicePorts: Ports = {
  appleSignIn,
  backgroundTime,
  backgroundWake,
  connectivity,
  crashReports,
  foreground,
  geofences,
  keychain,
  localNotifications,
  phoneZone,
  photoFiles,
  pushService,
  showToast,
  socket,
  storage,
  transport,
  widget,
  navigate: navigateWhenReady,
  phoneTime: () => Date.now(),
  random: Math.random,
  newId: () => uuid(),
  after(delayMs, work) {
    const timer = setTimeout(work, delayMs);
    return () => clearTimeout(timer);
  },
};
