import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Quiz: undefined;
  Home: undefined;
  NewCollage: undefined;
  Editor: { projectId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The screens that the navigator starts with, bottom first. */
export type FirstRoutes = { name: keyof Routes; params?: Routes[keyof Routes] }[];

export const HOME: FirstRoutes = [{ name: 'Home' }];
