import type { NavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Ref } from 'react';

import type { SessionInit } from '@/stores/editor/sessionInit';

export type Routes = {
  Quiz: undefined;
  Home: undefined;
  NewCollage: undefined;
  Editor: SessionInit;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type NavigationRef = Ref<NavigationContainerRef<Routes>>;

/** The screens that the navigator starts with, bottom first. */
export type FirstRoutes = { name: keyof Routes; params?: SessionInit }[];

export const HOME: FirstRoutes = [{ name: 'Home' }];
