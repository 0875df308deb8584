import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from './connectivity.types';

// Left on, the library probes a Google address.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  onChange: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
