import { lazy, Suspense, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Missing, Screen } from '@/components/ui';
import { useClientConfig } from '@/lib/hooks/use-client-config';

const SimulatorScreen = lazy(() => import('@/demo/SimulatorScreen'));

/** Only the demo has a simulated phone. Elsewhere its code is never fetched. */
export function SimulatorPage(): ReactElement {
  const config = useClientConfig();
  const waiting = (
    <Screen width="narrow" centred>
      <Missing query={config} />
    </Screen>
  );
  if (!config.data) return waiting;
  if (!config.data.demo) return <NotFoundScreen />;
  return (
    <Suspense fallback={waiting}>
      <SimulatorScreen />
    </Suspense>
  );
}
