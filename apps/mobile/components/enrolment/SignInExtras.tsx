import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Card, Dialog, Failure, Item, Notice, Text } from '@/components/ui';
import { usePhoneState, type LinkedPhone } from '@/lib/hooks/use-phone';
import { serverUrl } from '@/lib/phone/server-url';
import { BriefcaseIcon } from '@/lib/theme/icons';

function WorkProfileOffer({ prompts, status }: LinkedPhone): ReactElement | null {
  const [explaining, setExplaining] = useState(false);
  const create = useMutation({
    // The copy inside the profile starts with empty storage, so it is handed what this one knows.
    mutationFn: async () =>
      prompts.createWorkProfile({ ...status.phone.provisioned, serverUrl: (await serverUrl()) ?? undefined }),
  });

  if (create.data)
    return (
      <Notice
        urgent
        tone="good"
        icon={BriefcaseIcon}
        title="Your work profile is ready"
        body="Do not sign in here. Open the copy of this app that has a briefcase badge, among your work apps, and sign in there."
      />
    );
  if (!status.phone.canCreateWorkProfile) return null;

  return (
    <Card>
      <Item
        icon={BriefcaseIcon}
        title="Set up a work profile"
        detail="Your own phone? Keep work apart from personal apps before you sign in."
        onPress={() => setExplaining(true)}
      />
      {create.data === false && (
        <Notice
          urgent
          tone="warning"
          title="No work profile was made"
          body="Try again, or sign in above to enrol without one."
        />
      )}
      <Failure error={create.error} />
      {explaining && (
        <Dialog
          title="Set up a work profile"
          icon={BriefcaseIcon}
          onClose={() => setExplaining(false)}
          actions={
            <>
              <Button kind="outline" label="Cancel" className="grow" onPress={() => setExplaining(false)} />
              <Button
                label="Continue"
                className="grow"
                onPress={() => {
                  setExplaining(false);
                  create.mutate();
                }}
              />
            </>
          }
        >
          <Text>
            Android makes a separate space for work apps, with its own copy of this one. You enrol from that
            copy.
          </Text>
          <Text>
            Your company can then find and lock the phone, but can erase only the work profile. You can pause
            or remove it in Settings.
          </Text>
        </Dialog>
      )}
    </Card>
  );
}

/** What a phone adds under the sign-in form. */
export function SignInExtras(): ReactElement | null {
  const phone = usePhoneState((link) => link.phone);
  if (!phone) return null;
  if (!phone.status.enrolment) return <WorkProfileOffer {...phone} />;
  return <Button kind="plain" label="Back to Status" onPress={() => router.dismissTo('/status')} />;
}
