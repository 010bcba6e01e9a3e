import { byteLength } from 'base64-js';
import { capitalize, memoize } from 'es-toolkit';
import { z } from 'zod';
import type { ApiChange, ApiSchemas, PushResult } from '@/api/apiTypes';
import openApiDocument from '../../server/openapi.json';
import { ServerError } from './ServerError';

const BYTES_PER_SAMPLE = 8;
const { schemas } = openApiDocument.components;

// Zod resolves references only under `$defs`, and its `uuid` is stricter than the server's.
const definitions = JSON.parse(
  JSON.stringify(schemas)
    .replaceAll('#/components/schemas/', '#/$defs/')
    .replaceAll('"format":"uuid"', '"format":"guid"')
    .replaceAll('"contentEncoding":"base64"', '"format":"base64"'),
) as Record<string, z.core.JSONSchema.JSONSchema>;

const getSchema = memoize((name: string) =>
  z.fromJSONSchema({ ...(definitions[`${name}-Input`] ?? definitions[name]), $defs: definitions }),
);

const pushEnvelopeSchema = z.object({
  dataEpoch: z.int(),
  items: z.array(z.unknown()).max(schemas.PushRequest.properties.items.maxItems),
});

const itemEnvelopeSchema = z.object({
  entity: z.enum(schemas['Deletion-Input'].properties.entity.enum),
  op: z.enum(['upsert', 'delete']),
});

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const details = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new ServerError(422, 'invalid_request', details.join('; '));
}

/** Validates `body` against the schema `name` of the real server's OpenAPI document. */
export function parseBody<Name extends keyof ApiSchemas>(
  name: Name,
  body: unknown,
): ApiSchemas[Name] {
  return parseValue(getSchema(name), body) as ApiSchemas[Name];
}

export function parseCursor(text: string | null): number {
  return parseValue(z.coerce.number().int().nonnegative(), text);
}

export function parsePushEnvelope(body: unknown): z.infer<typeof pushEnvelopeSchema> {
  return parseValue(pushEnvelopeSchema, body);
}

function parseChange(item: unknown): ApiChange {
  const { entity, op } = parseValue(itemEnvelopeSchema, item);
  const schema = getSchema(op === 'delete' ? 'Deletion' : `${capitalize(entity)}Upsert`);
  const change = parseValue(schema, item) as ApiChange;
  if (change.op === 'delete') return change;
  if (change.payload.id !== change.entityId) {
    throw new ServerError(422, 'invalid_request', 'item: payload.id must equal entityId');
  }
  if (change.entity === 'rep' && byteLength(change.payload.samples) % BYTES_PER_SAMPLE !== 0) {
    throw new ServerError(422, 'invalid_request', 'payload.samples: expected whole samples');
  }
  return change;
}

/** Returns the change that a pushed `item` describes, or the result that rejects it. */
export function validatePushItem(item: unknown): ApiChange | PushResult {
  try {
    return parseChange(item);
  } catch (error) {
    if (!(error instanceof ServerError)) throw error;
    const entityId = z.object({ entityId: z.string() }).safeParse(item).data?.entityId ?? '';
    return { entityId, status: 422, outcome: 'rejected', detail: error.message };
  }
}
