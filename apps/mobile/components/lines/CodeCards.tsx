import { formatMsisdn, type EnrolmentCode, type Line } from '@fdm/contract';
import { useMemo, type ReactElement } from 'react';
import { Platform, Share, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { Button, Card, CopyButton, Divider, Item, Notice, Rise, Text } from '@/components/ui';
import { useNow } from '@/lib/hooks/use-now';
import { QrCodeIcon, ShareNetworkIcon, SimCardIcon } from '@/lib/theme/icons';
import { formatDateTime } from '@/lib/utils/format';

/** Black on white in both themes, which is what a scanner expects. */
function QrCode({ text }: { text: string }): ReactElement {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, { border: 4 });
    const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { size, path: squares.join('') };
  }, [text]);
  return (
    <View
      accessible
      role="img"
      aria-label="Set-up QR code"
      className="aspect-square w-full max-w-[360px] self-center overflow-hidden rounded-xl"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

export function CodeCards({
  line,
  code: { code, expiresAt, appUrl, setupQr },
}: {
  line: Line;
  code: EnrolmentCode;
}): ReactElement {
  const now = useNow();
  const number = formatMsisdn(line.msisdn);
  const expiry = formatDateTime(expiresAt, now);
  const expired = now >= Date.parse(expiresAt);
  const invitation = [
    appUrl && `Install the company app: ${appUrl}`,
    `Sign in to the app, then enrol ${number} with the code ${code}. It works once, until ${expiry}.`,
  ]
    .filter(Boolean)
    .join('\n');
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  return (
    <>
      <Rise>
        <Card>
          <Item icon={SimCardIcon} title={line.ownerLabel} detail={number} />
          <Divider />
          <View className="items-center gap-1 py-3">
            <Text variant="figure" testID="enrolment-code" selectable className="text-center">
              {code.slice(0, 3)} {code.slice(3)}
            </Text>
            <Text variant="small" tone={expired ? 'danger' : 'quiet'} className="text-center">
              {expired ? `Expired ${expiry}. Create another.` : `Works once, for 24 h. Expires ${expiry}.`}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <CopyButton label="Copy code" text={code} className="grow" />
            {canShare ? (
              // Closing the browser's share sheet rejects.
              <Button
                label="Share"
                icon={ShareNetworkIcon}
                className="grow"
                onPress={() => Share.share({ message: invitation }).catch(() => undefined)}
              />
            ) : (
              <CopyButton kind="primary" label="Copy invitation" text={invitation} className="grow" />
            )}
          </View>
          <Text variant="caption" tone="quiet" className="text-center">
            {appUrl
              ? `The invitation links to the app: ${appUrl}`
              : 'The platform operator has not set a link to the app, so tell the employee where to get it.'}
          </Text>
        </Card>
      </Rise>
      <Rise order={1}>
        <Card title="Set up a reset phone as fully managed" icon={QrCodeIcon}>
          <Text variant="small" tone="quiet">
            {setupQr
              ? 'On a new or factory-reset phone, tap the welcome screen six times and scan this. It installs the app, and fills in the number and the code.'
              : "There is no set-up QR code, because the platform operator has not set the app's download address and checksum."}
          </Text>
          {setupQr && (
            <>
              <QrCode text={setupQr} />
              <Notice
                title="Google must have approved the app first"
                body="Android blocks set-up with a management app that Google has not approved. If the phone refuses, ask the platform operator."
              />
            </>
          )}
        </Card>
      </Rise>
    </>
  );
}
