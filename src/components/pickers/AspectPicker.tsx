import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canvasSize } from '@/collage/aspects';
import { ASPECTS, BASIC_ASPECTS, type Aspect, type BasicAspect } from '@/collage/model';
import { t } from '@/i18n';
import { aspectLabel } from '@/i18n/labels';

import { Chip, CHIP_GAP } from '../choices/Chip';
import type { ChoiceProps } from '../choices/Choice';
import { ChoiceLink } from '../choices/ChoiceLink';
import { EvenRow } from '../EvenRow';
import { ScrollIntoView } from '../ScrollColumn';
import { ScrollRow } from '../ScrollRow';
import { Section } from '../Section';

const MORE_ASPECTS = ASPECTS.slice(BASIC_ASPECTS.length);

interface Props<A> {
  value: Aspect;
  onChange(aspect: A): void;
}

const chipsFor = <A extends Aspect>(
  aspects: readonly A[],
  { value, onChange }: Props<A>,
): ReactElement[] =>
  aspects.map((aspect) => (
    <Chip
      key={aspect}
      scrolling={MORE_ASPECTS.includes(aspect)}
      title={aspectLabel(aspect)}
      chosen={aspect === value}
      glyph={(borderColor) => (
        <View style={[styles.shape, canvasSize(aspect, 22), { borderColor }]} />
      )}
      onPress={() => onChange(aspect)}
    />
  ));

/** The five aspects of the quiz and Settings. */
export function BasicAspectPicker(choice: Props<BasicAspect>): ReactElement {
  return (
    <EvenRow role="radiogroup" aria-label={t('setup.aspect')} gap={CHIP_GAP}>
      {chipsFor(BASIC_ASPECTS, choice)}
    </EvenRow>
  );
}

/** A collage's aspect: the five, and the paper shapes behind a link. */
export const AspectSection = memo(function AspectSection(
  choice: ChoiceProps<Aspect>,
): ReactElement {
  const [startedOpen] = useState(() => MORE_ASPECTS.includes(choice.value));
  const [toggled, setToggled] = useState<boolean | null>(null);
  const open = toggled ?? startedOpen;
  return (
    <Section
      title={t('setup.aspect')}
      aside={
        <ChoiceLink
          label={t('setup.moreShapes')}
          open={open}
          aria-expanded={open}
          onPress={() => setToggled(!open)}
        />
      }
    >
      <BasicAspectPicker {...choice} />
      {open && (
        <ScrollIntoView enabled={!!toggled}>
          <ScrollRow
            role="radiogroup"
            aria-label={t('setup.moreShapes')}
            gap={CHIP_GAP}
            startAt={MORE_ASPECTS.indexOf(choice.value) / MORE_ASPECTS.length}
          >
            {chipsFor(MORE_ASPECTS, choice)}
          </ScrollRow>
        </ScrollIntoView>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  shape: { borderWidth: 2, borderRadius: 3 },
});
