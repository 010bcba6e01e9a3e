import { describeProfileWarning, fitProfile, listProfileWarnings } from './profile';
import { createUnits, METRIC_PREFERENCES } from './units';

function createPoints(loads, speeds) {
  return loads.map((loadKg, index) => ({
    loadKg,
    peakSpeedMs: speeds[index],
  }));
}

describe('fitProfile', () => {
  it('fits 9, 8 and 7 m/s at 0, 10 and 20 kg exactly', () => {
    expect(fitProfile(createPoints([0, 10, 20], [9, 8, 7]))).toEqual({
      v0: 9,
      slope: 0.1,
      l0: 90,
      r2: 1,
    });
  });

  it('fits scattered runs by least squares', () => {
    expect(fitProfile(createPoints([2, 8, 15, 22], [8.57, 7.51, 6.39, 5.37]))).toEqual({
      v0: expect.closeTo(8.84, 2),
      slope: expect.closeTo(0.16, 3),
      l0: expect.closeTo(55.3, 1),
      r2: expect.closeTo(0.998, 3),
    });
  });

  it('has no fit for three runs at two distinct loads', () => {
    expect(fitProfile(createPoints([0, 10, 10], [9, 8, 7.9]))).toBeNull();
  });

  it('has no l0 when speed rises with load', () => {
    expect(fitProfile(createPoints([0, 10, 20], [7, 8, 9]))).toMatchObject({
      slope: -0.1,
      l0: null,
    });
  });

  it('gives equal speeds a zero slope and finite values', () => {
    expect(fitProfile(createPoints([2, 8.5, 15], [7.1, 7.1, 7.1]))).toEqual({
      v0: 7.1,
      slope: 0,
      l0: null,
      r2: 0,
    });
  });
});

describe('warnings', () => {
  it.each([
    [[0, 5, 10], [9, 8.5, 8], []],
    [[0, 10, 20], [7, 8, 9], ['nonPositiveSlope']],
    [[0, 10, 20], [9, 7, 7.5], ['poorFit']],
    [[0, 5, 9.5], [9, 8.5, 8], ['narrowLoadSpan']],
  ])('lists for loads %j and speeds %j the warnings %j', (loads, speeds, expected) => {
    const points = createPoints(loads, speeds);
    expect(listProfileWarnings(fitProfile(points), points)).toEqual(expected);
  });

  it('states the minimum load span in the display unit', () => {
    const units = createUnits({ ...METRIC_PREFERENCES, massUnit: 'lb' });
    expect(describeProfileWarning('narrowLoadSpan', units)).toContain('22.0 lb');
  });
});
