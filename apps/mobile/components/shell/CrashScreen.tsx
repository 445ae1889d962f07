import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { WarningCircleIcon } from '@/lib/theme/icons';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen width="narrow" centred>
      <Empty
        icon={WarningCircleIcon}
        tone="danger"
        title="This screen could not be shown"
        body={`Commands already sent are not affected. If it happens again, tell the platform operator: ${error.message}`}
      >
        <Button label="Try again" onPress={retry} />
      </Empty>
    </Screen>
  );
}
