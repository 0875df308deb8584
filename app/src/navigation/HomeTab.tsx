import {HomeScreen} from '../screens/Home/HomeScreen';
import {HEADERLESS, Stack} from './stack';

export const HomeTab = () => (
  <Stack.Navigator screenOptions={HEADERLESS}>
    <Stack.Screen name="Home" component={HomeScreen} />
  </Stack.Navigator>
);
