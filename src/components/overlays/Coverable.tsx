import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { useRuntime } from '@/context/runtime';
import { ignore } from '@/services/failure';

type Control = RefObject<View | null>;

/** How a control says that it was used, and so should get the focus back. */
export const FocusReturnContext = createContext<(control: Control) => void>(ignore);

/** What lies under a sheet or dialog. It is hidden from screen readers meanwhile, then takes the focus back. */
export function Coverable({ covered, ...view }: ViewProps & { covered: boolean }): ReactElement {
  const { system } = useRuntime();
  const rememberAbove = use(FocusReturnContext);
  const lastUsed = useRef<Control>(null);
  const remember = useCallback(
    (control: Control) => {
      lastUsed.current = control;
      rememberAbove(control);
    },
    [rememberAbove],
  );

  useEffect(() => {
    const control = lastUsed.current?.current;
    if (!covered && control) system.focus(control);
  }, [covered, system]);

  return (
    <FocusReturnContext value={remember}>
      <View {...view} aria-hidden={covered} collapsable={false} />
    </FocusReturnContext>
  );
}
