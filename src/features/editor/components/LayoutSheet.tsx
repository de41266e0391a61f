import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeLayout, filledCells } from '@/collage/edits';
import { gridLayout, gridOf } from '@/collage/grid';
import { BASIC_ASPECTS, type Collage } from '@/collage/model';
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

export function LayoutSheet({ close }: { close(layout?: Collage): void }): ReactElement {
  const { store } = useSession();
  const [collage] = useState(() => collageOf(store.getState().workspace));
  const [layout, setLayout] = useState<Collage>(collage);
  const dropped = filledCells(collage).filter((cell) => cell >= layout.cells.length).length;

  const tryOn = (changes: Partial<Collage>): void => {
    const changed = { ...layout, ...changes };
    const preview = changeLayout(changed.layout, collage.cells)({ collage: changed, photos: [] });
    setLayout(preview);
    if (store.getState().preview) store.setState({ preview });
  };
  const trySpacing = (spacingPx: number): void => tryOn({ style: { ...layout.style, spacingPx } });

  return (
    <Sheet
      title={t('editor.tools.layout')}
      onTop={(sheetTop) => store.getState().preview && store.setState({ sheetTop })}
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
      <GridPicker
        value={gridOf(layout.layout) ?? { rows: 2, cols: 2 }}
        onChange={(grid) => tryOn({ layout: gridLayout(grid) })}
      />
      <Section title={t('setup.aspect')}>
        <AspectPicker
          options={BASIC_ASPECTS}
          value={layout.aspect}
          onChange={(aspect) => tryOn({ aspect })}
        />
      </Section>
      <View style={styles.spacing}>
        <Section title={t('layout.spacing')} />
        <SpacingSlider value={layout.style.spacingPx} onSlide={trySpacing} onChange={trySpacing} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spacing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
});
