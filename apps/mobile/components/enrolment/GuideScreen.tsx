import type { EnrolmentStatus, Right } from '@fdm/agent';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Card, Divider, Fact } from '@/components/ui';
import { MODE_LABELS } from '@/lib/constants/devices';
import { MODE_MEANINGS } from '@/lib/constants/policy';
import { askable, RIGHTS } from '@/lib/constants/rights';
import { finishGuide, useGuideDue, usePhone } from '@/lib/hooks/use-phone';
import { Powers } from './Powers';
import { RightStep } from './RightStep';
import { Step } from './Step';
import { ToStatus } from './ToStatus';

function Guide({ enrolment: { deviceId, ownerLabel } }: { enrolment: EnrolmentStatus }): ReactElement | null {
  const { phone } = usePhone().status;
  const [begun, setBegun] = useState(false);
  const [skipped, setSkipped] = useState<Right[]>([]);
  // An answer can add a step, as approximate location does, so the steps are counted as they come.
  const [met, setMet] = useState<Right[]>([]);
  const right = askable(phone.missingRights).find((missing) => !skipped.includes(missing));
  if (begun && right && !met.includes(right)) setMet([...met, right]);

  const finished = begun && !right;
  useEffect(() => {
    if (finished) finishGuide(deviceId);
  }, [finished, deviceId]);

  const toCome = phone.missingRights.filter(
    (missing) => !skipped.some((other) => other === RIGHTS[missing].needs),
  );
  const progress = { step: 1 + met.length, steps: 1 + new Set([...met, ...toCome]).size };
  if (begun)
    return right ? (
      <RightStep
        key={right}
        right={right}
        progress={progress}
        onSkip={() => setSkipped([...skipped, right])}
      />
    ) : null;

  const { icon, summary } = MODE_MEANINGS[phone.mode];
  return (
    <Step
      compact
      icon={icon}
      kicker="This phone is enrolled"
      title={MODE_LABELS[phone.mode]}
      body={summary}
      progress={progress}
      actions={<Button label={right ? 'Set up its protection' : 'Finish'} onPress={() => setBegun(true)} />}
    >
      <Card>
        <Fact label="Registered to" value={ownerLabel} />
        <Divider />
        <Powers phone={phone} />
      </Card>
    </Step>
  );
}

/** After enrolment: the mode, then each right that it needs. */
export function GuideScreen(): ReactElement {
  const { enrolment } = usePhone().status;
  return useGuideDue() && enrolment ? <Guide enrolment={enrolment} /> : <ToStatus />;
}
