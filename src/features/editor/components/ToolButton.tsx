import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Press, type PressProps } from '@/components/Press';
import { Text } from '@/components/Text';
import { ICON_BOX, RADIUS } from '@/constants/metrics';
import { themed } from '@/context/theme';

interface Props extends PressProps {
  icon: IconName;
  label: string;
  /** The main tool, or one that is switched on. */
  highlighted?: boolean;
}

export function ToolButton({ icon, label, highlighted, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Press aria-label={label} {...rest} style={[styles.tool, style]}>
      <View style={[styles.disc, highlighted && styles.highlighted]}>
        <Icon name={icon} size={18} tone={highlighted ? 'onAccent' : 'text'} />
      </View>
      <Text
        variant="caption"
        weight={highlighted ? 'semibold' : 'medium'}
        tone={highlighted ? 'accent' : 'text'}
        centred
      >
        {label}
      </Text>
    </Press>
  );
}

const useStyles = themed((colors) => ({
  tool: { flexGrow: 1, minWidth: 52, alignItems: 'center', gap: 3, paddingHorizontal: 2 },
  disc: { ...ICON_BOX, borderRadius: RADIUS.pill, backgroundColor: colors.fill },
  highlighted: { backgroundColor: colors.accent },
}));
