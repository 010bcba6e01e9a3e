import { AthleteRepository } from './repositories/AthleteRepository';
import { ExerciseRepository } from './repositories/ExerciseRepository';
import { GroupRepository } from './repositories/GroupRepository';
import { LocalStateRepository } from './repositories/LocalStateRepository';
import { MachineRepository } from './repositories/MachineRepository';
import { ProfileRepository } from './repositories/ProfileRepository';
import type { RepositoryDependencies } from './repositories/Repository';
import { RepRepository } from './repositories/RepRepository';
import { SessionRepository } from './repositories/SessionRepository';
import { TagRepository } from './repositories/TagRepository';
import { TargetRepository } from './repositories/TargetRepository';

export interface Repositories {
  athletes: AthleteRepository;
  groups: GroupRepository;
  tags: TagRepository;
  exercises: ExerciseRepository;
  targets: TargetRepository;
  sessions: SessionRepository;
  reps: RepRepository;
  profiles: ProfileRepository;
  machines: MachineRepository;
  localState: LocalStateRepository;
}

export function createRepositories(dependencies: RepositoryDependencies): Repositories {
  return {
    athletes: new AthleteRepository(dependencies),
    groups: new GroupRepository(dependencies),
    tags: new TagRepository(dependencies),
    exercises: new ExerciseRepository(dependencies),
    targets: new TargetRepository(dependencies),
    sessions: new SessionRepository(dependencies),
    reps: new RepRepository(dependencies),
    profiles: new ProfileRepository(dependencies),
    machines: new MachineRepository(dependencies),
    localState: new LocalStateRepository(dependencies),
  };
}
