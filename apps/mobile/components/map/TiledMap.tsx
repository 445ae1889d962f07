import type { Point } from '@fdm/contract';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { build } from '@/lib/phone/build';
import { PALETTES } from '@/lib/theme/palette';
import { useScheme } from '@/lib/theme/use-palette';
import { boundsOf, type TiledMapProps } from './geometry';

const { accent } = PALETTES.light;
const BREATHING_ROOM = 1.3;

/** Android crashes if a map mounts in a build that has no key. */
export function useHasMapsKey(): boolean {
  return build.hasMapsKey;
}

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function TiledMap({ position, trail, onLoaded }: TiledMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const region = useMemo(() => {
    const { south, north, west, east } = boundsOf({ position, trail });
    return {
      ...toLatLng({ lat: (south + north) / 2, lng: (west + east) / 2 }),
      latitudeDelta: (north - south) * BREATHING_ROOM,
      longitudeDelta: (east - west) * BREATHING_ROOM,
    };
  }, [position, trail]);
  const path = useMemo(() => trail.map(toLatLng), [trail]);
  useEffect(() => map.current?.animateToRegion(region), [region]);

  return (
    <MapView
      ref={map}
      style={{ flex: 1 }}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={useScheme()}
      initialRegion={region}
      toolbarEnabled={false}
      onMapLoaded={onLoaded}
    >
      {path.length > 1 && <Polyline coordinates={path} strokeColor={accent} strokeWidth={3} />}
      <Circle
        center={toLatLng(position)}
        radius={position.accuracyM}
        strokeColor={accent}
        fillColor={`${accent}30`}
      />
      <Marker coordinate={toLatLng(position)} title="Last known position" />
    </MapView>
  );
}
