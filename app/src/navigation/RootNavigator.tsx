import {DuoSetupScreen} from '../screens/DuoSetup/DuoSetupScreen';
import {ForfeitSetupScreen} from '../screens/ForfeitSetup/ForfeitSetupScreen';
import {LogSessionScreen} from '../screens/LogSession/LogSessionScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {PaywallScreen} from '../screens/Paywall/PaywallScreen';
import {PhotoViewerScreen} from '../screens/PhotoViewer/PhotoViewerScreen';
import {PlaceEditorScreen} from '../screens/PlaceEditor/PlaceEditorScreen';
import {PlacesScreen} from '../screens/Places/PlacesScreen';
import {RewardScreen} from '../screens/Reward/RewardScreen';
import {AccountDeletedScreen} from '../screens/Settings/AccountDeletedScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {StartingScreen} from '../screens/Starting/StartingScreen';
import {WeekSummaryScreen} from '../screens/WeekSummary/WeekSummaryScreen';
import {SettingsTab} from './SettingsTab';
import {HEADERLESS, Stack} from './stack';
import {Tabs} from './Tabs';
import {useStage} from './useStage';

export const RootNavigator = () => {
  const stage = useStage();
  return (
    <Stack.Navigator screenOptions={HEADERLESS}>
      <Stack.Group screenOptions={{animation: 'fade'}}>
        {stage === 'starting' && (
          <Stack.Screen name="Starting" component={StartingScreen} />
        )}
        {stage === 'signedOut' && (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        {stage === 'onboarding' && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {stage === 'solo' && (
          <Stack.Screen name="DuoSetup" component={DuoSetupScreen} />
        )}
        {stage === 'paired' && <Stack.Screen name="Tabs" component={Tabs} />}
      </Stack.Group>
      {stage === 'signedOut' && (
        <Stack.Screen name="AccountDeleted" component={AccountDeletedScreen} />
      )}
      {stage === 'solo' && (
        <Stack.Group>
          <Stack.Screen name="SettingsTab" component={SettingsTab} />
        </Stack.Group>
      )}
      {stage === 'paired' && (
        <Stack.Group>
          <Stack.Screen name="LogSession" component={LogSessionScreen} />
          <Stack.Screen name="ForfeitSetup" component={ForfeitSetupScreen} />
          <Stack.Screen name="Reward" component={RewardScreen} />
          <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
        </Stack.Group>
      )}
      {(stage === 'solo' || stage === 'paired') && (
        // The key closes these when a duo forms or ends.
        <Stack.Group navigationKey={stage}>
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{animation: 'fade', gestureEnabled: false}}
          />
          <Stack.Screen name="WeekSummary" component={WeekSummaryScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Places" component={PlacesScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};
