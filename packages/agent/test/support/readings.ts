import type { Reading } from '@fdm/agent';
import type { Point } from '@fdm/contract';
import { expect } from 'vitest';

/** So many metres north of where a simulated phone starts. */
export function north(metres: number): Point {
  return { lat: 51.5074 + metres / 111_195, lng: -0.1278 };
}

export function reading(timestamp: number, metresNorth: number, more: Partial<Reading> = {}): Reading {
  return { ...north(metresNorth), accuracyM: 20, timestamp, mocked: false, ...more };
}

export function timesOf(fixes: { takenAt: string }[]): number[] {
  return fixes.map(({ takenAt }) => Date.parse(takenAt));
}

export function expectAscending(times: number[]): void {
  expect(times).toEqual([...times].sort((a, b) => a - b));
}
