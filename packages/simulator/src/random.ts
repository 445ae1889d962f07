import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  random(): number;
  uuid(): string;
}

/** The same seed gives the same run. Not for secrets. */
export function seededRandom(seed = Math.floor(Math.random() * 2 ** 31)): Random {
  const generator = xoroshiro128plus(seed);
  // Nearby seeds begin alike.
  generator.jump();
  const random = (): number => uniformFloat64(generator);
  const digit = (): string => Math.floor(random() * 16).toString(16);
  return { random, uuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit) };
}
