import { randomBytes } from 'node:crypto';
import { buildRepWithSamples } from '@tests/support/factories';
import { ManualClock } from '@tests/support/ManualClock';
import { ChangeCodec } from './ChangeCodec';

function buildRepChange(samples) {
  const payload = buildRepWithSamples({ samples });
  return { entity: 'rep', entityId: payload.id, op: 'upsert', payload };
}

describe.each([0, 8, 6144, 6152, 20_000])('%d bytes of samples', (byteCount) => {
  const samples = randomBytes(byteCount);
  const codec = new ChangeCodec(new ManualClock());

  it('encode as standard base64', async () => {
    const [{ payload }] = await codec.encodeChanges([buildRepChange(samples)]);
    expect(payload.samples).toBe(samples.toString('base64'));
  });

  it('decode from standard base64', async () => {
    const [{ payload }] = await codec.decodeChanges([buildRepChange(samples.toString('base64'))]);
    expect(Buffer.compare(payload.samples, samples)).toBe(0);
  });
});

it('lets a waiting event run during a slow conversion', async () => {
  let now = 0;
  const slowClock = { now: () => now++, setTimeout: (callback) => setImmediate(callback) };
  const handleEvent = jest.fn();
  setImmediate(handleEvent);
  await new ChangeCodec(slowClock).encodeChanges([buildRepChange(new Uint8Array(100_000))]);
  expect(handleEvent).toHaveBeenCalled();
});
