import { WORDING } from '@fdm/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { ProhibitIcon } from '@/lib/theme/icons';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen width="narrow" centred>
      <Empty icon={ProhibitIcon} title={WORDING.notAvailable} body="There is nothing at this address.">
        <Button label="Go to the start" onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  );
}
