import { createStore, promisifyRequest, type UseStore, values } from 'idb-keyval';

const BLOCK_SIZE_BYTES = 64 * 1024;

type Block = Uint32Array<ArrayBuffer>;

function areBlocksEqual(first: Uint32Array, second: Uint32Array): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** A SQLite file in IndexedDB, stored in blocks so that a commit writes only those it changed. */
export class IndexedDbFile {
  private readonly store: UseStore;
  private storedBlocks: Block[] = [];

  constructor(fileName: string) {
    this.store = createStore(fileName, 'blocks');
  }

  async readBytes(): Promise<Uint8Array> {
    this.storedBlocks = await values<Block>(this.store);
    return new Uint8Array(await new Blob(this.storedBlocks).arrayBuffer());
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    const blocks: Block[] = [];
    for (let offset = 0; offset < bytes.length; offset += BLOCK_SIZE_BYTES) {
      const wordCount =
        Math.min(BLOCK_SIZE_BYTES, bytes.length - offset) / Uint32Array.BYTES_PER_ELEMENT;
      const words = new Uint32Array(bytes.buffer, bytes.byteOffset + offset, wordCount);
      const storedBlock = this.storedBlocks[blocks.length];
      blocks.push(storedBlock && areBlocksEqual(words, storedBlock) ? storedBlock : words.slice());
    }
    await this.store('readwrite', (store) => {
      for (const [index, block] of blocks.entries()) {
        if (block !== this.storedBlocks[index]) store.put(block, index);
      }
      store.delete(IDBKeyRange.lowerBound(blocks.length));
      return promisifyRequest(store.transaction);
    });
    this.storedBlocks = blocks;
  }
}
