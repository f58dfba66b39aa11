import { createStackNavigator } from '@react-navigation/stack';
import type { RouteParams } from '../types/navigation';

export const Stack = createStackNavigator<RouteParams>();
