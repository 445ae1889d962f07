import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Card, Divider, Fact, Item, Notice, Rise, Screen, Segments } from '@/components/ui';
import { build } from '@/lib/phone/build';
import { useAppearance } from '@/lib/stores/appearance';
import { signOut, useSession } from '@/lib/stores/session';
import { InfoIcon, KeyIcon, MonitorIcon, MoonIcon, SignOutIcon, SunIcon, UserIcon } from '@/lib/theme/icons';
import { confirmByTouch } from '@/lib/utils/haptics';
import { PasswordDialog } from './PasswordDialog';

const THEMES = [
  { value: 'system', label: 'System', icon: MonitorIcon },
  { value: 'light', label: 'Light', icon: SunIcon },
  { value: 'dark', label: 'Dark', icon: MoonIcon },
] as const;

function Account(): ReactElement {
  const user = useSession((session) => session.user);
  const [password, setPassword] = useState<'untouched' | 'changing' | 'changed'>('untouched');

  if (!user)
    return (
      <Card>
        <Item
          icon={UserIcon}
          tone="quiet"
          title="Nobody is signed in"
          detail="Signing in or out does not change how this phone is managed."
        />
        <Button kind="outline" label="Sign in" onPress={() => router.push('/sign-in')} />
      </Card>
    );

  const manager = user.role === 'fleet_manager';
  return (
    <Card>
      <Item icon={UserIcon} title={user.displayName} detail={user.email} />
      <Fact label="Company" value={user.companyName} />
      <Fact label="Role" value={manager ? 'Fleet manager' : 'Employee'} />
      <Divider />
      <Item icon={KeyIcon} tone="quiet" title="Change password" onPress={() => setPassword('changing')} />
      {password === 'changed' && <Notice urgent tone="good" title="Password changed" />}
      <Divider />
      <Item
        icon={SignOutIcon}
        tone="danger"
        title="Sign out"
        detail={manager ? 'Removes the fleet data saved here' : 'An enrolled phone stays managed'}
        onPress={signOut}
      />
      {password === 'changing' && (
        <PasswordDialog
          onClose={() => setPassword('untouched')}
          onChanged={() => {
            confirmByTouch();
            setPassword('changed');
          }}
        />
      )}
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const choice = useAppearance((appearance) => appearance.choice);
  return (
    <Screen title="Settings" subtitle="Your account and this app">
      <Rise>
        <Account />
      </Rise>
      <Rise order={1}>
        <Card title="Theme" icon={SunIcon}>
          <Segments
            label="Theme"
            options={THEMES}
            value={choice}
            onChange={(next) => useAppearance.setState({ choice: next })}
          />
        </Card>
      </Rise>
      <Rise order={2}>
        <Card title="About" icon={InfoIcon}>
          <Fact label="Version" value={build.version} />
          <Fact label="Supports platform release" value={build.release} />
        </Card>
      </Rise>
    </Screen>
  );
}
