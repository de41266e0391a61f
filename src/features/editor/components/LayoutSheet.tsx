import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { filledCells } from '@/collage/edits';
import { cellCount } from '@/collage/grid';
import type { Layout } from '@/collage/model';
import { collageOf } from '@/collage/workspace';
import { Button } from '@/components/Button';
import { EvenRow } from '@/components/EvenRow';
import { Sheet } from '@/components/overlays/Sheet';
import { AspectPicker } from '@/components/pickers/AspectPicker';
import { GridPicker } from '@/components/pickers/GridPicker';
import { SpacingSlider } from '@/components/pickers/SpacingSlider';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { useSession } from '@/context/session';
import { t } from '@/i18n';

export function LayoutSheet({ close }: { close(layout?: Layout): void }): ReactElement {
  const { store } = useSession();
  const [collage] = useState(() => collageOf(store.getState().workspace));
  const [layout, setLayout] = useState<Layout>(collage);
  const dropped = filledCells(collage).filter((cell) => cell >= cellCount(layout)).length;

  const tryOn = (changes: Partial<Layout>): void => {
    const trialLayout = { ...layout, ...changes };
    setLayout(trialLayout);
    if (store.getState().trialLayout) store.setState({ trialLayout });
  };
  const trySpacing = (spacingPx: number): void => tryOn({ spacingPx });

  return (
    <Sheet
      title={t('editor.tools.layout')}
      onTop={(sheetTop) => store.getState().trialLayout && store.setState({ sheetTop })}
      aside={
        <Text variant="note" tone="danger" aria-live="polite">
          {dropped > 0 && t('layout.drops', { count: dropped })}
        </Text>
      }
      footer={
        <EvenRow>
          <Button label={t('common.cancel')} kind="outline" onPress={close} />
          <Button label={t('layout.apply')} onPress={() => close(layout)} />
        </EvenRow>
      }
    >
      <GridPicker value={layout} onChange={tryOn} />
      <Section title={t('setup.aspect')}>
        <AspectPicker value={layout.aspect} onChange={(aspect) => tryOn({ aspect })} />
      </Section>
      <View style={styles.spacing}>
        <Section title={t('layout.spacing')} />
        <SpacingSlider value={layout.spacingPx} onSlide={trySpacing} onChange={trySpacing} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spacing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
});
