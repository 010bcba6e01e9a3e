import { buildAthlete, buildProfile, buildRep, buildTag } from '@tests/support/factories';
import { describeRejectedRecord, describeRejectionReason } from './rejectionText';

it.each([
  ['Athlete · Amara Okafor', { entity: 'athlete', record: buildAthlete() }],
  ['Tag · U18', { entity: 'tag', record: buildTag() }],
  ['Rep · Resisted 30 m', { entity: 'rep', record: buildRep() }],
  ['Profile', { entity: 'profile', record: buildProfile() }],
  ['Deleted group', { entity: 'group', record: null }],
])('names a rejected record "%s"', (expected, rejection) => {
  expect(describeRejectedRecord(rejection)).toBe(expected);
});

it.each([
  ['payload.bodyMassKg: Input should be greater than 15', 'the body mass'],
  ['payload.name: Too long; payload.peakForceN: Too small', 'the name or peak force'],
  ['payload.points.0.loadKg: Invalid; payload.points.1.loadKg: Invalid', 'the points'],
  ['entity: missing or unknown value', 'it'],
])('restates "%s" as %s', (reason, expected) => {
  expect(describeRejectionReason(reason)).toBe(`The server didn’t accept ${expected}.`);
});
