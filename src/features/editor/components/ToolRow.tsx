import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { collageOf } from '@/collage/workspace';
import { Icon, type IconName } from '@/components/Icon';
import { Press, type PressProps } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import { TOOLS } from '../config/tools';
import { useSeparator } from '../hooks/useSeparator';

interface ToolProps extends PressProps {
  icon: IconName;
  label: string;
  main?: boolean;
}

function ToolButton({ icon, label, main, ...rest }: ToolProps): ReactElement {
  const styles = useStyles();
  return (
    <Press aria-label={label} {...rest} style={[styles.tool, rest.disabled && styles.passThrough]}>
      <View style={[styles.disc, main && styles.mainDisc]}>
        <Icon name={icon} size={18} tone={main ? 'onAccent' : 'text'} />
      </View>
      <Text
        variant="caption"
        weight={main ? 'bold' : 'medium'}
        tone={main ? 'accent' : 'text'}
        centred
        maxFontSizeMultiplier={1.75}
      >
        {label}
      </Text>
    </Press>
  );
}

export function ToolRow({ onExport }: { onExport(): void }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { bottom } = useSafeAreaInsets();
  const empty = useEditor(({ workspace }) => !collageOf(workspace).cells.some(Boolean));
  return (
    <View style={[styles.row, useSeparator('Top'), { paddingBottom: bottom }]}>
      {TOOLS.map(({ run, ...look }) => (
        <View key={look.label} style={styles.slot}>
          <ToolButton {...look} onPress={() => run(session)} />
        </View>
      ))}
      {/* Catches the tap that a disabled Export lets through, to say why it is disabled. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => empty && session.notify(t('hint.addPhotos'))}
        style={styles.slot}
      >
        <ToolButton
          main
          icon="download"
          label={t('editor.tools.export')}
          disabled={empty}
          accessibilityHint={empty ? t('hint.addPhotos') : undefined}
          onPress={onExport}
        />
      </Pressable>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.surface },
  slot: { flex: 1, maxWidth: 140 },
  tool: { alignItems: 'center', gap: 3, paddingVertical: 7 },
  passThrough: { pointerEvents: 'none' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  mainDisc: { backgroundColor: colors.accent },
}));
