import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import {Linking, View} from 'react-native';
import {
  navigateWhenReady,
  navigationRef,
  resumeNavigation,
} from '../services/navigation';
import {followDeepLinks} from './deepLinks';
import {Stack} from './stack';

const Tab = createBottomTabNavigator();
const Blank = () => <View />;
const stackOf = name => () => (
  <Stack.Navigator>
    <Stack.Screen name={name} component={Blank} />
  </Stack.Navigator>
);
const [HomeTab, FeedTab] = ['Home', 'Feed'].map(stackOf);
const Tabs = () => (
  <Tab.Navigator tabBar={Blank}>
    <Tab.Screen name="HomeTab" component={HomeTab} />
    <Tab.Screen name="FeedTab" component={FeedTab} />
  </Tab.Navigator>
);

const app = started => (
  <NavigationContainer
    ref={navigationRef}
    onReady={resumeNavigation}
    onStateChange={resumeNavigation}>
    <Stack.Navigator>
      {started ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Paywall" component={Blank} />
        </>
      ) : (
        <Stack.Screen name="Starting" component={Blank} />
      )}
    </Stack.Navigator>
  </NavigationContainer>
);

beforeEach(() => jest.useFakeTimers());

test('a push tapped before the app has started opens its session once the tabs exist', () => {
  navigateWhenReady('Feed', {sessionId: 'one'});
  const {rerender} = render(app(false));
  expect(navigationRef.getCurrentRoute().name).toBe('Starting');

  rerender(app(true));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Feed',
    params: {sessionId: 'one'},
  });
});

test('a screen that opens by itself at launch does not displace the tapped push', () => {
  navigateWhenReady('Feed', {sessionId: 'one'});
  navigateWhenReady('Paywall');
  render(app(true));
  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');

  act(() => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Feed');
});

test("the widget's link returns to Home from above another tab; other links do nothing", () => {
  followDeepLinks();
  const [, openLink] = Linking.addEventListener.mock.lastCall;
  render(app(true));
  act(() => navigateWhenReady('Feed'));
  act(() => navigateWhenReady('Paywall'));

  act(() => openLink({url: 'workoutpartner://other'}));
  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');

  act(() => openLink({url: 'workoutpartner://home'}));
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
  expect(navigationRef.getRootState().routes).toHaveLength(1);
});
