import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ICON_BOX, RADIUS, SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';

import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { cardSurface } from './surfaces';
import { Text } from './Text';

interface Props extends Partial<Omit<PressProps, 'children'>> {
  icon: IconName;
  title: string;
  detail?: string;
  danger?: boolean;
  /** At the row's end: a value, a switch, a slider. */
  children?: ReactNode;
}

export function Row({
  icon,
  title,
  detail,
  danger,
  children,
  onPress,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <View style={[styles.iconBox, danger && styles.dangerBox]}>
        <Icon name={icon} size={18} tone={danger ? 'danger' : 'accent'} />
      </View>
      <View style={styles.rest}>
        <View style={styles.words}>
          <Text weight="medium" tone={danger ? 'danger' : 'text'}>
            {title}
          </Text>
          {detail && (
            <Text variant="caption" weight="regular" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Press aria-label={title} {...rest} onPress={onPress} style={styles.row}>
      {content}
    </Press>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.ruled}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: { ...cardSurface(colors), borderRadius: RADIUS.xl },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
  },
  iconBox: { ...ICON_BOX, borderRadius: 10, backgroundColor: colors.tint },
  dangerBox: { backgroundColor: colors.dangerTint },
  rest: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  words: { maxWidth: '100%', paddingVertical: SPACE.xs },
}));
