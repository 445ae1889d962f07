import { distanceM } from '@fdm/contract';
import * as fc from 'fast-check';
import { project, roundLength } from '@/components/map/geometry';

const [WIDTH, HEIGHT, MARGIN] = [300, 260, 40];
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const wrap = (lng: number) => ((lng + 540) % 360) - 180;

test('the drawing holds the whole trail and circle, true to scale, over the date line too', () => {
  const steps = fc.array(fc.tuple(between(-0.1, 0.1), between(-0.1, 0.1)));
  fc.assert(
    fc.property(
      between(-70, 70),
      between(-180, 180),
      between(1, 500),
      steps,
      (lat, lng, accuracyM, offsets) => {
        const position = { lat, lng, accuracyM };
        const trail = offsets.map(([north, east]) => ({ lat: lat + north, lng: wrap(lng + east) }));
        const { place, metresPerPixel } = project({ position, trail, stale: false }, WIDTH, HEIGHT, MARGIN);
        const here = place(position);
        const room = ({ x, y }: typeof here) => Math.min(x, y, WIDTH - x, HEIGHT - y) - MARGIN + 0.01;

        expect(room(here)).toBeGreaterThan(accuracyM / metresPerPixel);
        for (const point of trail) {
          const spot = place(point);
          expect(room(spot)).toBeGreaterThan(0);
          const drawn = Math.hypot(spot.x - here.x, spot.y - here.y);
          expect(Math.abs(drawn - distanceM(position, point) / metresPerPixel)).toBeLessThan(1);
          if (point.lat > lat + 0.001) expect(spot.y).toBeLessThan(here.y);
        }
      },
    ),
    { seed: 1 },
  );
});

test('the scale bar is a round length', () => {
  expect([1, 19, 20, 499, 500, 7300].map(roundLength)).toEqual([1, 10, 20, 200, 500, 5000]);
});
