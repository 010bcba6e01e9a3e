import { suggestNextLoad } from './profileLoads';

const limits = { minLoadKg: 0, maxLoadKg: 45 };

function listSuggestedLoads(options, completedLoadsKg = []) {
  const loadKg = suggestNextLoad({ limits, ...options, completedLoadsKg });
  return loadKg === null
    ? completedLoadsKg
    : listSuggestedLoads(options, [...completedLoadsKg, loadKg]);
}

it('suggests six rising loads for a 64 kg athlete', () => {
  expect(listSuggestedLoads({ bodyMassKg: 64 })).toEqual([2, 8, 15, 22, 28, 35]);
});

it("scales a 120 kg athlete's loads to the machine's maximum", () => {
  expect(listSuggestedLoads({ bodyMassKg: 120 })).toEqual([2, 10, 19, 28, 36, 45]);
});

it("starts no lower than the machine's minimum", () => {
  expect(listSuggestedLoads({ bodyMassKg: 64, limits: { ...limits, minLoadKg: 3 } })[0]).toBe(3);
});

it('suggests loads without a body mass', () => {
  expect(listSuggestedLoads({ bodyMassKg: null })).toEqual([2, 8, 15, 22, 29, 36]);
});

it('continues above a load that the coach chose', () => {
  expect(suggestNextLoad({ bodyMassKg: 64, completedLoadsKg: [0, 14], limits })).toBe(22);
});

it('returns to a skipped load after the heaviest', () => {
  expect(suggestNextLoad({ bodyMassKg: 64, completedLoadsKg: [2, 40], limits })).toBe(8);
});

it('suggests nothing after six runs', () => {
  expect(
    suggestNextLoad({ bodyMassKg: 64, completedLoadsKg: [1, 2, 3, 4, 5, 6], limits }),
  ).toBeNull();
});
