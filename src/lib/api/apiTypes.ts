import type { Client, MethodResponse } from 'openapi-fetch';

import type { components, paths } from './generated/schema';

export type ApiClient = Client<paths>;

/** The named schemas of the OpenAPI document. */
export type ApiSchemas = components['schemas'];

export type SyncResponse = MethodResponse<ApiClient, 'post', '/sync'>;
