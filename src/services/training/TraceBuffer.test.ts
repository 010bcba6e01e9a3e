import { range } from 'es-toolkit';
import { POINT_SIZE } from '@/domain/charts/liveTrace';
import { MAX_POINT_COUNT, TraceBuffer } from './TraceBuffer';

const SAMPLE_RATE_HZ = 333;

/** Returns a buffer that has received each `[durationS, speedMs]` segment in turn. */
function createBuffer(...segments: [number, number][]) {
  const speeds = segments.flatMap(([durationS, speedMs]) =>
    range(durationS * SAMPLE_RATE_HZ).map(() => speedMs),
  );
  const buffer = new TraceBuffer();
  buffer.appendSamples(
    speeds.map((speedMs, index) => ({
      timeS: index / SAMPLE_RATE_HZ,
      speedMs,
      forceN: 80,
      powerW: 80 * speedMs,
    })),
  );
  return buffer;
}

test('has no points before the first sample', () => {
  expect(new TraceBuffer().getFrame().points).toHaveLength(0);
});

test('bounds the point count of a five-minute rep', () => {
  const { points } = createBuffer([300, 1]).getFrame();
  expect(points.length / POINT_SIZE).toBeLessThanOrEqual(MAX_POINT_COUNT);
});

test('keeps the time and values of the last point after decimation', () => {
  const lastPoint = createBuffer([10, 5]).getFrame().points.slice(-POINT_SIZE);
  expect([...lastPoint]).toEqual([expect.closeTo(10, 0), 5, 80, 400]);
});

test('reports magnitudes for a run toward the machine', () => {
  expect(createBuffer([1, -9]).getFrame().latest).toMatchObject({ speedMs: 9, powerW: 720 });
});

test('keeps the maxima after the athlete slows down', () => {
  const { maxima } = createBuffer([1, 8], [1, 3]).getFrame();
  expect(maxima).toMatchObject({ speedMs: 8, forceN: 80, powerW: 640 });
});

test('integrates 4 s at 5 m/s to 20 m', () => {
  expect(createBuffer([4, 5]).getFrame().distanceM).toBeCloseTo(20, 1);
});

test('counts time from the end of an initial standstill', () => {
  expect(createBuffer([3, 0], [2, 1]).getFrame().latest.timeS).toBeCloseTo(2, 1);
});

test('excludes a walk to the start line from the run', () => {
  const frame = createBuffer([4, 1], [1, 0], [2, 7]).getFrame();
  expect(frame.latest.timeS).toBeCloseTo(2, 1);
  expect(frame.distanceM).toBeCloseTo(14, 1);
});

test('keeps both legs of a change of direction', () => {
  expect(createBuffer([2, 5], [1, 0], [2, -6]).getFrame().latest.timeS).toBeCloseTo(5, 1);
});

test('keeps a slow lift that a fast return follows', () => {
  expect(createBuffer([2, 0.3], [1, 0], [1, -1]).getFrame().latest.timeS).toBeCloseTo(4, 1);
});

test('returns the same frame until samples are appended', () => {
  const buffer = createBuffer([1, 5]);
  const frame = buffer.getFrame();
  expect(buffer.getFrame()).toBe(frame);
  buffer.appendSamples([{ timeS: 1, speedMs: 5, forceN: 80, powerW: 400 }]);
  expect(buffer.getFrame()).not.toBe(frame);
});
