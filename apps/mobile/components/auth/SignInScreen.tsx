import { loginRequest } from '@fdm/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { SignInExtras } from '@/components/enrolment/SignInExtras';
import { Button, Failure, FormField, Notice, Rise, Screen, Text } from '@/components/ui';
import { signIn, useSession } from '@/lib/stores/session';
import { Mark } from './Mark';

export function SignInScreen(): ReactElement {
  const expired = useSession((session) => session.expired);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginRequest),
    defaultValues: { email: '', password: '' },
  });
  const attempt = useMutation({ mutationFn: signIn, gcTime: 0 });
  const submit = handleSubmit((credentials) => attempt.isPending || attempt.mutate(credentials));

  return (
    <Screen width="narrow" centred>
      <Rise>
        <View className="items-center gap-1 pb-2">
          <Mark />
          <Text variant="wordmark" level={1} className="pt-2 text-center">
            Fleet Device Management
          </Text>
          <Text tone="quiet" className="text-center">
            Welcome. Sign in with your company account.
          </Text>
        </View>
        {expired ? (
          <Notice tone="warning" title="Your session has ended" body="Sign in again to carry on." />
        ) : (
          <Notice
            tone="brand"
            title="Contact your fleet manager first"
            body="They give you a sign-in and an enrolment code. Your mobile line must already be registered."
          />
        )}
      </Rise>
      <Rise order={1}>
        <FormField
          control={control}
          name="email"
          label="Email"
          placeholder="name@company.com"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <Failure error={attempt.error} />
        <Button label="Sign in" className="mt-1" busy={attempt.isPending} onPress={submit} />
        <Text variant="small" tone="quiet" className="text-center">
          Forgot your password? Ask your fleet manager. Managers ask the platform operator.
        </Text>
        <SignInExtras />
      </Rise>
    </Screen>
  );
}
