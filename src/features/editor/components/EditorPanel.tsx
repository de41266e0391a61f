import type { ComponentType, ReactElement } from 'react';

import { Overlay } from '@/components/overlays/Overlay';
import { useSession } from '@/context/session';
import { useBack } from '@/hooks/useBack';
import type { PanelName } from '@/stores/editor/viewState';

import { AdjustPanel } from './adjust/AdjustPanel';
import { LayoutPanel } from './layout/LayoutPanel';
import { StylePanel } from './style/StylePanel';

const PANELS: Record<PanelName, ComponentType> = {
  layout: LayoutPanel,
  style: StylePanel,
  adjust: AdjustPanel,
};

/** The open panel. It has no scrim, since the canvas above it is in use. */
export function EditorPanel({ name }: { name: PanelName }): ReactElement {
  const { closePanel } = useSession();
  const Content = PANELS[name];
  useBack(true, closePanel);
  return (
    <Overlay visible onDismiss={closePanel}>
      <Content />
    </Overlay>
  );
}
