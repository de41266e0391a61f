import equal from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { isProject, type ParsedRecord } from '@/collage/record';
import { DraftName } from '@/components/DraftName';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Press } from '@/components/Press';
import { cardSurface } from '@/components/surfaces';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { useRuntime } from '@/context/runtime';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import { offerOptions } from '../flows/options';
import { nameOf } from '../labels';
import { ProjectThumb } from './ProjectThumb';

interface Props {
  draft: ParsedRecord;
  caption: string;
  width: number;
  onOpen(id: string): void;
}

export const DraftCard = memo(function DraftCard({
  draft,
  caption,
  width,
  onOpen,
}: Props): ReactElement {
  const styles = useStyles();
  const { library } = useRuntime();
  const name = nameOf(draft);
  const side = width - 2;
  const showOptions = (): void => void offerOptions(library.getState(), draft);
  return (
    <View style={{ width }}>
      <Press
        aria-label={`${name}, ${caption}`}
        onPress={() => onOpen(draft.id)}
        onLongPress={showOptions}
        style={styles.card}
      >
        {isProject(draft) ? (
          <ProjectThumb project={draft} side={side} />
        ) : (
          <View style={[styles.unopenable, { height: side }]}>
            <Icon name="alert-triangle" tone="muted" size={26} />
          </View>
        )}
        <View style={styles.words}>
          <DraftName name={name} variant="note" numberOfLines={2} />
          <Text
            variant="caption"
            weight="regular"
            tone={isProject(draft) ? 'muted' : 'danger'}
            style={styles.caption}
          >
            {caption}
          </Text>
        </View>
      </Press>
      <IconButton
        icon="more-vertical"
        size={16}
        tone="muted"
        label={t('draft.options', { name })}
        onPress={showOptions}
        style={styles.options}
      />
    </View>
  );
}, equal);

const useStyles = themed((colors) => ({
  card: { ...cardSurface(colors), flexGrow: 1, overflow: 'hidden' },
  unopenable: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
  words: { flexGrow: 1, justifyContent: 'space-between', gap: 1, padding: SPACE.sm },
  caption: { marginRight: 12 },
  options: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 3,
    paddingBottom: 9,
  },
}));
