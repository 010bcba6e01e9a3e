import * as fc from 'fast-check';
import { encodeSamplePacket, encodeStatusPacket } from '@dev/simulator/machineCodec';
import { NotificationFilter } from './NotificationFilter';

/** Sample n is at 3n ms and has a power of n W, so each one proves its own position. */
function encodeSamples(sequenceNumber, indices, armId = 1) {
  const samples = indices.map((index) => ({
    timeS: index * 0.003,
    speedMs: 1,
    forceN: 1,
    powerW: index,
  }));
  return encodeSamplePacket({ sequenceNumber, armId, samples });
}

function createArmedFilter(sequenceNumber = 0) {
  const events = [];
  const filter = new NotificationFilter((event) => events.push(event));
  const sendStatus = (sequenceNumber, activity, armId = 1) =>
    filter.handleStatusPacket(encodeStatusPacket({ sequenceNumber, activity, armId }));
  const getSamples = () => events.flatMap(({ samples = [] }) => samples);
  sendStatus(sequenceNumber, 'armed');
  return {
    filter,
    sendStatus,
    getSamples,
    sendSamples: (...packetArguments) =>
      filter.handleSamplePacket(encodeSamples(...packetArguments)),
    getIndices: () => getSamples().map(({ powerW }) => powerW),
    getActivities: () => events.flatMap(({ activity = [] }) => activity),
  };
}

it('drops a repeated sample packet', () => {
  const { sendSamples, getIndices } = createArmedFilter();

  sendSamples(1, [0, 1]);
  sendSamples(1, [0, 1]);

  expect(getIndices()).toEqual([0, 1]);
});

it('keeps the time of the samples after a missing packet', () => {
  const { sendSamples, getSamples } = createArmedFilter();

  sendSamples(1, [0]);
  sendSamples(3, [100]);

  expect(getSamples().map(({ timeS }) => timeS)).toEqual([0, 0.3]);
});

it('continues across the wrap of the sequence number', () => {
  const { sendSamples, getIndices } = createArmedFilter(0xfffe);

  sendSamples(0xffff, [0]);
  sendSamples(0, [1]);

  expect(getIndices()).toEqual([0, 1]);
});

it('reports a repeated status once', () => {
  const { sendStatus, getActivities } = createArmedFilter();

  sendStatus(1, 'armed');

  expect(getActivities()).toEqual(['armed']);
});

it('does not report an armed machine as idle because of an overtaken status', () => {
  const { sendStatus, getActivities } = createArmedFilter(5);

  sendStatus(4, 'idle');

  expect(getActivities()).toEqual(['armed']);
});

it('infers the start of a rep whose status is missing', () => {
  const { sendSamples, getActivities } = createArmedFilter();

  sendSamples(2, [0]);

  expect(getActivities()).toEqual(['armed', 'recording']);
});

it('drops the samples of an earlier Arm', () => {
  const { sendStatus, sendSamples, getIndices } = createArmedFilter();
  sendStatus(1, 'armed', 2);

  sendSamples(2, [0], 1);

  expect(getIndices()).toEqual([]);
});

it('accepts a status after half a sequence cycle of ignored samples', () => {
  const { sendStatus, sendSamples, getActivities } = createArmedFilter();
  sendStatus(1, 'idle');
  sendSamples(20_000, [0]);
  sendSamples(40_000, [1]);

  sendStatus(40_001, 'armed', 2);

  expect(getActivities()).toEqual(['armed', 'idle', 'armed']);
});

it('restarts time for the next rep', () => {
  const { sendStatus, sendSamples, getIndices } = createArmedFilter();
  sendSamples(1, [500]);

  sendStatus(3, 'armed', 2);
  sendSamples(4, [0], 2);

  expect(getIndices()).toEqual([500, 0]);
});

it('emits only true samples, in order, however packets are cut, repeated, reordered or lost', () => {
  const deliveryArbitrary = fc.record({ packetIndex: fc.nat(15), byteLength: fc.nat(40) });
  fc.assert(
    fc.property(fc.array(deliveryArbitrary, { maxLength: 40, size: 'max' }), (deliveries) => {
      const { filter, getSamples, getIndices } = createArmedFilter();
      for (const { packetIndex, byteLength } of deliveries) {
        const packet = encodeSamples(packetIndex + 1, [2 * packetIndex, 2 * packetIndex + 1]);
        filter.handleSamplePacket(packet.subarray(0, byteLength));
      }

      expect(getIndices()).toEqual([...new Set(getIndices())].sort((left, right) => left - right));
      expect(getSamples().map(({ timeS }) => Math.round(timeS / 0.003))).toEqual(getIndices());
    }),
  );
});
