import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';

import type { Palette } from '@/constants/palettes';
import { useRuntime } from '@/context/runtime';
import { usePalette } from '@/context/theme';

import type { FirstRoutes, Routes } from './routes';
import { EditorScreen } from './screens/EditorScreen';
import { HomeScreen } from './screens/HomeScreen';
import { NewCollageScreen } from './screens/NewCollageScreen';
import { QuizScreen } from './screens/QuizScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const Stack = createNativeStackNavigator<Routes>();

/** Tidying reads every project, so it lets the first screen draw first. */
const TIDY_DELAY_MS = 1500;

const themeOf = ({
  scheme,
  background,
  surface,
  text,
  hairline,
  accent,
  danger,
}: Palette): Theme => ({
  dark: scheme === 'dark',
  fonts: DefaultTheme.fonts,
  colors: {
    background,
    card: surface,
    text,
    border: hairline,
    primary: accent,
    notification: danger,
  },
});

export function Navigator({ routes }: { routes: FirstRoutes }): ReactElement {
  const { storage, sessions } = useRuntime();
  useEffect(() => {
    const timer = setTimeout(storage.tidy, TIDY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [storage]);

  return (
    <NavigationContainer
      onStateChange={(state) => {
        if (!state?.routes.some(({ name }) => name === 'Editor')) void sessions.close();
      }}
      initialState={{ routes }}
      theme={themeOf(usePalette())}
      documentTitle={{ enabled: false }}
    >
      {/* From iOS 26 a swipe back starts anywhere, which would take drags from cells and sliders. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="NewCollage" component={NewCollageScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
