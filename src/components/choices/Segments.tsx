import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOW, SPACE, TOUCH } from '@/constants/metrics';
import { themed } from '@/context/theme';

import { EvenRow } from '../EvenRow';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Choice, type ChoiceProps } from './Choice';

interface Props<T> extends ChoiceProps<T> {
  label: string;
  options: readonly { value: T; title: string; icon?: IconName }[];
}

export function Segments<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <EvenRow role="radiogroup" aria-label={label} gap={0} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'text' : 'muted';
        return (
          <Choice
            key={option.value}
            name={option.title}
            chosen={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} size={15} tone={tone} />}
              <Text variant="small" weight={chosen ? 'semibold' : 'medium'} tone={tone}>
                {option.title}
              </Text>
            </View>
          </Choice>
        );
      })}
    </EvenRow>
  );
}

const useStyles = themed((colors) => ({
  track: { borderRadius: RADIUS.md, backgroundColor: colors.fill },
  segment: { minHeight: TOUCH, padding: 2 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: SHADOW.card },
}));
