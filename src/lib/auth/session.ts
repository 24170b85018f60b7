import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenStore } from '@/lib/adapters/tokenStore';
import { createApiClient, readData } from '@/lib/api/apiClient';
import { hasErrorCode } from '@/lib/api/apiError';
import type { ApiClient, ApiSchemas } from '@/lib/api/apiTypes';
import { type HttpHeaders, type HttpResult, type HttpTransport, requireSuccess } from '@/lib/api/http';

export type Credentials = ApiSchemas['Session'];

interface SessionState {
  /** An expired session keeps the member's data on the phone; only a deleted account drops it. */
  status: 'active' | 'expired' | 'accountDeleted';
}

export interface Session {
  state: StoreApi<SessionState>;
  api: ApiClient;
  /** Runs `sendRequest` with the access token, and once more after a refresh if the token has expired. */
  sendAuthorized: (sendRequest: (headers: HttpHeaders) => Promise<HttpResult>) => Promise<HttpResult>;
  /** For a download, whose failure has no status to react to. Make an authorized request just before. */
  getAuthorizationHeaders: () => HttpHeaders;
  /** Continues with the tokens of a new sign-in by the same member. */
  renewCredentials: (credentials: Credentials) => Promise<void>;
  /** Stops a refresh in flight from writing to the token store. */
  close: () => void;
}

export interface SessionDependencies {
  apiUrl: string;
  transport: HttpTransport;
  tokenStore: TokenStore;
}

export function createPublicApi({ apiUrl, transport }: SessionDependencies): ApiClient {
  return createApiClient(apiUrl, (request) => requireSuccess(transport(request)));
}

export function createSession(dependencies: SessionDependencies, initialCredentials: Credentials): Session {
  const { apiUrl, transport, tokenStore } = dependencies;
  const publicApi = createPublicApi(dependencies);
  const state = createStore<SessionState>(() => ({ status: 'active' }));
  let credentials = initialCredentials;
  let pendingRefresh: Promise<void> | null = null;
  let isClosed = false;

  function getAuthorizationHeaders(): HttpHeaders {
    return { Authorization: `Bearer ${credentials.accessToken}` };
  }

  async function refreshTokens(): Promise<void> {
    try {
      const tokens = await readData(
        publicApi.POST('/auth/refresh', { body: { refreshToken: credentials.refreshToken } }),
      );
      if (!isClosed) await tokenStore.saveCredentials({ ...credentials, ...tokens });
      credentials = { ...credentials, ...tokens };
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) state.setState({ status: 'expired' });
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendWithRefresh(sendRequest: (headers: HttpHeaders) => Promise<HttpResult>): Promise<HttpResult> {
    const sendWithCurrentToken = (): Promise<HttpResult> => requireSuccess(sendRequest(getAuthorizationHeaders()));
    const sentToken = credentials.accessToken;
    try {
      return await sendWithCurrentToken();
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      // Parallel requests share one refresh, and a late 401 uses the token that it produced.
      if (credentials.accessToken === sentToken) await (pendingRefresh ??= refreshTokens());
      return sendWithCurrentToken();
    }
  }

  const sendAuthorized: Session['sendAuthorized'] = (sendRequest) =>
    sendWithRefresh(sendRequest).catch((error: unknown) => {
      if (hasErrorCode(error, 'account_deleted')) state.setState({ status: 'accountDeleted' });
      throw error;
    });

  return {
    state,
    sendAuthorized,
    getAuthorizationHeaders,
    api: createApiClient(apiUrl, (request) =>
      sendAuthorized((headers) => transport({ ...request, headers: { ...request.headers, ...headers } })),
    ),
    async renewCredentials(renewedCredentials) {
      // A refresh of the old token that failed later would mark the session as expired again.
      await Promise.allSettled([pendingRefresh]);
      credentials = renewedCredentials;
      await tokenStore.saveCredentials(credentials);
      state.setState({ status: 'active' });
    },
    close() {
      isClosed = true;
    },
  };
}
