import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from '@/interfaces/TokenStore';

const TOKEN_KEY = 'token';

export const secureTokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token),
  clearToken: () => deleteItemAsync(TOKEN_KEY),
};
