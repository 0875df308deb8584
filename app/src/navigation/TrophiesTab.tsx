import {TrophiesScreen} from '../screens/Trophies/TrophiesScreen';
import {HEADERLESS, Stack} from './stack';

export const TrophiesTab = () => (
  <Stack.Navigator screenOptions={HEADERLESS}>
    <Stack.Screen name="Trophies" component={TrophiesScreen} />
  </Stack.Navigator>
);
