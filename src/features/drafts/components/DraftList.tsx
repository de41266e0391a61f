import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Preset } from '@/collage/model';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { TYPE } from '@/constants/type';
import { useLibrary, useRuntime } from '@/context/runtime';
import { useSize } from '@/hooks/useSize';
import { t } from '@/i18n';
import type { PickedPhoto } from '@/services/types';
import { showFailure, showToast } from '@/stores/toast';

import { openDraft, resumeWork, type Opener } from '../flows/openDraft';
import { useNow } from '../hooks/useNow';
import { captionOf } from '../labels';
import { DraftCard } from './DraftCard';
import { RecoveryCard } from './RecoveryCard';
import { StartFromPhotos } from './StartFromPhotos';
import { Templates } from './Templates';

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 104;

interface Props {
  width: number;
  onStart(preset: Preset): void;
  onPicked(picked: PickedPhoto[]): void;
  /** A stored project's session has started. */
  onOpened(projectId: string): void;
}

/** Home's scrolling part: unsaved work, the ways to start, and those drafts that are in view. */
export function DraftList({ width, onStart, onPicked, onOpened }: Props): ReactElement {
  const { library } = useRuntime();
  const { drafts, recoveries, failed, refresh } = useLibrary((state) => state);
  const { open, resume } = useMemo(() => {
    const by =
      (opener: Opener) =>
      (id: string): void =>
        void opener(library.getState(), id).then((opened) => opened && onOpened(id), showFailure);
    return { open: by(openDraft), resume: by(resumeWork) };
  }, [library, onOpened]);
  const { bottom } = useSafeAreaInsets();
  // Cards widen with the type, whose scale a heading gives away.
  const [heading, onHeadingLayout] = useSize();
  const typeScale = Math.max(1, ((heading?.height ?? 0) - 1) / TYPE.label.lineHeight);
  const now = useNow();

  const room = width - 2 * SPACE.md + SPACE.sm;
  const pitch = (width > COLUMN_WIDTH ? 150 : 112) * typeScale;
  const columns = Math.max(2, Math.floor(room / pitch));

  const cardWidth = Math.floor(room / columns) - SPACE.sm;

  const empty = drafts.length === 0 && !failed;

  // What was just saved, renamed or copied is at the top.
  const list = useRef<FlatList>(null);
  const newest = drafts[0]?.updatedAt ?? '';
  const seen = useRef(newest);
  useEffect(() => {
    if (newest > seen.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    seen.current = newest;
  }, [newest]);

  async function retry(): Promise<void> {
    await refresh();
    if (library.getState().failed) showToast({ kind: 'error', text: t('home.stillFailed') });
  }

  return (
    <FlatList
      ref={list}
      testID="drafts"
      key={columns}
      numColumns={columns}
      data={drafts}
      extraData={now}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.list, { paddingBottom: bottom + BOTTOM_PADDING }]}
      renderItem={({ item }) => (
        <DraftCard draft={item} caption={captionOf(item, now)} width={cardWidth} onOpen={open} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {recoveries.map((recovery) => (
            <RecoveryCard
              key={recovery.project.id}
              recovery={recovery}
              now={now}
              onResume={() => resume(recovery.project.id)}
            />
          ))}
          <StartFromPhotos onPicked={onPicked} />
          <View style={styles.templates}>
            <Text
              role="heading"
              variant="label"
              tone="muted"
              numberOfLines={1}
              onLayout={onHeadingLayout}
            >
              {t('home.templates')}
            </Text>
            {empty && <Text tone="muted">{t('home.empty')}</Text>}
            <Templates
              cardWidth={empty && cardWidth + SPACE.sm >= pitch ? cardWidth : undefined}
              onStart={onStart}
            />
          </View>
          {!empty && <Section title={t('home.recent')} />}
        </View>
      }
      ListEmptyComponent={
        failed ? (
          <EmptyState text={t('home.loadFailed')}>
            <Button small kind="outline" label={t('common.retry')} onPress={retry} />
          </EmptyState>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md },
  header: { gap: 20, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  templates: { gap: SPACE.sm },
  row: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
