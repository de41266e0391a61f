import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { useBottomPadding } from '@/hooks/useBottomPadding';

import { ScrollColumn } from './ScrollColumn';

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  /** When it changes, the page starts again from the top. */
  subject?: string;
}

/** A screen's scrolling column, with its main button held in view beneath it. */
export function Page({ children, footer, subject }: Props): ReactElement {
  const clear = { paddingBottom: useBottomPadding() };
  return (
    <>
      <ScrollColumn
        key={subject}
        contentContainerStyle={[styles.column, styles.body, !footer && clear]}
      >
        {children}
      </ScrollColumn>
      {footer && <View style={[styles.column, styles.footer, clear]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
  },
  body: { paddingVertical: SPACE.md, gap: 20 },
  footer: { paddingTop: SPACE.sm },
});
