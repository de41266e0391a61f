import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/context/runtime';
import { ignore } from '@/services/failure';
import { createSession, type Session } from '@/stores/editor/session';
import type { SessionInit } from '@/stores/editor/sessionInit';

import { importPicked } from '../flows/addPhotos';

/** A session that lasts as long as the screen, and writes unsaved work before the app is put away. */
export function useOpenSession(init: SessionInit): Session {
  const runtime = useRuntime();
  const [{ session, picked }] = useState(() => ({
    session: createSession(runtime, init),
    picked: init.picked,
  }));

  useEffect(() => {
    const close = session.open();
    if (picked) void importPicked(session, picked);
    const listener = AppState.addEventListener('change', (state) => {
      (state === 'active' ? session.recheckAccess() : session.flush()).catch(ignore);
    });
    return () => {
      listener.remove();
      void close();
    };
  }, [session, picked]);

  return session;
}
