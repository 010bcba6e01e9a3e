import type { Coach } from '@/api/apiTypes';
import type { CoachApi } from '@/api/CoachApi';
import { createRepositories, type Repositories } from '@/database/createRepositories';
import { type Database, openDatabase } from '@/database/Database';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import { GattMachineConnector } from './machines/gatt/GattMachineConnector';
import { MachineRegistry } from './machines/MachineRegistry';
import { HttpSubscriptionService } from './subscription/HttpSubscriptionService';
import { SubscriptionMonitor } from './subscription/SubscriptionMonitor';
import { SyncEngine } from './sync/SyncEngine';
import { TrainingService } from './training/TrainingService';

/** The services that hold one coach's data. */
export interface CoachServices {
  coach: Coach;
  database: Database;
  repositories: Repositories;
  machines: MachineRegistry;
  training: TrainingService;
  subscription: SubscriptionMonitor;
  sync: SyncEngine;
  close: () => Promise<void>;
}

export async function openCoachServices(
  dependencies: AppDependencies & { coach: Coach; api: CoachApi },
): Promise<CoachServices> {
  const { coach, clock, bleTransport, openSqlConnection, wrapSubscriptionService } = dependencies;
  const database = await openDatabase(await openSqlConnection(`coach-${coach.id}.db`));
  const repositories = createRepositories({ ...dependencies, database });
  const connector = new GattMachineConnector({ transport: bleTransport, clock });
  const machines = new MachineRegistry({ connector, repositories, clock });
  const training = new TrainingService({ ...dependencies, database, repositories, machines });
  const service = wrapSubscriptionService(new HttpSubscriptionService(dependencies));
  const subscription = new SubscriptionMonitor({ ...dependencies, service });
  const sync = new SyncEngine({
    ...dependencies,
    database,
    isUnderLoad: machines.isAnyMachineLoaded,
  });

  async function close(): Promise<void> {
    sync.dispose();
    subscription.dispose();
    await training.dispose();
    machines.dispose();
    await database.close();
  }

  try {
    await machines.loadMachines();
    await training.loadSessions();
    await subscription.start();
    await sync.start();
  } catch (error) {
    await close();
    throw error;
  }
  return { coach, database, repositories, machines, training, subscription, sync, close };
}
