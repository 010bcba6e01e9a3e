import { range } from 'es-toolkit';
import { parse } from 'papaparse';
import { systemClock } from '@/adapters/systemClock';
import { LIGHT_COLORS } from '@/constants/colors';
import type { RepWithSamples } from '@/domain/entities';
import { encodeSamples } from '@/domain/samples';
import { createUnits, METRIC_PREFERENCES } from '@/domain/units';
import { openTestDatabase } from '@tests/support/database';
import {
  buildAthlete,
  buildProfile,
  buildRepWithSamples,
  buildSession,
} from '@tests/support/factories';
import { FakeFileExchange } from '@tests/support/FakeFileExchange';
import { Exporter, type ExportRequest } from './Exporter';

async function createFixture({ name = 'Zoë Núñez', preferences = METRIC_PREFERENCES } = {}) {
  const { repositories } = await openTestDatabase();
  const { id: athleteId } = await repositories.athletes.createAthlete(buildAthlete({ name }));
  const files = new FakeFileExchange();
  const onProgress = jest.fn();
  const clock = { ...systemClock, now: () => new Date(2027, 0, 8).getTime() };
  const units = createUnits(preferences);
  const exporter = new Exporter({
    repositories,
    files,
    clock,
    units,
    colors: LIGHT_COLORS,
    onProgress,
  });

  async function createRep(overrides: Partial<RepWithSamples> = {}) {
    return (await repositories.reps.createRep(buildRepWithSamples({ athleteId, ...overrides })))!;
  }

  async function shareFile(request: ExportRequest) {
    await exporter.shareFile(request);
    const file = files.sharedFiles.at(-1)!;
    const { data } = parse<Record<string, string>>(file.content, {
      header: true,
      skipEmptyLines: true,
    });
    return { ...file, rows: data };
  }

  return { repositories, athleteId, onProgress, createRep, shareFile };
}

describe('CSV of reps', () => {
  test('converts values to the units in the headings', async () => {
    const { createRep, shareFile } = await createFixture({
      preferences: { massUnit: 'lb', speedUnit: 'km/h', distanceUnit: 'yd' },
    });
    await createRep({ loadKg: 10, peakSpeedMs: 7.5, finishTimeS: null });

    expect((await shareFile({ type: 'all' })).rows).toMatchObject([
      {
        Athlete: 'Zoë Núñez',
        'Load per machine (lb)': '22.0462',
        'Peak speed (km/h)': '27',
        'Finish time (s)': '',
      },
    ]);
  });

  test('starts with the byte-order mark that Excel needs for accents', async () => {
    const { shareFile } = await createFixture();

    expect((await shareFile({ type: 'all' })).content).toMatch(/^\uFEFFRecorded,Athlete,/);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the name %s as text', async (name) => {
    const { createRep, shareFile } = await createFixture({ name });
    await createRep({ exerciseName: name });

    expect((await shareFile({ type: 'all' })).rows).toMatchObject([
      { Athlete: `'${name}`, Exercise: `'${name}` },
    ]);
  });

  test('exports only the requested session, discarded reps included', async () => {
    const { repositories, createRep, shareFile } = await createFixture();
    const { id: sessionId } = await repositories.sessions.createSession(buildSession());
    await createRep({ sessionId, status: 'discarded' });
    await createRep();

    expect((await shareFile({ type: 'session', sessionId })).rows).toMatchObject([
      { Status: 'Discarded' },
    ]);
  });

  test('exports only the requested athlete', async () => {
    const { athleteId, createRep, shareFile } = await createFixture();
    await createRep();
    await createRep({ athleteId: buildAthlete().id });

    expect((await shareFile({ type: 'athlete', athleteId })).rows).toHaveLength(1);
  });

  test('keeps path characters out of the file name', async () => {
    const { athleteId, shareFile } = await createFixture({ name: '../Zoë/N: #1' });

    expect((await shareFile({ type: 'athlete', athleteId })).fileName).toBe(
      'towline-zoe-n-1-2027-01-08.csv',
    );
  });

  test('writes each rep once across pages', async () => {
    const { createRep, shareFile } = await createFixture();
    for (const peakPowerW of range(501)) await createRep({ peakPowerW });

    const powers = (await shareFile({ type: 'all' })).rows.map((row) =>
      Number(row['Peak power (W)']),
    );

    expect(powers.sort((first, second) => first - second)).toEqual(range(501));
  });
});

describe('CSV of samples', () => {
  test('keeps negative values as numbers', async () => {
    const { createRep, shareFile } = await createFixture();
    const samples = encodeSamples([{ timeS: 0.003, speedMs: -1.25, forceN: 80.5, powerW: -101 }]);
    const rep = await createRep({ samples });

    expect((await shareFile({ type: 'samples', repId: rep.id })).content).toBe(
      '\uFEFFTime (s),Speed (m/s),Force (N),Power (W)\r\n0.003,-1.25,80.5,-101\r\n',
    );
  });

  test('reports progress after each chunk', async () => {
    const { createRep, shareFile, onProgress } = await createFixture();
    const rep = await createRep({ samples: new Uint8Array(2000 * 8) });

    await shareFile({ type: 'samples', repId: rep.id });

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

describe('PDF report', () => {
  test('shows the load that the latest profile prescribes', async () => {
    const { repositories, athleteId, shareFile } = await createFixture();
    await repositories.profiles.createProfiles([buildProfile({ athleteId })]);

    expect((await shareFile({ type: 'report', athleteId })).content).toContain('<b>45.0</b>');
  });

  test('shows the best rep of an exercise', async () => {
    const { athleteId, createRep, shareFile } = await createFixture();
    const { exerciseId } = await createRep({ peakSpeedMs: 7.84 });
    await createRep({ exerciseId, peakSpeedMs: 7.1 });

    const { content } = await shareFile({ type: 'report', athleteId });

    expect(content.match(/\d\.\d\d m\/s/g)).toEqual(['7.84 m/s']);
  });

  test('escapes athlete and exercise names', async () => {
    const { athleteId, createRep, shareFile } = await createFixture({ name: '<i>Jo & Co' });
    await createRep({ exerciseName: '<i>Sled' });

    const { content } = await shareFile({ type: 'report', athleteId });

    expect(content).toContain('&lt;i&gt;Jo &amp; Co');
    expect(content).not.toContain('<i>');
  });

  test('draws a profile without a zero-speed load', async () => {
    const { repositories, athleteId, shareFile } = await createFixture();
    await repositories.profiles.createProfiles([
      buildProfile({ athleteId, slope: -0.1, l0: null }),
    ]);

    expect((await shareFile({ type: 'report', athleteId })).content).not.toMatch(
      /NaN|Infinity|null/,
    );
  });
});
