import { lazy, Suspense, type ReactElement } from 'react';

const SimulatorScreen = lazy(() => import('@/demo/SimulatorScreen'));

export default function Simulator(): ReactElement {
  return (
    <Suspense>
      <SimulatorScreen />
    </Suspense>
  );
}
