import {Linking} from 'react-native';
import {navigateWhenReady} from '../services/navigation';

const HOME_LINK = 'workoutpartner://home';

/** A link that launches the app needs nothing: the app starts on Home. */
export const followDeepLinks = (): (() => void) => {
  const links = Linking.addEventListener('url', ({url}) => {
    if (url === HOME_LINK) {
      navigateWhenReady('Home');
    }
  });
  return () => links.remove();
};
