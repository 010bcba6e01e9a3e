interface FilterOptions {
  sampleRateHz: number;
  cutoffHz: number;
}

/** A 4th-order Butterworth filter is two biquad sections with these quality factors. */
const SECTION_QUALITY_FACTORS = [1, 3].map((pole) => 1 / (2 * Math.cos((pole * Math.PI) / 8)));
const PADDING_S = 3;

/** Filters `values` in place (transposed direct form II), from the steady state of `values[0]`. */
function applySection(values: number[], warpedCutoff: number, qualityFactor: number): void {
  const squaredCutoff = warpedCutoff ** 2;
  const a0 = 1 + warpedCutoff / qualityFactor + squaredCutoff;
  const a1 = (2 * (squaredCutoff - 1)) / a0;
  const a2 = (1 - warpedCutoff / qualityFactor + squaredCutoff) / a0;
  // The numerator of a low-pass section is b0 × (1, 2, 1).
  const b0 = squaredCutoff / a0;

  const [firstValue = 0] = values;
  let firstState = (1 - b0) * firstValue;
  let secondState = (b0 - a2) * firstValue;
  for (let index = 0; index < values.length; index++) {
    const scaledInput = b0 * (values[index] ?? 0);
    const output = scaledInput + firstState;
    firstState = 2 * scaledInput - a1 * output + secondState;
    secondState = scaledInput - a2 * output;
    values[index] = output;
  }
}

/**
 * Applies a 4th-order Butterworth low-pass to evenly spaced `values`, forwards and backwards, so
 * that the result has no delay.
 */
export function filterLowPass(
  values: number[],
  { sampleRateHz, cutoffHz }: FilterOptions,
): number[] {
  // Such a signal has no content above the cut-off, and the filter would be unstable.
  if (cutoffHz >= sampleRateHz / 2) return values;

  // Mirrored ends keep a trace that stops at full speed from being pulled towards zero.
  const paddingCount = Math.min(values.length - 1, Math.round(PADDING_S * sampleRateHz));
  const startPadding = values.slice(1, paddingCount + 1).reverse();
  const endPadding = values.slice(-paddingCount - 1, -1).reverse();
  const paddedValues = startPadding.concat(values, endPadding);

  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / sampleRateHz);
  for (let pass = 0; pass < 2; pass++) {
    for (const qualityFactor of SECTION_QUALITY_FACTORS) {
      applySection(paddedValues, warpedCutoff, qualityFactor);
    }
    paddedValues.reverse();
  }
  return paddedValues.slice(paddingCount, paddingCount + values.length);
}
