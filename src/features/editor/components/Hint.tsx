import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Press } from '@/components/Press';
import { Text } from '@/components/Text';
import { RADIUS, SPACE, TOUCH } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import { HINT_ACTIONS, hintOf } from '../hints';

const NOTICE_MS = 4000;
/** A notice of more than a few words stays for this long for each character. */
const READING_MS = 110;

/** The one line under the canvas: quiet text, and a button when there is a next step to offer. */
export function Hint(): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const notice = useEditor((state) => state.notice);
  const { text, action } = useEditor(useShallow(hintOf));

  useEffect(() => {
    if (!notice) return;
    const duration = Math.max(NOTICE_MS, notice.text.length * READING_MS);
    const timer = setTimeout(() => session.store.setState({ notice: null }), duration);
    return () => clearTimeout(timer);
  }, [notice, session]);

  return (
    <View testID="hint" style={styles.line}>
      <Text
        variant="small"
        weight={notice ? 'medium' : 'regular'}
        tone={notice ? 'text' : 'muted'}
        centred
      >
        {text}
      </Text>
      {action && (
        <Press
          aria-label={t(`hint.action.${action}`)}
          onPress={() => HINT_ACTIONS[action](session)}
          style={styles.target}
        >
          <View style={styles.pill}>
            <Text variant="small" weight="semibold" tone="onAccent" centred>
              {t(`hint.action.${action}`)}
            </Text>
          </View>
        </Press>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  // Tall enough for the button or two lines, so that the canvas stays still.
  line: {
    minHeight: TOUCH + SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
  },
  target: { minHeight: TOUCH, maxWidth: '50%', justifyContent: 'center' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.xl + 2,
    backgroundColor: colors.accent,
  },
}));
