import { byteLength, fromByteArray, toByteArray } from 'base64-js';
import type { ApiChange } from '@/api/apiTypes';
import type { Change } from '@/database/repositories/syncChanges';
import type { Clock } from '@/interfaces/Clock';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

/** A multiple of 3, so that the base64 of consecutive chunks can be concatenated. */
const CHUNK_BYTES = 6144;
const CHUNK_CHARACTERS = (CHUNK_BYTES / 3) * 4;
const MAX_SLICE_MILLIS = 3;

/**
 * Converts the samples of one batch or page to or from base64. On an interpreted engine that takes
 * several frames, so it yields to the event loop, where a press of Stop may be waiting.
 */
export class ChangeCodec {
  private sliceStartedAt: number;

  constructor(private readonly clock: Clock) {
    this.sliceStartedAt = clock.now();
  }

  async encodeChanges(changes: Change[]): Promise<ApiChange[]> {
    const apiChanges: ApiChange[] = [];
    for (const change of changes) {
      if (change.op === 'upsert' && change.entity === 'rep') {
        const samples = await this.encodeBytes(change.payload.samples);
        apiChanges.push({ ...change, payload: { ...change.payload, samples } });
      } else {
        apiChanges.push(change);
      }
    }
    return apiChanges;
  }

  async decodeChanges(apiChanges: ApiChange[]): Promise<Change[]> {
    const changes: Change[] = [];
    for (const change of apiChanges) {
      if (change.op === 'upsert' && change.entity === 'rep') {
        const samples = await this.decodeText(change.payload.samples);
        changes.push({ ...change, payload: { ...change.payload, samples } });
      } else {
        changes.push(change);
      }
    }
    return changes;
  }

  private async encodeBytes(bytes: Uint8Array): Promise<string> {
    let text = '';
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      text += fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTES));
      await this.yieldIfSliceExpired();
    }
    return text;
  }

  private async decodeText(text: string): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteLength(text));
    for (let index = 0; index * CHUNK_CHARACTERS < text.length; index++) {
      const chunk = text.slice(index * CHUNK_CHARACTERS, (index + 1) * CHUNK_CHARACTERS);
      bytes.set(toByteArray(chunk), index * CHUNK_BYTES);
      await this.yieldIfSliceExpired();
    }
    return bytes;
  }

  private async yieldIfSliceExpired(): Promise<void> {
    if (this.clock.now() - this.sliceStartedAt < MAX_SLICE_MILLIS) return;
    await yieldToEventLoop(this.clock);
    this.sliceStartedAt = this.clock.now();
  }
}
