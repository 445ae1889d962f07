import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemeChoice = 'system' | 'light' | 'dark';

/** Belongs to the phone or browser rather than the account, so it outlasts a sign-out and a closed tab. */
export const useAppearance = create<{ choice: ThemeChoice }>()(
  persist(() => ({ choice: 'system' as ThemeChoice }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
