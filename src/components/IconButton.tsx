import type { ReactElement } from 'react';

import { RADIUS, TOUCH } from '@/constants/metrics';
import type { Tone } from '@/constants/palettes';
import { themed } from '@/context/theme';

import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';

interface Props extends PressProps {
  icon: IconName;
  label: string;
  size?: number;
  tone?: Tone;
  round?: boolean;
}

export function IconButton({
  icon,
  label,
  size,
  tone,
  round,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Press aria-label={label} {...rest} style={[styles.button, round && styles.round, style]}>
      <Icon name={icon} size={size} tone={round ? 'accent' : tone} />
    </Press>
  );
}

const useStyles = themed((colors) => ({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: RADIUS.pill, backgroundColor: colors.tint },
}));
