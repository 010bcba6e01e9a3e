import type { KeyValueStore } from '@/interfaces/KeyValueStore';
import type { TokenStore } from '@/interfaces/TokenStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  getItem = async (key: string) => this.items.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.items.set(key, value);
  removeItem = async (key: string) => void this.items.delete(key);
}

export class MemoryTokenStore implements TokenStore {
  token: string | null = null;
  readToken = async () => this.token;
  writeToken = async (token: string) => void (this.token = token);
  clearToken = async () => void (this.token = null);
}
