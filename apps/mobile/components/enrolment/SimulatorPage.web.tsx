import { lazy, Suspense, type ReactElement } from 'react';

const SimulatorScreen = lazy(() => import('@/demo/SimulatorScreen'));

export function SimulatorPage(): ReactElement {
  return (
    <Suspense>
      <SimulatorScreen />
    </Suspense>
  );
}
