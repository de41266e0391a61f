import { useDeferredValue, useRef, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MAX_IN_STRIP } from '@/collage/model';
import { stripOf } from '@/collage/workspace';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed, usePalette } from '@/context/theme';
import { t } from '@/i18n';

import { AccessNotice } from './AccessNotice';
import { StripHeader } from './StripHeader';
import { RING_ROOM, Thumbnail } from './Thumbnail';
import { addPhotos } from '../../flows/addPhotos';

/** A compact strip has smaller thumbnails and no header, which leaves a small phone more canvas. */
export function Strip({ compact }: { compact: boolean }): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  const session = useSession();
  const slots = useEditor(useShallow(({ workspace }) => stripOf(workspace)));
  const picking = useEditor((state) => state.picking);
  const denied = useEditor((state) => state.accessDenied);
  const removable = useEditor((state) => (compact ? state.selectedPhotoId : null));
  const side = compact ? 52 : 64;
  // The editor's first frame holds only the thumbnails in view; the rest follow straight after.
  const drawn = useDeferredValue(MAX_IN_STRIP, 5);

  const scroller = useRef<ScrollView>(null);
  const showArrivals = (): void => {
    const first = slots.findIndex(({ photo }) => !photo);
    if (first > 0) scroller.current?.scrollTo({ x: (first - 0.5) * (side + 2 * RING_ROOM) });
  };

  return (
    <View>
      {!compact && <StripHeader />}
      {denied && <AccessNotice />}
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
          <ScrollView
            testID="strip"
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={showArrivals}
            contentContainerStyle={styles.photos}
          >
            {slots.slice(0, drawn).map(({ id, photo }, index) => (
              <Thumbnail
                key={id}
                id={id}
                ready={!!photo}
                position={index + 1}
                total={slots.length}
                side={side}
              />
            ))}
          </ScrollView>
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
  photos: { paddingRight: SPACE.md - RING_ROOM },
}));
