import { lightFormat } from 'date-fns';
import { chunk } from 'es-toolkit';
import type { Repositories } from '@/database/createRepositories';
import type { PageCursor } from '@/database/paging';
import type { RepFilter } from '@/database/repositories/RepRepository';
import type { Athlete, Timestamp } from '@/domain/entities';
import { decodeSamples } from '@/domain/samples';
import { createSearchKey } from '@/domain/text';
import type { Clock } from '@/interfaces/Clock';
import type { ContentWriter, FileExchange } from '@/interfaces/FileExchange';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';
import { formatCsvHeader, formatCsvRows } from './csv';
import { createRepColumns, createSampleColumns } from './csvColumns';
import { renderReport } from './renderReport';
import type { ReportTheme } from './reportStyles';

const ROWS_PER_CHUNK = 500;
const MAX_FILE_SUBJECT_LENGTH = 40;

export type ExportRequest =
  | { type: 'all' }
  | { type: 'session'; sessionId: string }
  | { type: 'athlete'; athleteId: string }
  | { type: 'samples'; repId: string }
  | { type: 'report'; athleteId: string };

interface Dependencies extends ReportTheme {
  repositories: Repositories;
  files: FileExchange;
  clock: Clock;
  /** Called after each chunk of a CSV file with the written fraction, up to 1. */
  onProgress: (fraction: number) => void;
}

/** Returns "towline-amara-okafor-2027-01-08". ASCII only, so that a name cannot form a path. */
function createFileStem(subject: string, date: Timestamp | number): string {
  const words = createSearchKey(subject)
    .slice(0, MAX_FILE_SUBJECT_LENGTH)
    .match(/[a-z\d]+/g);
  return ['towline', ...(words ?? []), lightFormat(date, 'yyyy-MM-dd')].join('-');
}

/** Writes stored results to a CSV or PDF file and opens the share sheet. */
export class Exporter {
  constructor(private readonly dependencies: Dependencies) {}

  async shareFile(request: ExportRequest): Promise<void> {
    const now = this.dependencies.clock.now();
    switch (request.type) {
      case 'all':
        return this.shareReps({}, createFileStem('results', now));
      case 'session':
        return this.shareSession(request.sessionId);
      case 'athlete': {
        const { id, name } = await this.readAthlete(request.athleteId);
        return this.shareReps({ athleteId: id }, createFileStem(name, now));
      }
      case 'samples':
        return this.shareSamples(request.repId);
      case 'report':
        return this.shareReport(request.athleteId);
    }
  }

  private async readAthlete(athleteId: string): Promise<Athlete> {
    const athlete = await this.dependencies.repositories.athletes.findAthlete(athleteId);
    if (!athlete) throw new Error(`athleteId ${athleteId} does not exist.`);
    return athlete;
  }

  private async shareSession(sessionId: string): Promise<void> {
    const session = await this.dependencies.repositories.sessions.findSession(sessionId);
    if (!session) throw new Error(`sessionId ${sessionId} does not exist.`);
    await this.shareReps(
      { sessionId },
      createFileStem(session.name ?? 'session', session.startedAt),
    );
  }

  private async shareReps(filter: RepFilter, fileStem: string): Promise<void> {
    const { repositories, units } = this.dependencies;
    const columns = createRepColumns(await repositories.athletes.listAthletes(), units);
    const repCount = await repositories.reps.countReps(filter);
    await this.shareCsv(`${fileStem}.csv`, async (appendText) => {
      appendText(formatCsvHeader(columns));
      let cursor: PageCursor | null = null;
      let writtenCount = 0;
      do {
        const page = await repositories.reps.listRepPage(filter, { cursor, limit: ROWS_PER_CHUNK });
        appendText(formatCsvRows(columns, page.items));
        writtenCount += page.items.length;
        cursor = page.nextCursor;
        if (cursor) await this.reportProgress(writtenCount / repCount);
      } while (cursor);
    });
  }

  private async shareSamples(repId: string): Promise<void> {
    const { repositories, units } = this.dependencies;
    const rep = await repositories.reps.findRepWithSamples(repId);
    if (!rep) throw new Error(`repId ${repId} does not exist.`);
    const athlete = await repositories.athletes.findAthlete(rep.athleteId);
    const fileStem = createFileStem(athlete?.name ?? 'rep', rep.recordedAt);
    const fileName = `${fileStem}-${lightFormat(rep.recordedAt, 'HHmmss')}-samples.csv`;
    const columns = createSampleColumns(units);
    const chunks = chunk(decodeSamples(rep.samples), ROWS_PER_CHUNK);
    await this.shareCsv(fileName, async (appendText) => {
      appendText(formatCsvHeader(columns));
      for (const [index, samples] of chunks.entries()) {
        if (index > 0) await this.reportProgress(index / chunks.length);
        appendText(formatCsvRows(columns, samples));
      }
    });
  }

  private async shareReport(athleteId: string): Promise<void> {
    const { repositories, files, clock, units, colors } = this.dependencies;
    const report = {
      athlete: await this.readAthlete(athleteId),
      profiles: await repositories.profiles.listProfiles(athleteId),
      bests: await repositories.reps.listAthleteBests(athleteId),
      now: clock.now(),
    };
    const fileName = `${createFileStem(report.athlete.name, report.now)}.pdf`;
    await files.sharePdf(fileName, renderReport(report, { units, colors }));
  }

  private shareCsv(fileName: string, writeContent: ContentWriter): Promise<void> {
    const { files, onProgress } = this.dependencies;
    return files.shareCsv(fileName, async (appendText) => {
      await writeContent(appendText);
      onProgress(1);
    });
  }

  private reportProgress(fraction: number): Promise<void> {
    // Reps that are pulled during an export exceed the initial count.
    this.dependencies.onProgress(Math.min(fraction, 1));
    return yieldToEventLoop(this.dependencies.clock);
  }
}
