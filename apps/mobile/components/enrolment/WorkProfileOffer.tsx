import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, Card, Dialog, Failure, Item, Notice, Text } from '@/components/ui';
import { createWorkProfile, useHasWorkCopy, usePhone } from '@/lib/hooks/use-phone';
import { BriefcaseIcon } from '@/lib/theme/icons';

export function OpenWorkCopy(): ReactElement {
  return (
    <Notice
      urgent
      tone="good"
      icon={BriefcaseIcon}
      title="Your work profile is ready"
      body="This copy of the app is outside it, and does not enrol. Open the copy that has a briefcase badge, among your work apps, and sign in there."
    />
  );
}

export function WorkProfileOffer(): ReactElement | null {
  const phone = usePhone();
  const [explaining, setExplaining] = useState(false);
  const create = useMutation({ mutationFn: () => createWorkProfile(phone) });
  if (useHasWorkCopy()) return <OpenWorkCopy />;
  if (!phone.status.phone.canCreateWorkProfile) return null;

  return (
    <Card>
      <Item
        icon={BriefcaseIcon}
        title="Set up a work profile"
        detail="Your own phone? Keep work apart from your personal apps and data."
        onPress={() => setExplaining(true)}
      />
      {create.data === false && (
        <Notice
          urgent
          tone="warning"
          title="No work profile was made"
          body="Try again, or enrol without one."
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
