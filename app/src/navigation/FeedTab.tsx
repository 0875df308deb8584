import {FeedScreen} from '../screens/Feed/FeedScreen';
import {HEADERLESS, Stack} from './stack';

export const FeedTab = () => (
  <Stack.Navigator screenOptions={HEADERLESS}>
    <Stack.Screen name="Feed" component={FeedScreen} />
  </Stack.Navigator>
);
