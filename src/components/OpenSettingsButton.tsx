import type { ReactElement } from 'react';

import { useRuntime } from '@/context/runtime';
import { t } from '@/i18n';
import { showFailure } from '@/stores/toast';

import { Button, type ButtonKind } from './Button';

/** Leads to the system's settings, where a denied permission is given. */
export function OpenSettingsButton({ kind }: { kind: ButtonKind }): ReactElement {
  const { system } = useRuntime();
  const open = (): void => void system.openSettings().catch(showFailure);
  return <Button small kind={kind} label={t('common.openSettings')} onPress={open} />;
}
