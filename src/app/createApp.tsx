import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { RuntimeContext } from '@/context/runtime';
import type { Services } from '@/services/types';
import { createRuntime } from '@/stores/runtime';

import { FONT_FILES } from './fonts';
import { launch } from './launch';
import type { FirstRoutes } from './routes';
import { Shell } from './Shell';

/** Makes the root component from the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  // The splash stays until fonts and settings are in, so no screen shows in the wrong theme.
  void preventAutoHideAsync();
  const runtime = createRuntime(services);

  return function App(): ReactElement | null {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const [routes, setRoutes] = useState<FirstRoutes | null>(null);
    useEffect(() => void launch(runtime).then(setRoutes), []);
    if (!routes || !(fontsLoaded || fontError)) return null;
    return (
      <RuntimeContext value={runtime}>
        <Shell routes={routes} />
      </RuntimeContext>
    );
  };
}
