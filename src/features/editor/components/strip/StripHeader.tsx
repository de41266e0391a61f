import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_IN_STRIP } from '@/collage/model';
import { stripOf } from '@/collage/workspace';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { SPACE, TOUCH } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { t } from '@/i18n';

export function StripHeader(): ReactElement {
  const { removePhoto } = useSession();
  const held = useEditor(({ workspace }) => stripOf(workspace).length);
  const selected = useEditor((state) => state.selectedPhotoId);
  return (
    <View style={styles.header}>
      <View accessible style={styles.title}>
        <Text variant="label" tone="muted">
          {t('strip.title')}
        </Text>
        <Text variant="note" weight="regular" tone="muted">
          {t('strip.count', { held, most: MAX_IN_STRIP })}
        </Text>
      </View>
      {selected && (
        <Button
          small
          kind="plain"
          tone="danger"
          icon="trash-2"
          label={t('strip.remove')}
          onPress={() => removePhoto(selected)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
