import { useColorScheme } from 'react-native';
import { useAppearance } from '@/lib/stores/appearance';
import { PALETTES, type Palette } from './palette';

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme();
  const choice = useAppearance((appearance) => appearance.choice);
  if (choice !== 'system') return choice;
  return system === 'dark' ? 'dark' : 'light';
}

/** For what classes cannot reach: icons, drawings and native props. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
