import { clsx } from 'clsx';
import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES } from '@/lib/theme/palette';
import { useScheme } from '@/lib/theme/use-palette';

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };
/** For the browser's own parts: scroll bars, focus rings and autofill. */
const BROWSER_SCHEME = { light: 'web:[color-scheme:light]', dark: 'web:[color-scheme:dark]' };

/** Gives the colour classes their values. Needed at the root, and in a modal, which a browser draws outside it. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const scheme = useScheme();
  return (
    <View style={VARIABLES[scheme]} className={clsx('flex-1', BROWSER_SCHEME[scheme])}>
      {children}
    </View>
  );
}
