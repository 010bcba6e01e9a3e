import type { CancelTimer, Clock } from '@/interfaces/Clock';
import { MachineError } from '@/interfaces/MachineLink';
import type { CommandResponse } from './codec';
import {
  COMMAND_HEADER_LAYOUT,
  COMMAND_SEQUENCE_MODULUS,
  type CommandName,
  OPCODES,
  RESPONSE_TIMEOUT_MILLIS,
  RESULT_CODES,
} from './protocol';

interface Dependencies {
  clock: Clock;
  writePacket: (packet: Uint8Array) => Promise<void>;
}

interface PendingCommand {
  name: CommandName;
  payload?: Uint8Array;
  resolve: (responsePayload: Uint8Array) => void;
  reject: (error: unknown) => void;
  /** Absent until the command is written. */
  transmission?: { sequenceNumber: number; cancelTimeout: CancelTimer };
}

/** Writes commands one at a time and matches each response to its command by sequence number. */
export class CommandQueue {
  /** Unsettled commands, oldest first. */
  private readonly commands = new Set<PendingCommand>();
  private nextSequenceNumber = 0;
  private isClosed = false;

  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves with the response's payload. Stop is written at once and cancels other commands. */
  sendCommand(name: CommandName, payload?: Uint8Array): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      if (this.isClosed) throw createDisconnectedError(name);
      const command = { name, payload, resolve, reject };
      this.commands.add(command);
      if (name === 'stop') {
        this.cancelAllExceptStop();
        this.writeCommand(command);
      } else {
        this.writeNextCommand();
      }
    });
  }

  /** Returns whether a command was waiting for `response`. */
  handleResponse({ opcode, sequenceNumber, resultCode, payload }: CommandResponse): boolean {
    const commands = [...this.commands];
    const command = commands.find(
      ({ name, transmission }) =>
        OPCODES[name] === opcode && transmission?.sequenceNumber === sequenceNumber,
    );
    if (!command) return false;

    if (resultCode !== RESULT_CODES.success) {
      const message = `${command.name} was refused with result code ${resultCode}`;
      this.failCommand(command, new MachineError('refused', message));
      return true;
    }
    // Only Stops are in flight together, and a confirmed Stop also confirms the earlier ones.
    for (const confirmedCommand of commands.slice(0, commands.indexOf(command) + 1)) {
      this.removeCommand(confirmedCommand);
      confirmedCommand.resolve(payload);
    }
    this.writeNextCommand();
    return true;
  }

  /** Rejects every pending and future command as `disconnected`. */
  close(): void {
    this.isClosed = true;
    for (const command of this.commands) {
      this.removeCommand(command);
      command.reject(createDisconnectedError(command.name));
    }
  }

  private cancelAllExceptStop(): void {
    for (const command of this.commands) {
      if (command.name === 'stop') continue;
      this.removeCommand(command);
      command.reject(new MachineError('cancelled', `${command.name} was cancelled by stop`));
    }
  }

  private writeNextCommand(): void {
    const [command] = this.commands;
    if (command && !command.transmission) this.writeCommand(command);
  }

  private writeCommand(command: PendingCommand): void {
    const { clock, writePacket } = this.dependencies;
    const sequenceNumber = this.nextSequenceNumber;
    this.nextSequenceNumber = (sequenceNumber + 1) % COMMAND_SEQUENCE_MODULUS;

    const cancelTimeout = clock.setTimeout(() => {
      const message = `${command.name} got no response within ${RESPONSE_TIMEOUT_MILLIS} ms`;
      this.failCommand(command, new MachineError('timeout', message));
    }, RESPONSE_TIMEOUT_MILLIS);
    command.transmission = { sequenceNumber, cancelTimeout };

    const header = { opcode: OPCODES[command.name], sequenceNumber };
    writePacket(COMMAND_HEADER_LAYOUT.encode(header, command.payload)).catch((error: unknown) =>
      this.failCommand(command, error),
    );
  }

  private failCommand(command: PendingCommand, error: unknown): void {
    this.removeCommand(command);
    command.reject(error);
    this.writeNextCommand();
  }

  private removeCommand(command: PendingCommand): void {
    command.transmission?.cancelTimeout();
    this.commands.delete(command);
  }
}

function createDisconnectedError(name: CommandName): MachineError {
  return new MachineError('disconnected', `${name} failed because the link is closed`);
}
