import type { AthleteModel } from '@dev/simulator/model/physics';

export const GROUP_NAMES = ['Sprint group', 'Football squad', 'Jumps and throws'] as const;
export const TAG_LABELS = ['U18', 'Senior', 'Relay', 'Return to play'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];
type TagLabel = (typeof TAG_LABELS)[number];

type RosterRow = [
  name: string,
  bodyMassKg: number | null,
  heightCm: number | null,
  age: number,
  v0: number,
  l0: number,
  extraTag?: TagLabel,
];

const ROSTER_ROWS: Record<GroupName, RosterRow[]> = {
  'Sprint group': [
    ['Amara Okafor', 64, 171, 17, 8.9, 55, 'Relay'],
    ['Jonas Lind', 79, 184, 24, 9.2, 71, 'Relay'],
    ['Mei Tanaka', 54, 162, 22, 8.35, 46],
    ['Luca Moretti', 74, 179, 17, 9.0, 67, 'Relay'],
    ['Sara Nyberg', 59, 168, 16, 8.2, 49],
    ['Theo Baptiste', 84, 188, 26, 8.8, 75, 'Relay'],
    ['Ines Duarte', 59, 166, 21, 8.05, 48],
    ['Noah Keller', 69, 177, 20, 8.6, 60],
  ],
  'Football squad': [
    ['Diego Álvarez', 76, 178, 25, 8.5, 68],
    ['Kwame Mensah', 81, 185, 23, 8.9, 73],
    ['Oliver Whitfield', 83, 189, 28, 8.1, 70, 'Return to play'],
    ['Yusuf Demir', 72, 175, 19, 8.6, 63],
    ['Mateusz Zieliński', 78, 182, 22, 8.3, 67],
    ['Finn O’Connor', 68, 174, 17, 8.2, 57],
    ['Rafael Costa', 70, 172, 24, 8.7, 64],
    ['Søren Dahl', 86, 192, 27, 7.9, 72],
    ['Elias Haddad', null, null, 16, 7.8, 50],
    ['Arjun Mehta', 66, null, 17, 8.0, 54],
  ],
  'Jumps and throws': [
    ['Chloé Fontaine', 61, 176, 23, 8.4, 52],
    ['Hana Novák', 63, 180, 17, 8.0, 50],
    ['Malia Tuiasosopo', 88, 179, 25, 7.2, 70],
    ['Viktor Petrov', 104, 194, 27, 7.6, 88],
    ['Zara Williams', 60, 173, 20, 8.5, 53, 'Return to play'],
    ['Emil Sandberg', 77, 187, 21, 8.8, 68],
  ],
};

/** This athlete has just joined, and has no results and no profile. */
export const NEWCOMER_NAME = 'Arjun Mehta';

export interface RosterEntry {
  name: string;
  bodyMassKg: number | null;
  heightCm: number | null;
  age: number;
  groupName: GroupName;
  tagLabels: TagLabel[];
  /** The athlete's ability today. */
  model: AthleteModel;
}

export const DEMO_ROSTER = GROUP_NAMES.flatMap((groupName) =>
  ROSTER_ROWS[groupName].map(([name, bodyMassKg, heightCm, age, v0, l0, extraTag]): RosterEntry => {
    const ageTag = age < 18 ? 'U18' : 'Senior';
    const tagLabels: TagLabel[] = extraTag ? [ageTag, extraTag] : [ageTag];
    return { name, bodyMassKg, heightCm, age, groupName, tagLabels, model: { v0, l0 } };
  }),
);
