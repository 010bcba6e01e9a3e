import { isEqual } from 'es-toolkit';
import type { ApiChange, PullResponse, PushResult } from '@/api/apiTypes';
import { validatePushItem } from './requestValidation';

const MAX_PAGE_BYTES = 512 * 1024;
const MAX_PAGE_CHANGE_COUNT = 500;

type RecordKey = Pick<ApiChange, 'entity' | 'entityId'>;

interface Entry {
  revision: number;
  change: ApiChange;
}

function formatKey({ entity, entityId }: RecordKey): string {
  return `${entity}/${entityId}`;
}

/** The latest change to each of one coach's records, merged by the real server's rules. */
export class ChangeLog {
  cursor = 0;
  dataEpoch = 0;
  /** In revision order. */
  private readonly entries = new Map<string, Entry>();

  pushItems(items: unknown[]): PushResult[] {
    const validatedItems = items.map(validatePushItem);
    const changes = validatedItems.filter((item) => 'op' in item);
    const appliedChanges = new Set(changes.filter((change) => this.mergeChange(change)));
    this.deleteOrphans();
    return validatedItems.map((item) => {
      if (!('op' in item)) return item;
      const mergeOutcome = appliedChanges.has(item) ? 'applied' : 'superseded';
      const outcome = this.isDeleted(item) ? 'deleted' : mergeOutcome;
      return { entityId: item.entityId, status: 200, outcome, detail: null };
    });
  }

  readPage(since: number): Omit<PullResponse, 'serverTime'> {
    const page: Entry[] = [];
    let byteCount = 0;
    for (const entry of this.entries.values()) {
      if (entry.revision <= since) continue;
      byteCount += JSON.stringify(entry.change).length;
      const isFull = byteCount > MAX_PAGE_BYTES || page.length === MAX_PAGE_CHANGE_COUNT;
      if (isFull && page.length > 0) break;
      page.push(entry);
    }
    const cursor = page.at(-1)?.revision ?? this.cursor;
    const changes = page.map((entry) => entry.change);
    return { changes, cursor, hasMore: cursor < this.cursor, dataEpoch: this.dataEpoch };
  }

  listChanges(): ApiChange[] {
    return Array.from(this.entries.values(), (entry) => entry.change);
  }

  purgeRecords(): void {
    this.entries.clear();
    this.dataEpoch += 1;
    this.cursor += 1;
  }

  /** Returns whether `change` replaced the stored copy. */
  private mergeChange(change: ApiChange): boolean {
    const stored = this.entries.get(formatKey(change))?.change;
    if (stored?.op === 'delete') return false;
    if (change.op === 'delete') {
      this.storeTombstone(change);
    } else if (!stored || change.payload.updatedAt > stored.payload.updatedAt) {
      this.storeChange(change);
    } else {
      // A new revision makes the tablet that lost the conflict pull the stored copy again.
      if (!isEqual(change, stored)) this.storeChange(stored);
      return false;
    }
    return true;
  }

  private deleteOrphans(): void {
    for (const change of this.listChanges()) {
      if (change.op === 'delete' || !('athleteId' in change.payload)) continue;
      const athleteKey = { entity: 'athlete', entityId: change.payload.athleteId } as const;
      if (this.isDeleted(athleteKey)) this.storeTombstone(change);
    }
  }

  private isDeleted(key: RecordKey): boolean {
    return this.entries.get(formatKey(key))?.change.op === 'delete';
  }

  private storeTombstone({ entity, entityId }: RecordKey): void {
    this.storeChange({ entity, entityId, op: 'delete', payload: null });
  }

  private storeChange(change: ApiChange): void {
    this.cursor += 1;
    this.entries.delete(formatKey(change));
    this.entries.set(formatKey(change), { revision: this.cursor, change });
  }
}
