import { and, eq } from 'drizzle-orm';
import type { Database } from '@/database/Database';
import { machines } from '@/database/schema';
import type { RememberedMachine } from '@/domain/machines/machine';

export class MachineRepository {
  constructor(private readonly dependencies: { database: Database }) {}

  async listMachines(): Promise<RememberedMachine[]> {
    return this.dependencies.database.query.select().from(machines).orderBy(machines.name);
  }

  /** Creates or replaces `machine`. Another machine of its type loses the same label. */
  saveMachine(machine: RememberedMachine): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      if (machine.label) {
        await transaction
          .update(machines)
          .set({ label: null })
          .where(and(eq(machines.type, machine.type), eq(machines.label, machine.label)));
      }
      await transaction
        .insert(machines)
        .values(machine)
        .onConflictDoUpdate({ target: machines.id, set: machine });
    });
  }

  deleteMachine(id: string): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      await transaction.delete(machines).where(eq(machines.id, id));
    });
  }
}
