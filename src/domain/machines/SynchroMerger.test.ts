import { SynchroMerger } from './SynchroMerger';

function buildSample(timeS: number, value: number) {
  return { timeS, speedMs: value, forceN: 10 * value, powerW: 100 * value };
}

it('gives the mean speed and the summed force and power', () => {
  const merger = new SynchroMerger();
  merger.mergeSamples(0, [buildSample(0, 2)]);
  expect(merger.mergeSamples(1, [buildSample(0, 4)])).toEqual([
    { timeS: 0, speedMs: 3, forceN: 60, powerW: 600 },
  ]);
});

it('interpolates across a sample that the second machine lacks', () => {
  const merger = new SynchroMerger();
  merger.mergeSamples(0, [buildSample(0, 0), buildSample(1, 0), buildSample(2, 0)]);
  merger.mergeSamples(1, [buildSample(0, 2)]);
  expect(merger.mergeSamples(1, [buildSample(2, 4)])).toMatchObject([
    { forceN: 30 },
    { forceN: 40 },
  ]);
});

it('returns each sample once, when both machines have reached its time', () => {
  const merger = new SynchroMerger();
  const batches = [
    merger.mergeSamples(1, [buildSample(0, 1), buildSample(1, 1)]),
    merger.mergeSamples(0, [buildSample(0, 1), buildSample(1, 1), buildSample(2, 1)]),
    merger.mergeSamples(1, [buildSample(2, 1), buildSample(3, 1)]),
  ];
  expect(batches.map((batch) => batch.map(({ timeS }) => timeS))).toEqual([[], [0, 1], [2]]);
});
