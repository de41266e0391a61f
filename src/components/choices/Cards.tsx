import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';

import { Icon } from '../Icon';
import { cardSurface } from '../surfaces';
import { Text } from '../Text';
import { Choice, type ChoiceProps } from './Choice';

export const ART_SIZE = 84;

interface Props<T> extends ChoiceProps<T> {
  label: string;
  options: readonly { value: T; title: string; detail: string; art: ReactNode }[];
}

export function Cards<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(({ value: option, title, detail, art }) => {
        const chosen = option === value;
        return (
          <Choice
            key={option}
            name={`${title}, ${detail}`}
            chosen={chosen}
            onPress={() => onChange(option)}
            style={[styles.card, chosen && styles.chosen]}
          >
            <View style={styles.art}>{art}</View>
            <View style={styles.words}>
              <Text weight="semibold">{title}</Text>
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            </View>
            <Icon
              name={chosen ? 'check-circle' : 'circle'}
              size={22}
              tone={chosen ? 'accent' : 'outline'}
            />
          </Choice>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  list: { gap: 12 },
  card: { ...cardSurface(colors), flexDirection: 'row', alignItems: 'center', padding: 11 },
  chosen: { borderWidth: 2, borderColor: colors.accent, padding: 10 },
  art: {
    width: ART_SIZE,
    height: ART_SIZE,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  words: { flex: 1, gap: 2, marginLeft: 12, marginRight: SPACE.xs },
}));
