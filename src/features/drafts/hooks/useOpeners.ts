import { useMemo } from 'react';

import type { Preset } from '@/collage/model';
import { ask } from '@/components/overlays/ask';
import { useRuntime } from '@/context/runtime';
import { t } from '@/i18n';
import type { Recovery } from '@/services/storage';
import { opened } from '@/services/storage/records';
import { openNew, openStored, type SessionInit } from '@/stores/editor/sessionInit';
import type { LibraryState } from '@/stores/library';
import { showFailure } from '@/stores/toast';

import { nameOf } from '../labels';

/** The version of a project to continue with, if any. */
type Chooser = (library: LibraryState, id: string) => Promise<Recovery | undefined>;

const unsavedVersion: Chooser = async (library, id) => (await library.find(id)).recoveries[0];

/** The saved draft, unless it has unsaved changes and the user wants those. */
const eitherVersion: Chooser = async (library, id) => {
  const {
    drafts: [parsed = null],
    recoveries: [recovery],
  } = await library.find(id);
  const draft = opened(parsed);
  if (recovery) {
    const answer = await ask(
      { title: t('recovery.whichTitle'), body: t('recovery.whichBody', { name: nameOf(draft) }) },
      [
        { value: 'unsaved', label: t('recovery.keepChanges'), kind: 'primary' },
        { value: 'saved', label: t('recovery.openSaved'), kind: 'danger' },
      ],
    );
    if (answer !== 'saved') return answer && recovery;
    await library.discardRecovery(id);
  }
  return { project: draft, saved: draft };
};

interface Openers {
  start(preset: Preset): void;
  resume(id: string): void;
  open(id: string): void;
}

/** Home's three ways into the editor. */
export function useOpeners(onOpen: (init: SessionInit) => void): Openers {
  const runtime = useRuntime();
  return useMemo(() => {
    async function enter(choose: Chooser, id: string): Promise<void> {
      const version = await choose(runtime.library.getState(), id);
      if (version) onOpen(await openStored(runtime, version.project, version.saved));
    }
    return {
      start: (preset) => onOpen(openNew(runtime, preset)),
      resume: (id) => void enter(unsavedVersion, id).catch(showFailure),
      open: (id) => void enter(eitherVersion, id).catch(showFailure),
    };
  }, [runtime, onOpen]);
}
