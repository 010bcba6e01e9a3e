import { RecordDeletedError } from '@/domain/RecordDeletedError';
import { buildProfile, buildSession, buildTag, buildTarget } from '@tests/support/factories';
import type { SyncTablet } from '@tests/support/SyncTablet';
import type { RecordLedger } from './RecordLedger';

export interface EditContext {
  tablet: SyncTablet;
  ledger: RecordLedger;
  /** Returns a seeded random element. */
  pickOne: <T>(values: readonly T[]) => T;
}

const TARGET = buildTarget();
/** The rare large sizes fill a small batch, and a whole batch or page. */
const SAMPLE_BYTE_COUNTS = [...Array(75).fill(80), ...Array(4).fill(50_000), 400_000];
const NUMBERS = Array.from({ length: 200 }, (_value, index) => index);

async function pickRecord({ tablet, pickOne }: EditContext, entity) {
  return pickOne(await tablet.listRecords(entity));
}

async function createAthlete({ tablet, ledger }: EditContext) {
  const athlete = await tablet.createAthlete();
  ledger.logCreation(tablet, athlete);
  return athlete;
}

async function pickAthlete(context: EditContext) {
  return (await pickRecord(context, 'athlete')) ?? createAthlete(context);
}

async function renameAthlete(context: EditContext) {
  const { id } = await pickAthlete(context);
  await context.tablet.renameAthlete(id, `Athlete ${context.pickOne(NUMBERS)}`);
}

async function deleteAthlete(context: EditContext, athleteId?: string) {
  const id = athleteId ?? (await pickAthlete(context)).id;
  await context.tablet.repositories.athletes.deleteAthlete(id);
  context.ledger.logDeletion(context.tablet, id);
}

async function recordRep(context: EditContext) {
  const { tablet, ledger, pickOne } = context;
  const samples = Buffer.alloc(pickOne(SAMPLE_BYTE_COUNTS), pickOne(NUMBERS));
  const rep = await tablet.createRep({ athleteId: (await pickAthlete(context)).id, samples });
  ledger.logCreation(tablet, rep, samples.toString('base64'));
  return rep;
}

async function pickRep(context: EditContext) {
  return (await pickRecord(context, 'rep')) ?? recordRep(context);
}

async function moveRep(context: EditContext) {
  const { tablet, ledger } = context;
  const { id } = await pickRep(context);
  ledger.logRepEdit(tablet, await tablet.repositories.reps.moveRep(id, await pickAthlete(context)));
}

async function moveRepAndDeleteFormerAthlete(context: EditContext) {
  const { tablet, ledger } = context;
  const { id, athleteId } = await pickRep(context);
  const athlete = await createAthlete(context);
  ledger.logRepEdit(tablet, await tablet.repositories.reps.moveRep(id, athlete));
  await deleteAthlete(context, athleteId);
}

async function toggleRepStatus(context: EditContext) {
  const { tablet, ledger } = context;
  const { id, status } = await pickRep(context);
  const newStatus = status === 'valid' ? 'discarded' : 'valid';
  ledger.logRepEdit(tablet, await tablet.repositories.reps.setRepStatus(id, newStatus));
}

async function saveTarget(context: EditContext) {
  const { tablet, ledger, pickOne } = context;
  const athleteId = (await pickAthlete(context)).id;
  const fields = { ...TARGET, athleteId, targetLoadKg: pickOne(NUMBERS) };
  try {
    ledger.logCreation(tablet, await tablet.repositories.targets.saveTarget(fields));
  } catch (error) {
    // A tablet can learn of a target's deletion before its athlete's, and then refuses the write.
    if (!(error instanceof RecordDeletedError && ledger.wasDeleted(athleteId))) throw error;
  }
}

async function createProfile(context: EditContext) {
  const profile = buildProfile({ athleteId: (await pickAthlete(context)).id });
  await context.tablet.repositories.profiles.createProfiles([profile]);
  context.ledger.logCreation(context.tablet, profile);
}

async function createSession({ tablet, ledger }: EditContext) {
  ledger.logCreation(tablet, await tablet.repositories.sessions.createSession(buildSession()));
}

async function createOrDeleteTag(context: EditContext) {
  const { tablet, ledger } = context;
  const tag = await pickRecord(context, 'tag');
  if (!tag) return ledger.logCreation(tablet, await tablet.repositories.tags.createTag(buildTag()));
  await tablet.repositories.tags.deleteTag(tag.id);
  ledger.logDeletion(tablet, tag.id);
}

/** A repeated entry is picked more often. */
const EDITS = [
  ...[recordRep, recordRep, recordRep, recordRep, recordRep, toggleRepStatus, toggleRepStatus],
  ...[moveRep, moveRep, moveRepAndDeleteFormerAthlete],
  ...[createAthlete, createAthlete, createAthlete, renameAthlete, renameAthlete, deleteAthlete],
  ...[saveTarget, createProfile, createSession, createOrDeleteTag],
];

export async function applyRandomEdit(context: EditContext) {
  await context.pickOne(EDITS)(context);
}
