import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Coverable } from '@/components/overlays/Coverable';
import { useRuntime } from '@/context/runtime';
import { SessionContext, useEditor, useSession } from '@/context/session';
import { Editor } from '@/features/editor/components/Editor';
import { confirmLeave } from '@/features/editor/flows/saving';
import { ExportCanvas } from '@/features/export/components/ExportCanvas';
import { ExportSheet } from '@/features/export/components/ExportSheet';
import { useExport } from '@/features/export/hooks/useExport';
import { hasWorkAtStake } from '@/stores/editor/state';
import { isPreviewPanel } from '@/stores/editor/viewState';

import type { ScreenProps } from '../routes';

interface GuardProps extends Pick<ScreenProps<'Editor'>, 'navigation'> {
  exporting: boolean;
}

/** Stands in every way out: the arrow, Android's Back and the iOS swipe. */
function LeaveGuard({ navigation, exporting }: GuardProps): null {
  const session = useSession();
  const unsaved = useEditor(hasWorkAtStake);
  const locked = useEditor(isPreviewPanel) || exporting;
  const asking = useRef(false);
  usePreventRemove(unsaved || locked, async ({ data }) => {
    if (locked || asking.current) return;
    asking.current = true;
    const leaving = await confirmLeave(session);
    asking.current = false;
    if (leaving) navigation.dispatch(data.action);
  });
  return null;
}

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  const { sessions } = useRuntime();
  // Kept, because the screen is still on view for a moment after its session has closed.
  const [session] = useState(() => sessions.get(route.params.projectId));
  const exportFlow = useExport(session);
  return (
    <SessionContext value={session}>
      <LeaveGuard navigation={navigation} exporting={exportFlow.visible} />
      <Coverable covered={exportFlow.visible} style={styles.editor}>
        <Editor onBack={navigation.goBack} onExport={exportFlow.open} />
      </Coverable>
      <ExportSheet {...exportFlow} />
      <ExportCanvas />
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, overflow: 'hidden' },
});
