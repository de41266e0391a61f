import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SessionContext, useEditor, useSession } from '@/context/session';
import { Editor } from '@/features/editor/components/Editor';
import { confirmLeave } from '@/features/editor/flows/saving';
import { useOpenSession } from '@/features/editor/hooks/useOpenSession';
import { ExportCanvas } from '@/features/export/components/ExportCanvas';
import { useExport } from '@/features/export/hooks/useExport';
import { isDirty } from '@/stores/editor/state';

import type { ScreenProps } from '../routes';

/** Stands in every way out: the arrow, Android's Back and the iOS swipe. */
function LeaveGuard({ navigation }: Pick<ScreenProps<'Editor'>, 'navigation'>): null {
  const session = useSession();
  usePreventRemove(useEditor(isDirty), async ({ data }) => {
    if (await confirmLeave(session)) navigation.dispatch(data.action);
  });
  return null;
}

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  const session = useOpenSession(route.params);
  const exportCollage = useExport(session);
  return (
    <SessionContext value={session}>
      <LeaveGuard navigation={navigation} />
      <Editor onBack={navigation.goBack} onExport={exportCollage} />
      <ExportCanvas />
    </SessionContext>
  );
}
