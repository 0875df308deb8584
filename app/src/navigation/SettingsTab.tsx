import {PastDuosScreen} from '../screens/PastDuos/PastDuosScreen';
import {PastFeedScreen} from '../screens/PastDuos/PastFeedScreen';
import {NotificationsScreen} from '../screens/Settings/NotificationsScreen';
import {ProfileScreen} from '../screens/Settings/ProfileScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {SubscriptionScreen} from '../screens/Settings/SubscriptionScreen';
import {HEADERLESS, Stack} from './stack';

export const SettingsTab = () => (
  <Stack.Navigator screenOptions={HEADERLESS}>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="PastDuos" component={PastDuosScreen} />
    <Stack.Screen name="PastFeed" component={PastFeedScreen} />
  </Stack.Navigator>
);
