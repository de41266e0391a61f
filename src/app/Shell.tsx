import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { PALETTES } from '@/constants/palettes';
import { useRuntime, useSettings } from '@/context/runtime';
import { PaletteContext } from '@/context/theme';
import { dismissOverlays } from '@/stores/overlays';

import { Navigator } from './Navigator';
import { HOME, type FirstRoutes } from './routes';
import { CrashScreen } from './screens/CrashScreen';

/** Around every screen: the theme, the overlays, and the net under a crash in rendering. */
export function Shell(props: { routes: FirstRoutes }): ReactElement {
  const { system, sessions } = useRuntime();
  const colors =
    PALETTES[useSettings(({ previewedTheme, settings }) => previewedTheme ?? settings.theme)];
  const [routes, setRoutes] = useState(props.routes);

  useLayoutEffect(() => system.applyTheme(colors.scheme, colors.background), [system, colors]);
  useEffect(() => {
    hideSplash();
    // Android can tear the views down and build them again while the JavaScript lives on.
    return dismissOverlays;
  }, []);

  return (
    <PaletteContext value={colors}>
      <GestureHandlerRootView testID="app" style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={() => {
              dismissOverlays();
              void sessions.close();
            }}
            onReset={() => setRoutes(HOME)}
          >
            <OverlayHost>
              <Navigator routes={routes} />
            </OverlayHost>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}
