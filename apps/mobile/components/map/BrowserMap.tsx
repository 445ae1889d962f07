import { APIProvider, Circle, Map, Marker, Polyline, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useMemo, type ReactElement } from 'react';
import { PALETTES } from '@/lib/theme/palette';
import { useScheme } from '@/lib/theme/use-palette';
import { boundsOf, type Bounds, type TiledMapProps } from './geometry';

const { accent } = PALETTES.light;
const PADDING = 40;

function Follow({ bounds }: { bounds: Bounds }): null {
  const map = useMap();
  useEffect(() => map?.fitBounds(bounds, PADDING), [map, bounds]);
  return null;
}

export function BrowserMap({
  apiKey,
  position,
  trail,
  onLoaded,
  onFailed,
}: TiledMapProps & { apiKey: string }): ReactElement {
  const bounds = useMemo(() => boundsOf({ position, trail }), [position, trail]);
  const centre = { lat: position.lat, lng: position.lng };
  // Google reports a refused key only by calling this global.
  useEffect(() => void Object.assign(window, { gm_authFailure: onFailed }), [onFailed]);
  return (
    <APIProvider apiKey={apiKey} onError={onFailed}>
      <Map
        defaultBounds={bounds}
        colorScheme={useScheme() === 'dark' ? 'DARK' : 'LIGHT'}
        gestureHandling="cooperative"
        clickableIcons={false}
        streetViewControl={false}
        mapTypeControl={false}
        scaleControl
        onTilesLoaded={onLoaded}
      >
        <Polyline path={trail} strokeColor={accent} strokeWeight={3} />
        <Circle
          center={centre}
          radius={position.accuracyM}
          strokeColor={accent}
          strokeWeight={1}
          fillColor={accent}
          fillOpacity={0.2}
        />
        <Marker position={centre} title="Last known position" />
        <Follow bounds={bounds} />
      </Map>
    </APIProvider>
  );
}
