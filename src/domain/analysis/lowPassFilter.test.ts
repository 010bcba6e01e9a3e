import { range } from 'es-toolkit';
import { filterLowPass } from './lowPassFilter';

const options = { sampleRateHz: 333, cutoffHz: 1.3 };

// Two passes of a 4th-order Butterworth filter have the gain 1 / (1 + (f / cutoff)^8).
it.each([
  [0.65, 256 / 257],
  [1.3, 1 / 2],
  [2.6, 1 / 257],
])('scales a %d Hz sine by %d', (frequencyHz, expectedGain) => {
  const values = range(6660).map((index) => Math.sin((2 * Math.PI * frequencyHz * index) / 333));
  const settledValues = filterLowPass(values, options).slice(2000, -2000);
  expect(Math.max(...settledValues)).toBeCloseTo(expectedGain, 3);
});

it('does not delay a pulse', () => {
  const filteredValues = filterLowPass(
    range(3001).map((index) => Number(index === 1500)),
    options,
  );
  expect(filteredValues.indexOf(Math.max(...filteredValues))).toBe(1500);
});

it('keeps a constant signal that is shorter than the padding', () => {
  expect(filterLowPass([8, 8, 8], options)).toEqual(Array(3).fill(expect.closeTo(8, 6)));
});

it('leaves a signal unchanged when the cut-off is above the Nyquist frequency', () => {
  expect(filterLowPass([0, 5, 1], { sampleRateHz: 2, cutoffHz: 1.3 })).toEqual([0, 5, 1]);
});
