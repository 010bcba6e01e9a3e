import { createSprintTrace } from '@tests/support/traces';
import { calculateForceVelocity } from './forceVelocity';

const rep = { direction: 'away', mode: 'resisted', loadKg: 0, machineIds: ['a'], bodyMassKg: 64 };
const model = { maxSpeedMs: 8.927, timeConstantS: 1.261 };
const samples = createSprintTrace(model);

it('derives F0, V0 and Pmax of a 64 kg, 177 cm sprinter', () => {
  expect(calculateForceVelocity(samples, rep, 177).profile).toMatchObject({
    maxForceN: expect.closeTo(453, 0),
    zeroForceSpeedMs: expect.closeTo(9.367, 2),
    maxPowerW: expect.closeTo(1061, 0),
  });
});

it('recovers vmax and τ through stride ripple at 47 Hz', () => {
  const rippledSamples = createSprintTrace({ ...model, rippleFraction: 0.05, sampleRateHz: 47 });
  expect(calculateForceVelocity(rippledSamples, rep, 177).profile).toMatchObject({
    maxSpeedMs: expect.closeTo(8.927, 1),
    timeConstantS: expect.closeTo(1.261, 1),
  });
});

it('adds the measured line force to F0', () => {
  const { profile } = calculateForceVelocity(createSprintTrace({ ...model, forceN: 30 }), rep, 177);
  expect(profile.maxForceN).toBeCloseTo(483, 0);
});

it.each([
  ['notResisted', { mode: 'assisted' }],
  ['missingBodyMass', { bodyMassKg: null }],
  ['heavyLoad', { loadKg: 10 }],
  ['heavyLoad', { loadKg: 5, machineIds: ['a', 'b'] }],
])('fails with %s for %j', (failure, changes) => {
  expect(calculateForceVelocity(samples, { ...rep, ...changes }, 177)).toEqual({
    profile: null,
    failure,
  });
});

it('fails without a height', () => {
  expect(calculateForceVelocity(samples, rep, null)).toEqual({
    profile: null,
    failure: 'missingHeight',
  });
});

it.each([0, 2.5])('fails for a sprint that is still accelerating after %d s', (durationS) => {
  const shortSamples = createSprintTrace({ ...model, durationS });
  expect(calculateForceVelocity(shortSamples, rep, 177)).toEqual({
    profile: null,
    failure: 'noPlateau',
  });
});

it('fails for a sprint that slows to a jog halfway', () => {
  const interruptedSamples = samples.map((sample) => ({
    ...sample,
    speedMs: sample.speedMs - 6 * Math.exp(-((sample.timeS - 4) ** 2)),
  }));
  expect(calculateForceVelocity(interruptedSamples, rep, 177)).toEqual({
    profile: null,
    failure: 'poorFit',
  });
});
