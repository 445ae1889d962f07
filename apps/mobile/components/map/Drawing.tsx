import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { usePalette } from '@/lib/theme/use-palette';
import { formatDistance } from '@/lib/utils/format';
import { project, roundLength, type Scene } from './geometry';

const MARGIN = 44;
const MAX_SCALE_BAR = 96;
/** A pin whose tip is at 0,0. */
const PIN = 'M0 0C-4-6-12-13-12-21a12 12 0 0 1 24 0C12-13 4-6 0 0Z';

function gridPath(width: number, height: number, step: number): string {
  let path = '';
  for (let x = 12; x < width; x += step) path += `M${x} 0V${height}`;
  for (let y = height - 12; y > 0; y -= step) path += `M0 ${y}H${width}`;
  return path;
}

/** The trail, accuracy circle and scale without any tiles. Each square of the grid is one scale bar wide. */
export function Drawing({ position, trail, stale, height }: Scene & { height: number }): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(300);
  const { metresPerPixel, here, start, line, dots } = useMemo(() => {
    const { place, metresPerPixel } = project({ position, trail, stale }, width, height, MARGIN);
    const spots = trail
      .map(place)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .filter((spot, index, all) => spot !== all[index - 1]);
    return {
      metresPerPixel,
      here: place(position),
      start: trail[0] && place(trail[0]),
      line: `M${spots.join('L')}`,
      dots: spots.map((spot) => `M${spot}h.01`).join(''),
    };
  }, [position, trail, stale, width, height]);
  const scaleM = roundLength(MAX_SCALE_BAR * metresPerPixel);
  const scale = scaleM / metresPerPixel;
  const pin = stale ? palette.warning : palette.brand;

  return (
    <View
      accessible
      role="img"
      aria-label="Drawing of the position, its accuracy and the trail"
      className="flex-1"
      // A screen that is covered measures zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Svg width={width} height={height}>
        <Path d={gridPath(width, height, scale)} stroke={palette.line} strokeOpacity={0.7} />
        <Circle
          cx={here.x}
          cy={here.y}
          r={position.accuracyM / metresPerPixel}
          fill={pin}
          fillOpacity={0.14}
          stroke={pin}
          strokeOpacity={0.6}
        />
        {start && (
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={line} stroke={palette.accent} strokeOpacity={0.16} strokeWidth={9} />
            <Path d={line} stroke={palette.accent} strokeWidth={2.5} />
            <Path d={dots} stroke={palette.brand} strokeWidth={5} />
            <Circle
              cx={start.x}
              cy={start.y}
              r={5}
              fill={palette.card}
              stroke={palette.brand}
              strokeWidth={2.5}
            />
          </G>
        )}
        <G transform={`translate(${here.x} ${here.y})`}>
          <Path d={PIN} fill={pin} stroke={palette.card} strokeWidth={2} />
          <Circle cy={-21} r={4.5} fill={palette.card} />
        </G>
        <Path d={`M12 ${height - 18}v6h${scale}v-6`} fill="none" stroke={palette.ink} strokeWidth={1.5} />
      </Svg>
      <Text variant="badge" className="absolute bottom-4 left-4">
        {formatDistance(scaleM)}
      </Text>
      <Text variant="badge" tone="quiet" className="absolute right-3 top-2">
        ↑ North
      </Text>
    </View>
  );
}
