import type { ApiSchemas } from '@/lib/api/apiTypes';

export interface TokenStore {
  loadCredentials: () => Promise<ApiSchemas['Session'] | null>;
  saveCredentials: (credentials: ApiSchemas['Session']) => Promise<void>;
  clearCredentials: () => Promise<void>;
}
