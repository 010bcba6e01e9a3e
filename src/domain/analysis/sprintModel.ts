import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import { calculateBinMeans, findPeak } from './series';

/** The fit of `v = vmax × (1 − e^(−(t − t0) / τ))` to the acceleration phase of a sprint. */
export interface SprintModel {
  maxSpeedMs: number;
  timeConstantS: number;
  /** The root mean square of the residuals. */
  residualSpeedMs: number;
}

/** Fitting bin means keeps the cost independent of the sample rate. */
const MAX_BIN_COUNT = 80;
const ITERATION_COUNT = 12;
const TYPICAL_TIME_CONSTANT_S = 1.2;

function createSpeedFunction(parameters: number[]): (timeS: number) => number {
  const [maxSpeedMs = NaN, timeConstantS = NaN, startTimeS = NaN] = parameters;
  return (timeS) => maxSpeedMs * (1 - Math.exp(-(timeS - startTimeS) / timeConstantS));
}

/** Fits at least three evenly spaced `speeds` that begin at onset. */
export function fitSprintModel(speeds: readonly number[], intervalS: number): SprintModel {
  const times = speeds.map((_, index) => index * intervalS);
  const binTimes = calculateBinMeans(times, MAX_BIN_COUNT);
  const binSpeeds = calculateBinMeans(speeds, MAX_BIN_COUNT);
  const { parameterValues, parameterError } = levenbergMarquardt(
    { x: binTimes, y: binSpeeds },
    createSpeedFunction,
    {
      initialValues: [findPeak(binSpeeds), TYPICAL_TIME_CONSTANT_S, 0],
      // The bounds keep the exponential finite on a trace that is not a sprint.
      minValues: [0, 0.1, -1],
      maxValues: [30, 10, 1],
      gradientDifference: 1e-4,
      maxIterations: ITERATION_COUNT,
    },
  );
  const [maxSpeedMs = NaN, timeConstantS = NaN] = parameterValues;
  const residualSpeedMs = Math.sqrt(parameterError / binSpeeds.length);
  return { maxSpeedMs, timeConstantS, residualSpeedMs };
}
