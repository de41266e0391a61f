import 'react-native';

// Keyboard props that React Native passes over where it has no use for them, and does not declare.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    'aria-pressed'?: boolean;
    onKeyDown?: (event: { key: string; preventDefault(): void }) => void;
  }
}
