import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameLength, splitSuffix } from '@/collage/names';
import type { TYPE } from '@/constants/type';

import { Text } from './Text';

/** Where it may wrap, a name of up to this length is shown whole. */
const SHORT_NAME = 20;

interface Props {
  name: string;
  variant: keyof typeof TYPE;
  numberOfLines: number;
}

/** A name that is cut short when it must be, but never loses the " (2)" that tells copies apart. */
export function DraftName({ name, variant, numberOfLines }: Props): ReactElement {
  if (numberOfLines > 1 && nameLength(name) <= SHORT_NAME) {
    return (
      <Text variant={variant} weight="semibold">
        {name}
      </Text>
    );
  }
  const { stem, suffix } = splitSuffix(name);
  return (
    <View style={styles.name}>
      <Text variant={variant} weight="semibold" numberOfLines={numberOfLines}>
        {stem}
      </Text>
      {suffix !== '' && (
        <Text variant={variant} weight="semibold" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'flex-end' },
  suffix: { flexShrink: 0 },
});
