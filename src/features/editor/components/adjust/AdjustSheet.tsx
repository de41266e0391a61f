import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { changeFit, reframe } from '@/collage/edits';
import { CENTRED } from '@/collage/framing';
import { collageOf } from '@/collage/workspace';
import { Button } from '@/components/Button';
import { EvenRow } from '@/components/EvenRow';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { useScene } from '@/hooks/useScene';
import { t } from '@/i18n';

import { CellStepper } from './CellStepper';
import { Reframe } from './Reframe';
import { SwapGrid } from './SwapGrid';

export function AdjustSheet({
  startSwapping,
  close,
}: {
  startSwapping: boolean;
  close(): void;
}): ReactElement | null {
  const styles = useStyles();
  const session = useSession();
  const minHeight = Math.min(460, useWindowDimensions().height * 0.44);
  const scene = useScene();
  const collage = useEditor(({ workspace }) => collageOf(workspace));
  const uris = useEditor((state) => state.uris);
  const touched = useEditor((state) => state.touchedCell);
  const [swapping, setSwapping] = useState(startSwapping);

  const picture = scene.pictures.find(({ cell }) => cell >= touched) ?? scene.pictures.at(-1);
  if (!picture) return null;
  const { cell } = picture;
  const uri = uris[picture.photo.id]?.preview;
  const framing = collage.cells[cell]?.framing ?? CENTRED;
  const framable = !!uri && collage.fit === 'crop' && !swapping;

  const swapWith = (other: number): void => {
    session.swapCells(cell, other);
    setSwapping(false);
  };
  const clear = (): void => {
    if (scene.pictures.length === 1) close();
    session.clearCell(cell);
  };

  return (
    <Sheet
      title={t('editor.tools.adjust')}
      subtitle={t('adjust.cell', { cell: cell + 1, total: scene.cells.length })}
      aside={<CellStepper collage={collage} cell={cell} />}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      <View style={{ minHeight }}>
        {swapping && <SwapGrid scene={scene} from={cell} onChoose={swapWith} />}
        {framable && <Reframe key={cell} picture={picture} framing={framing} uri={uri} />}
        {!swapping && !framable && (
          <View style={styles.explanation}>
            <Icon name={uri ? 'crop' : 'broken-image'} size={28} tone="muted" />
            <Text variant="small" centred>
              {uri
                ? t('adjust.cropOnly', { fit: t(`fit.${collage.fit}.title`) })
                : t('failure.photoMissing', { cell: cell + 1 })}
            </Text>
            {uri && (
              <Button
                small
                kind="outline"
                label={t('adjust.switchToCrop')}
                onPress={() => session.edit(changeFit('crop'))}
              />
            )}
          </View>
        )}
      </View>
      <EvenRow>
        <Button
          small
          kind="soft"
          icon="refresh-ccw"
          label={t('adjust.reset')}
          disabled={!framable}
          onPress={() => session.edit(reframe(cell, CENTRED))}
        />
        <Button
          small
          kind={swapping ? 'primary' : 'soft'}
          icon="repeat"
          label={t('adjust.swap')}
          aria-expanded={swapping}
          disabled={scene.cells.length < 2}
          onPress={() => setSwapping(!swapping)}
        />
        <Button small kind="soft" icon="x" label={t('adjust.clear')} onPress={clear} />
      </EvenRow>
    </Sheet>
  );
}

const useStyles = themed((colors) => ({
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.tint,
  },
}));
