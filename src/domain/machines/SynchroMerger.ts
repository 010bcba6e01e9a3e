import type { Sample } from '@/domain/entities';

function combineSamples(sample: Sample, before: Sample, after: Sample): Sample {
  const intervalS = after.timeS - before.timeS;
  const weight = intervalS > 0 ? (sample.timeS - before.timeS) / intervalS : 0;
  return {
    timeS: sample.timeS,
    speedMs: (sample.speedMs + before.speedMs + weight * (after.speedMs - before.speedMs)) / 2,
    forceN: sample.forceN + before.forceN + weight * (after.forceN - before.forceN),
    powerW: sample.powerW + before.powerW + weight * (after.powerW - before.powerW),
  };
}

/**
 * Merges the sample streams of a synchro pair into mean speed and summed force and power.
 * The result has the first machine's timestamps. The second machine is interpolated at them,
 * because the machines' clocks differ and either stream can lack samples.
 */
export class SynchroMerger {
  private readonly firstQueue: Sample[] = [];
  private readonly secondQueue: Sample[] = [];

  /** Adds `samples` of machine 0 or 1, and returns the new samples that both streams cover. */
  mergeSamples(machineIndex: number, samples: Sample[]): Sample[] {
    const { firstQueue, secondQueue } = this;
    (machineIndex === 0 ? firstQueue : secondQueue).push(...samples);

    const mergedSamples: Sample[] = [];
    let afterIndex = 0;
    for (const sample of firstQueue) {
      let after = secondQueue[afterIndex];
      while (after && after.timeS < sample.timeS) after = secondQueue[++afterIndex];
      if (!after) break;
      mergedSamples.push(combineSamples(sample, secondQueue[afterIndex - 1] ?? after, after));
    }
    firstQueue.splice(0, mergedSamples.length);
    secondQueue.splice(0, Math.max(0, afterIndex - 1));
    return mergedSamples;
  }
}
