import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type Coach = ApiSchemas['CoachResponse'];
export type ErrorCode = ApiSchemas['ErrorCode'];
export type PullResponse = ApiSchemas['PullResponse'];
export type PushRequest = ApiSchemas['PushRequest'];
export type PushResponse = ApiSchemas['PushResponse'];
export type PushResult = ApiSchemas['PushResult'];
/** One record's content or its deletion, as it travels in a push or a pull. */
export type ApiChange = PullResponse['changes'][number];
