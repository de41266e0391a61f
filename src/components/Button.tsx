import type { ReactElement } from 'react';

import { RADIUS, SPACE, TOUCH } from '@/constants/metrics';
import type { Tone } from '@/constants/palettes';
import { themed } from '@/context/theme';

import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

const INK = {
  primary: 'onAccent',
  outline: 'accent',
  danger: 'danger',
  soft: 'text',
  plain: 'accent',
} as const satisfies Record<string, Tone>;

export type ButtonKind = keyof typeof INK;

interface Props extends PressProps {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  tone?: Tone;
  small?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  tone = INK[kind],
  small,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Press
      aria-label={label}
      {...rest}
      style={[styles.button, styles[kind], small && styles.small, style]}
    >
      {icon && <Icon name={icon} size={small ? 16 : 18} tone={tone} />}
      <Text
        variant={small ? 'small' : 'body'}
        weight={kind === 'soft' ? 'medium' : 'semibold'}
        tone={tone}
        centred
      >
        {label}
      </Text>
    </Press>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: 52,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  small: { minHeight: TOUCH, gap: 6, paddingHorizontal: 12 },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.accent },
  danger: { borderWidth: 1, borderColor: colors.danger },
  soft: { backgroundColor: colors.fill },
  plain: {},
}));
