import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { TYPE } from '@/constants/type';
import { useLibrary } from '@/context/runtime';
import { useSize } from '@/hooks/useSize';
import { t } from '@/i18n';
import type { SessionInit } from '@/stores/editor/sessionInit';

import { useNow } from '../hooks/useNow';
import { useOpeners } from '../hooks/useOpeners';
import { captionOf } from '../labels';
import { DraftCard } from './DraftCard';
import { RecoveryCard } from './RecoveryCard';
import { TemplateRow } from './TemplateRow';

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 104;

/** Home's scrolling part: unsaved work, templates, and those drafts that are in view. */
export function DraftList({
  width,
  onOpen,
}: {
  width: number;
  onOpen(init: SessionInit): void;
}): ReactElement {
  const { drafts, recoveries, failed, refresh } = useLibrary((state) => state);
  const { start, resume, open } = useOpeners(onOpen);
  const { bottom } = useSafeAreaInsets();
  // Cards widen with the type, whose scale the heading above them gives away.
  const [heading, onHeadingLayout] = useSize();
  const typeScale = Math.max(1, ((heading?.height ?? 0) - 1) / TYPE.label.lineHeight);
  const now = useNow();

  const room = width - 2 * SPACE.md + SPACE.sm;
  const pitch = (width > COLUMN_WIDTH ? 150 : 112) * typeScale;
  const columns = Math.max(2, Math.floor(room / pitch));

  return (
    <FlatList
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
        <DraftCard
          draft={item}
          caption={captionOf(item, now)}
          width={room / columns - SPACE.sm}
          onOpen={open}
        />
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
          <Section title={t('home.templates')}>
            <TemplateRow onStart={start} />
          </Section>
          <Text
            role="heading"
            variant="label"
            tone="muted"
            numberOfLines={1}
            onLayout={onHeadingLayout}
          >
            {t('home.recent')}
          </Text>
        </View>
      }
      ListEmptyComponent={
        <EmptyState text={t(failed ? 'home.loadFailed' : 'home.empty')}>
          {failed && <Button small kind="outline" label={t('common.retry')} onPress={refresh} />}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md },
  header: { gap: SPACE.lg, paddingTop: 20, paddingBottom: SPACE.sm },
  row: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
