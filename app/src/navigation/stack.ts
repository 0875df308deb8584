import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RouteParams} from '../utils/routes';

export const Stack = createNativeStackNavigator<RouteParams>();

/** Every screen draws its own header. */
export const HEADERLESS = {headerShown: false};
