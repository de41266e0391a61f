import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH } from '@/constants/metrics';
import { TYPE } from '@/constants/type';

import { Icon } from '../Icon';
import { Press, type PressProps } from '../Press';
import { Text } from '../Text';

const SLOP = (TOUCH - TYPE.small.lineHeight) / 2;

/** The words beside a section's title that unfold more choices. */
export function ChoiceLink({
  label,
  open,
  ...press
}: PressProps & { label: string; open: boolean }): ReactElement {
  return (
    <Press aria-label={label} {...press} style={styles.link}>
      <Text variant="small" weight="semibold" tone="accent">
        {label}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone="accent" />
    </Press>
  );
}

const styles = StyleSheet.create({
  // A full touch target, in no more room than the title takes.
  link: {
    paddingVertical: SLOP,
    marginVertical: -SLOP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACE.sm,
  },
});
