import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { stripOf } from '@/collage/workspace';
import { AccessNotice } from '@/components/AccessNotice';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS, RING_ROOM, SPACE } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed, usePalette } from '@/context/theme';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';

import { StripHeader } from './StripHeader';
import { ThumbnailList } from './ThumbnailList';
import { addPhotos } from '../../flows/addPhotos';

/** A compact strip has smaller thumbnails and no header, which leaves a small phone more canvas. */
export function Strip(): ReactElement {
  const styles = useStyles();
  const compact = useCompact();
  const { accent } = usePalette();
  const session = useSession();
  const slots = useEditor(useShallow(({ workspace }) => stripOf(workspace)));
  const picking = useEditor((state) => state.picking);
  const denied = useEditor((state) => state.accessDenied);
  const removable = useEditor((state) => (compact ? state.selectedPhotoId : null));
  const side = compact ? 52 : 64;

  return (
    <View>
      {!compact && <StripHeader />}
      {denied && <AccessNotice style={styles.notice} />}
      <View style={styles.row}>
        <Press
          aria-label={t('strip.addName')}
          aria-busy={picking}
          onPress={() => void addPhotos(session)}
          style={[styles.add, { minWidth: side, minHeight: side }]}
        >
          {picking ? (
            <ActivityIndicator aria-hidden color={accent} />
          ) : (
            <Icon name="plus" tone="accent" />
          )}
          <Text variant="caption" weight="semibold" tone="accent">
            {t('strip.add')}
          </Text>
        </Press>
        {slots.length === 0 ? (
          <Text variant="note" weight="regular" tone="muted" style={styles.invitation}>
            {t('strip.empty')}
          </Text>
        ) : (
          <ThumbnailList slots={slots} side={side} />
        )}
        {removable && (
          <IconButton
            icon="trash-2"
            tone="danger"
            label={t('strip.remove')}
            onPress={() => session.removePhoto(removable)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md - RING_ROOM },
  add: {
    margin: RING_ROOM,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
  invitation: { marginLeft: SPACE.sm, marginRight: SPACE.md },
  notice: { marginHorizontal: SPACE.md, marginVertical: SPACE.xs },
}));
