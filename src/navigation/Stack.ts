import { createStackNavigator } from '@react-navigation/stack';
import type { AppParamList } from '../types/navigation';

export const Stack = createStackNavigator<AppParamList>();
