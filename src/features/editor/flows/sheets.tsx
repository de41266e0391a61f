import { filledCells } from '@/collage/edits';
import type { Collage } from '@/collage/model';
import { collageOf } from '@/collage/workspace';
import { SessionContext } from '@/context/session';
import { t } from '@/i18n';
import type { Session } from '@/stores/editor/session';
import { isCovered, overlayStore, showOverlay } from '@/stores/overlays';

import { AdjustSheet } from '../components/adjust/AdjustSheet';
import { LayoutSheet } from '../components/LayoutSheet';

/** The sheet tries layouts on the collage as it stands, and only Apply makes an undo step. */
export async function openLayout(session: Session): Promise<void> {
  if (isCovered(overlayStore.getState())) return;
  const { store } = session;
  store.setState(({ workspace }) => ({ preview: collageOf(workspace) }));
  const layout = await showOverlay<Collage>((close) => (
    <SessionContext value={session}>
      <LayoutSheet close={close} />
    </SessionContext>
  ));
  if (layout) session.edit(() => layout);
  store.setState({ preview: null, sheetTop: null });
}

export function openAdjust(session: Session, swapping = false): void {
  if (filledCells(collageOf(session.store.getState().workspace)).length === 0) {
    return session.notify(t('hint.nothingToAdjust'));
  }
  void showOverlay((close) => (
    <SessionContext value={session}>
      <AdjustSheet startSwapping={swapping} close={close} />
    </SessionContext>
  ));
}
