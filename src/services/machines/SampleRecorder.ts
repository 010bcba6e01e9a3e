import type { Sample } from '@/domain/entities';
import type { MachineLimits } from '@/domain/machines/machine';
import { dropSpikes } from '@/domain/machines/machineLimits';
import { SynchroMerger } from '@/domain/machines/SynchroMerger';
import { MAX_SAMPLE_COUNT } from '@/domain/samples';
import type { Clock } from '@/interfaces/Clock';
import { Watchdog } from './Watchdog';

const SAMPLE_TIMEOUT_MILLIS = 500;

interface Dependencies {
  clock: Clock;
  /** The limits of one machine, or of each machine of a synchro pair. */
  machineLimits: MachineLimits[];
  onSamples: (samples: Sample[]) => void;
  onTimeout: (machineIndex: number) => void;
}

/** Collects one rep's samples: drops spikes, merges a synchro pair and detects a silent machine. */
export class SampleRecorder {
  readonly samples: Sample[] = [];
  private readonly merger: SynchroMerger | null;
  private watchdogs: Watchdog[] = [];

  constructor(private readonly dependencies: Dependencies) {
    this.merger = dependencies.machineLimits.length > 1 ? new SynchroMerger() : null;
  }

  get isFull(): boolean {
    return this.samples.length >= MAX_SAMPLE_COUNT;
  }

  startWatchdogs(): void {
    const { clock, machineLimits, onTimeout } = this.dependencies;
    this.watchdogs = machineLimits.map(
      (_, machineIndex) =>
        new Watchdog({
          clock,
          timeoutMillis: SAMPLE_TIMEOUT_MILLIS,
          onTimeout: () => onTimeout(machineIndex),
        }),
    );
  }

  cancelWatchdogs(): void {
    for (const watchdog of this.watchdogs) watchdog.cancel();
  }

  addSamples(machineIndex: number, rawSamples: Sample[]): void {
    const limits = this.dependencies.machineLimits[machineIndex];
    if (!limits) throw new RangeError(`machineIndex ${machineIndex} has no limits`);
    this.watchdogs[machineIndex]?.reset();

    const validSamples = dropSpikes(rawSamples, limits);
    const samples = this.merger?.mergeSamples(machineIndex, validSamples) ?? validSamples;
    samples.splice(MAX_SAMPLE_COUNT - this.samples.length);
    this.samples.push(...samples);
    this.dependencies.onSamples(samples);
  }
}
