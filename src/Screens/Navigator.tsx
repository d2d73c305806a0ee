import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FILL } from '../components/Row';
import { SPACING, useColors } from '../components/theme';
import { EditorScreen } from './EditorScreen/EditorScreen';
import { ReplayScreen } from './ReplayScreen/ReplayScreen';
import type { RouteParams } from './routes';
import { StorageScreen } from './StorageScreen/StorageScreen';

const Stack = createStackNavigator<RouteParams>();

export function Navigator(): ReactElement {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: FILL,
          animation: isMotionReduced ? 'none' : undefined,
          // The iOS back swipe starts only in the screen margin, clear of the slider and the rows.
          gestureResponseDistance: SPACING.lg,
        }}
      >
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
