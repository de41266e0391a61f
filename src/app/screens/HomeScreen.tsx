import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Preset } from '@/collage/model';
import { defaultSetup, setupAsPreset } from '@/collage/settings';
import { Button } from '@/components/Button';
import { RADIUS, SHADOW, SPACE } from '@/constants/metrics';
import { useLibrary, useRuntime } from '@/context/runtime';
import { DraftList } from '@/features/drafts/components/DraftList';
import { HomeBar } from '@/features/drafts/components/HomeBar';
import { reportSkipped } from '@/features/editor/flows/addPhotos';
import { useSize } from '@/hooks/useSize';
import { t } from '@/i18n';
import type { PickedPhoto } from '@/services/types';

import type { ScreenProps } from '../routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const [size, onLayout] = useSize();
  const { bottom } = useSafeAreaInsets();
  const refresh = useLibrary((state) => state.refresh);
  const { sessions, settings } = useRuntime();
  const showEditor = useCallback(
    (projectId: string) => navigation.navigate('Editor', { projectId }),
    [navigation],
  );
  const start = useCallback(
    (preset: Preset) => {
      // Home can still be tapped while the editor slides over it.
      if (!sessions.current()) showEditor(sessions.openNew(preset).projectId);
    },
    [sessions, showEditor],
  );

  function startFromPhotos(picked: PickedPhoto[]): void {
    const session = sessions.openNew(setupAsPreset(defaultSetup(settings.getState().settings)));
    void session
      .importPhotos(picked, { autoLayout: true })
      .then((skipped) => reportSkipped(session, skipped));
    showEditor(session.projectId);
  }

  // The launch has read the list once, so it is read again only on coming back.
  useEffect(() => {
    let fresh = navigation.isFocused();
    return navigation.addListener('state', () => {
      if (navigation.isFocused() && !fresh) void refresh();
      fresh = navigation.isFocused();
    });
  }, [navigation, refresh]);

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <HomeBar onSettings={() => navigation.navigate('Settings')} />
      {size && (
        <DraftList
          width={size.width}
          onStart={start}
          onPicked={startFromPhotos}
          onOpened={showEditor}
        />
      )}
      <Button
        icon="plus"
        label={t('setup.title')}
        onPress={() => navigation.navigate('NewCollage')}
        style={[styles.create, { bottom: bottom + SPACE.md }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  create: {
    position: 'absolute',
    right: SPACE.md,
    minHeight: 56,
    paddingHorizontal: 22,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.floating,
  },
});
