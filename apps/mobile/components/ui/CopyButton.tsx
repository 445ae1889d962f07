import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ComponentProps, ReactElement } from 'react';
import { CheckIcon, CopyIcon } from '@/lib/theme/icons';
import { Button } from './Button';

const FEEDBACK_MS = 2000;

/** Says for a moment whether the copy worked: a browser can refuse it. */
export function CopyButton({
  text,
  label,
  ...props
}: Omit<ComponentProps<typeof Button>, 'onPress'> & { text: string }): ReactElement {
  const {
    mutate,
    reset,
    data: copied,
    isIdle,
    isPending,
  } = useMutation({ mutationFn: () => setStringAsync(text) });
  const outcome = copied ? 'Copied' : 'Could not copy';
  return (
    <Button
      kind="outline"
      {...props}
      icon={copied ? CheckIcon : CopyIcon}
      label={isIdle || isPending ? label : outcome}
      onPress={() => mutate(undefined, { onSettled: () => setTimeout(reset, FEEDBACK_MS) })}
    />
  );
}
