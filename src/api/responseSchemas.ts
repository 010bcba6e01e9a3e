import { z } from 'zod';

// These schemas tell the API's responses from those of a captive portal. They leave out record
// payloads, which the server has validated.

const timestamp = z.iso.datetime();

export const errorSchema = z.object({ code: z.string(), detail: z.string() });

export const tokenSchema = z.object({ token: z.string() });

export const loginSchema = tokenSchema.extend({ coach: z.object({ id: z.guid() }) });

export const subscriptionSchema = z.object({ active: z.boolean(), checkedAt: timestamp });

export const cursorSchema = z.object({ cursor: z.int() });

export const pullSchema = cursorSchema.extend({
  changes: z.array(z.unknown()),
  hasMore: z.boolean(),
  dataEpoch: z.int(),
  serverTime: timestamp,
});

export const pushSchema = z.object({
  results: z.array(z.object({ outcome: z.enum(['applied', 'superseded', 'deleted', 'rejected']) })),
  serverTime: timestamp,
});
