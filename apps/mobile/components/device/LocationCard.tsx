import { isPositionStale, POSITION_ACCURACY_M, type Device, type Fix, type TrailSpan } from '@fdm/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TrailMap } from '@/components/map/TrailMap';
import { Card, CopyButton, Item, Notice, Pill, Segments, Text } from '@/components/ui';
import { useTrail, type Trail } from '@/lib/hooks/use-devices';
import { useNow } from '@/lib/hooks/use-now';
import { MapPinIcon } from '@/lib/theme/icons';
import { lastSeen } from '@/lib/utils/command-words';
import { formatCoordinates, formatCount, formatDistance, formatTimeAndAge } from '@/lib/utils/format';

const SPANS = [
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 days' },
  { value: '30d', label: '30 days' },
] as const;
const NO_POINTS: Trail['points'] = [];

function describeTrail({ points, vague, mocked }: Trail): string {
  return [
    `${formatCount(points.length, 'fix', 'fixes')} in this period.`,
    vague > 0 && `${vague} more left out as vaguer than ${POSITION_ACCURACY_M} m.`,
    mocked > 0 && `${mocked} more left out as faked.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function Position({
  device,
  position,
  stale,
  tall,
}: {
  device: Device;
  position: Fix;
  stale: boolean;
  tall: boolean;
}): ReactElement {
  const [span, setSpan] = useState<TrailSpan>('24h');
  const { data: trail, error } = useTrail(device, span);
  const now = useNow();
  const coordinates = formatCoordinates(position);
  const unloaded = error ? 'The trail could not be loaded.' : 'Loading the trail…';
  return (
    <>
      <TrailMap
        position={position}
        trail={trail?.points ?? NO_POINTS}
        stale={stale}
        height={tall ? 400 : 260}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong" selectable>
            {coordinates}
          </Text>
          <Text variant="small" tone="quiet">
            Fix taken {formatTimeAndAge(position.takenAt, now)}, accurate to{' '}
            {formatDistance(position.accuracyM)}
          </Text>
        </View>
        <CopyButton iconOnly label="Copy coordinates" text={coordinates} />
      </View>
      <Segments label="Trail" options={SPANS} value={span} onChange={setSpan} />
      <Text variant="caption" tone="quiet">
        {trail ? describeTrail(trail) : unloaded}
      </Text>
    </>
  );
}

export function LocationCard({ device, tall }: { device: Device; tall: boolean }): ReactElement {
  const now = useNow();
  const { position } = device;
  const { locate } = device.protection;
  const stale = position !== null && isPositionStale(Date.parse(position.takenAt), device.lost, now);
  const onlyVague = device.lastFixAt !== null && device.lastFixAt !== position?.takenAt;
  const cause = onlyVague
    ? 'Its newer fixes were too vague to use, or faked.'
    : `The phone was ${lastSeen(device, now)}.`;

  return (
    <Card title="Location" icon={MapPinIcon} aside={stale && <Pill label="Stale" tone="warning" />}>
      {!locate.ok && locate.reason ? (
        <Notice
          tone="warning"
          title={locate.reason}
          body={position && 'This is the last known position. The phone may have moved.'}
        />
      ) : (
        stale && (
          <Notice
            tone="warning"
            title="The phone may have moved"
            body={`${cause} ${locate.reason ? `${locate.reason}.` : ''}`}
          />
        )
      )}
      {position ? (
        <Position device={device} position={position} stale={stale} tall={tall} />
      ) : (
        <Item
          icon={MapPinIcon}
          tone="quiet"
          title="No location yet"
          detail={
            locate.ok
              ? 'A phone reports about every 15 min. Locate now asks for a fix at once.'
              : 'Protection, on this screen, says what to do.'
          }
        />
      )}
    </Card>
  );
}
