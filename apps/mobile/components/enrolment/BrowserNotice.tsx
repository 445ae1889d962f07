import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Screen } from '@/components/ui';
import { useClientConfig } from '@/lib/hooks/use-client-config';
import { signOut } from '@/lib/stores/session';
import { AndroidLogoIcon, DeviceMobileIcon, SignOutIcon } from '@/lib/theme/icons';
import { Hero } from './Step';

export function BrowserNotice(): ReactElement {
  const demo = useClientConfig().data?.demo;
  return (
    <Screen width="narrow" centred>
      <Hero
        icon={AndroidLogoIcon}
        title="Use the Android app"
        body="A phone cannot be enrolled from a browser. Ask your fleet manager for the app, install it on your company phone and sign in there."
      />
      {demo && (
        <Button
          icon={DeviceMobileIcon}
          label="Open the simulated phone"
          onPress={() => router.push('/simulator')}
        />
      )}
      <Button kind="outline" icon={SignOutIcon} label="Sign out" onPress={signOut} />
    </Screen>
  );
}
