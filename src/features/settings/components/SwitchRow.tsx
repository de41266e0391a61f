import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from '@/components/choices/Choice';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/context/theme';

/** The whole row is the switch, which gives it a thumb's worth of target. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: ChoiceProps<boolean> & { icon: IconName; title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row {...row} repeatable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Row>
  );
}

const useStyles = themed((colors) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
}));
