import type { Device, Fix, TrailSpan } from '@fdm/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TrailMap } from '@/components/map/TrailMap';
import { Card, CopyButton, Item, Notice, Pill, Segments, Text } from '@/components/ui';
import { useTrail, type Trail } from '@/lib/hooks/use-devices';
import { useNow } from '@/lib/hooks/use-now';
import { MapPinIcon } from '@/lib/theme/icons';
import { doubtPosition, isStale, whyNoPosition } from '@/lib/utils/device-words';
import {
  formatCoordinates,
  formatCount,
  formatDateTime,
  formatDistance,
  formatNumber,
  formatTimeAndAge,
  sentences,
} from '@/lib/utils/format';

const SPANS = [
  { value: 'none', label: 'Latest' },
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 days' },
  { value: '30d', label: '30 days' },
] as const;
const NO_POINTS: Trail['points'] = [];

function describeTrail({ points, startedAt, vague, mocked }: Trail, now: number): string {
  return sentences(
    `${formatCount(points.length, 'fix', 'fixes')} in this period`,
    points.length + vague + mocked === 0 && 'Choose a longer one to see earlier fixes',
    startedAt && `The first is from ${formatDateTime(startedAt, now)}`,
    vague > 0 && `${formatNumber(vague)} more left out as too vague`,
    mocked > 0 && `${formatNumber(mocked)} more left out as faked`,
  );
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
  const [span, setSpan] = useState<TrailSpan | 'none'>('24h');
  const { data: trail, error } = useTrail(device, span);
  const now = useNow();
  const coordinates = formatCoordinates(position);
  const unloaded = error ? 'The trail could not be loaded.' : 'Loading the trail…';
  const trailNote = trail ? describeTrail(trail, now) : unloaded;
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
        {span === 'none' ? 'The phone was probably within the circle.' : trailNote}
      </Text>
    </>
  );
}

export function LocationCard({ device, tall }: { device: Device; tall: boolean }): ReactElement {
  const now = useNow();
  const { position } = device;
  const stale = isStale(device, now);
  const doubt = doubtPosition(device, now);
  return (
    <Card title="Location" icon={MapPinIcon} aside={stale && <Pill label="Stale" tone="warning" />}>
      {doubt && <Notice {...doubt} />}
      {position ? (
        <Position device={device} position={position} stale={stale} tall={tall} />
      ) : (
        <Item icon={MapPinIcon} tone="quiet" title="No location yet" detail={whyNoPosition(device, now)} />
      )}
    </Card>
  );
}
