/** A rep with fewer samples, after spikes are dropped, is discarded. */
export const MIN_VALID_SAMPLE_COUNT = 10;
