import { isEqual, minBy } from 'es-toolkit';

interface LaneAthlete {
  laneId: string;
  athleteId: string | null;
}

/** Splits the squad into one queue per lane. Each queue is circular and in the squad's order. */
export class AthleteQueues {
  private athleteIds: string[] = [];
  private laneIds: string[] = [];
  private readonly laneIdsByAthleteId = new Map<string, string>();

  /** Adds new athletes to the shortest queue, and splits the squad again if the lanes changed. */
  updateQueues(athleteIds: string[], lanes: LaneAthlete[]): void {
    const laneIds = lanes.map(({ laneId }) => laneId);
    if (!isEqual(laneIds, this.laneIds)) {
      this.laneIdsByAthleteId.clear();
      for (const { laneId, athleteId } of [...lanes].reverse()) {
        if (athleteId !== null) this.moveAthlete(athleteId, laneId);
      }
    }
    this.laneIds = laneIds;
    this.athleteIds = athleteIds;

    const queues = laneIds.map((laneId) => ({ laneId, length: this.listQueue(laneId).length }));
    for (const athleteId of athleteIds.filter((id) => !this.laneIdsByAthleteId.has(id))) {
      const shortestQueue = minBy(queues, ({ length }) => length);
      if (!shortestQueue) return;
      shortestQueue.length += 1;
      this.moveAthlete(athleteId, shortestQueue.laneId);
    }
  }

  moveAthlete(athleteId: string, laneId: string): void {
    this.laneIdsByAthleteId.set(athleteId, laneId);
  }

  listQueue(laneId: string): string[] {
    return this.athleteIds.filter((id) => this.laneIdsByAthleteId.get(id) === laneId);
  }

  /** Returns the lane's athlete after `athleteId`, or null if its queue holds no other. */
  findNextAthleteId({ laneId, athleteId }: LaneAthlete): string | null {
    const index = this.athleteIds.findIndex((id) => id === athleteId);
    const followingIds = [...this.athleteIds.slice(index + 1), ...this.athleteIds.slice(0, index)];
    return followingIds.find((id) => this.laneIdsByAthleteId.get(id) === laneId) ?? null;
  }
}
