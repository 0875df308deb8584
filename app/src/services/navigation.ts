import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {TAB_OF} from '../utils/routes';
import type {Route, RouteParams} from '../utils/routes';

interface Destination {
  screen: Route;
  params?: object;
}

export const navigationRef = createNavigationContainerRef<RouteParams>();

const waiting = new Map<Route, Destination>();

/** The ways to a screen, since Settings' stack is a tab in a duo and a plain screen without one. */
const waysTo = (destination: Destination): Destination[] => {
  const tab = TAB_OF[destination.screen];
  if (!tab) {
    return [destination];
  }
  const inTab = {screen: tab, params: {...destination, pop: true}};
  return [{screen: 'Tabs', params: inTab}, inTab];
};

/** Opens, in order, the screens asked for that the navigator has by now. */
export const resumeNavigation = (): void => {
  if (waiting.size === 0 || !navigationRef.isReady()) {
    return;
  }
  const routeNames = navigationRef.getRootState()?.routeNames;
  for (const destination of waiting.values()) {
    const way = waysTo(destination).find(({screen}) =>
      routeNames?.includes(screen),
    );
    if (way) {
      waiting.delete(destination.screen);
      navigationRef.dispatch(
        CommonActions.navigate(way.screen, way.params, {pop: true}),
      );
    }
  }
};

/** Opens a tab's first screen or a screen above the tabs from anywhere, also while the app is starting. */
export const navigateWhenReady = <Name extends Route>(
  screen: Name,
  params?: RouteParams[Name],
): void => {
  waiting.set(screen, {screen, params});
  resumeNavigation();
};
