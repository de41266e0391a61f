import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EvenRow } from '@/components/EvenRow';
import { Panel, type PanelProps } from '@/components/overlays/Panel';
import { SPACE } from '@/constants/metrics';
import { useSession } from '@/context/session';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';

interface Props extends Pick<PanelProps, 'title' | 'children'> {
  warning?: ReactNode;
}

/** A panel whose changes are previewed until Apply. On a short phone its buttons sit beside the title. */
export function PreviewPanel({ warning, ...panel }: Props): ReactElement {
  const { commitPreview, closePanel } = useSession();
  const compact = useCompact();
  const apply = (): void => {
    commitPreview();
    closePanel();
  };
  const buttons = [
    <Button
      key="cancel"
      small={compact}
      label={t('common.cancel')}
      kind="outline"
      onPress={closePanel}
    />,
    <Button
      key="apply"
      small={compact}
      label={t('editor.apply')}
      onPress={apply}
      style={styles.apply}
    />,
  ];
  return compact ? (
    <Panel
      {...panel}
      dense
      footer={warning}
      aside={<View style={styles.buttons}>{buttons}</View>}
    />
  ) : (
    <Panel {...panel} aside={warning} footer={<EvenRow>{buttons}</EvenRow>} />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  apply: { minWidth: 76 },
});
