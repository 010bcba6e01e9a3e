import type { SyncTablet } from '@tests/support/SyncTablet';

interface Entry {
  /** The latest data epoch in which a tablet created the record or backed it up again. */
  dataEpoch: number;
  deletions: { tablet: SyncTablet; dataEpoch: number }[];
  /** The tablets that wrote the record after its creation. */
  editors: Set<SyncTablet>;
  /** For a rep: each athlete that it was assigned to, in order. */
  athleteIds: string[];
  /** For a rep: its samples in base64. */
  samples?: string;
}

/** What the coach did to each record, which decides whether it must exist in the end. */
export class RecordLedger {
  private readonly entries = new Map<string, Entry>();

  constructor(public dataEpoch: number) {}

  logCreation(tablet: SyncTablet, { id, athleteId }, samples?: string) {
    const { dataEpoch } = tablet.state.checkpoint;
    const entry = {
      dataEpoch,
      deletions: [],
      editors: new Set(),
      athleteIds: [athleteId],
      samples,
    };
    // Two tablets can create the same target, in different epochs.
    entry.dataEpoch = Math.max(dataEpoch, this.entries.get(id)?.dataEpoch ?? 0);
    this.entries.set(id, entry);
  }

  logRepEdit(tablet: SyncTablet, { id, athleteId }) {
    this.entries.get(id).editors.add(tablet);
    this.entries.get(id).athleteIds.push(athleteId);
  }

  logDeletion(tablet: SyncTablet, id: string) {
    this.entries.get(id).deletions.push({ tablet, dataEpoch: tablet.state.checkpoint.dataEpoch });
  }

  logBackup(tablet: SyncTablet, id: string) {
    this.entries.get(id).dataEpoch = this.dataEpoch;
    this.entries.get(id).editors.add(tablet);
  }

  wasDeleted(id: string) {
    return this.entries.get(id).deletions.length > 0;
  }

  /** False for a deleted or erased record, and for another coach's. */
  isAllowed(id: string) {
    const entry = this.entries.get(id);
    const isCurrent = ({ dataEpoch }) => dataEpoch === this.dataEpoch;
    return entry !== undefined && isCurrent(entry) && !entry.deletions.some(isCurrent);
  }

  listRequiredReps() {
    return [...this.entries]
      .filter(([, entry]) => entry.samples && entry.dataEpoch === this.dataEpoch)
      .filter(([, entry]) => !this.isReachableByCascade(entry))
      .map(([id, { samples }]) => ({ id, samples }));
  }

  /** A rep is safe from an athlete's deletion if its only editor moved it away and then deleted. */
  private isReachableByCascade({ athleteIds, editors }: Entry) {
    return athleteIds.some((athleteId) => {
      const wasMovedAway = athleteId !== athleteIds.at(-1) && editors.size === 1;
      const { deletions } = this.entries.get(athleteId);
      return deletions.some(({ tablet }) => !(wasMovedAway && editors.has(tablet)));
    });
  }
}
