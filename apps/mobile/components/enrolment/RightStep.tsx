import type { Right } from '@fdm/agent';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Failure, Notice } from '@/components/ui';
import { RIGHTS } from '@/lib/constants/rights';
import { useOpenSettings, usePhone } from '@/lib/hooks/use-phone';
import { GearSixIcon } from '@/lib/theme/icons';
import { Step, type Progress } from './Step';

interface Props {
  right: Right;
  progress?: Progress;
  onSkip: () => void;
}

/** Explains a right before Android asks for it. Its parent moves on once the phone reports it granted. */
export function RightStep({ right, progress, onSkip }: Props): ReactElement {
  const { agent, prompts } = usePhone();
  const { icon, name, title, why, choose, inSettings, without } = RIGHTS[right];
  const settings = useOpenSettings();
  const ask = useMutation({
    async mutationFn() {
      const answer = await prompts.request(right);
      await agent.refresh();
      return answer;
    },
  });
  const blocked = ask.data === 'blocked';

  return (
    <Step
      icon={icon}
      kicker={name}
      title={title}
      body={why}
      progress={progress}
      actions={
        <>
          {blocked || ask.isError ? (
            <Button icon={GearSixIcon} label="Open Settings" onPress={() => settings.mutate(right)} />
          ) : (
            <Button
              label={ask.isSuccess ? 'Try again' : 'Continue'}
              busy={ask.isPending}
              onPress={() => ask.mutate()}
            />
          )}
          <Button kind="plain" label={ask.isSuccess ? 'Go on without it' : 'Not now'} onPress={onSkip} />
        </>
      }
    >
      {ask.isSuccess ? (
        <Notice
          urgent
          tone="warning"
          title={blocked ? 'This can now be allowed only in Settings' : 'Not allowed yet'}
          body={`${without} ${blocked ? inSettings : choose}`}
        />
      ) : (
        <Notice tone="brand" title={ask.isError ? inSettings : choose} />
      )}
      <Failure error={settings.error ?? ask.error} />
    </Step>
  );
}
