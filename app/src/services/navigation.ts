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

let waiting: Destination | null = null;

/** The ways to a screen, since Settings' stack is a tab in a duo and a plain screen without one. */
const waysTo = (destination: Destination): Destination[] => {
  const tab = TAB_OF[destination.screen];
  if (!tab) {
    return [destination];
  }
  const inTab = {screen: tab, params: {...destination, pop: true}};
  return [{screen: 'Tabs', params: inTab}, inTab];
};

/** Opens the screen that was asked for, if the navigator has it by now. */
export const resumeNavigation = (): void => {
  if (!waiting || !navigationRef.isReady()) {
    return;
  }
  const routeNames = navigationRef.getRootState()?.routeNames;
  const way = waysTo(waiting).find(({screen}) => routeNames?.includes(screen));
  if (way) {
    waiting = null;
    navigationRef.dispatch(
      CommonActions.navigate(way.screen, way.params, {pop: true}),
    );
  }
};

/** Opens a tab's first screen or a screen above the tabs from anywhere, also while the app is starting. */
export const navigateWhenReady = <Name extends Route>(
  screen: Name,
  params?: RouteParams[Name],
): void => {
  waiting = {screen, params};
  resumeNavigation();
};
