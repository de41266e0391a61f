import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { BackButton, TopBar } from '@/components/TopBar';
import { COLUMN_WIDTH, RADIUS, SPACE, TOUCH } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

interface Props {
  step: number;
  total: number;
  onBack?(): void;
  onSkip(): void;
}

export function QuizBar({ step, total, onBack, onSkip }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <TopBar style={styles.bar}>
        {onBack ? (
          <BackButton onPress={onBack} />
        ) : (
          <View style={styles.mark}>
            <Logo width={36} />
          </View>
        )}
        <Button label={t('quiz.skip')} kind="plain" onPress={onSkip} style={styles.skip} />
      </TopBar>
      <View style={styles.steps}>
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.step, index <= step && styles.reached]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  bar: { backgroundColor: colors.background, borderBottomWidth: 0 },
  mark: { marginLeft: SPACE.sm },
  skip: { minHeight: TOUCH, paddingHorizontal: SPACE.sm },
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  step: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
}));
