import { buildExercise, buildTarget } from '@tests/support/factories';
import { findTarget } from './findTarget';

const exercise = buildExercise({ mode: 'resisted' });
const target = buildTarget({ exerciseId: exercise.id, targetLoadKg: 14 });

it('finds the target of the athlete in the exercise', () => {
  const targets = [
    buildTarget({ exerciseId: exercise.id }),
    buildTarget({ athleteId: target.athleteId }),
    target,
  ];

  expect(findTarget(targets, target.athleteId, exercise)).toBe(target);
});

it('ignores a resisted target once the exercise assists', () => {
  expect(findTarget([target], target.athleteId, { ...exercise, mode: 'assisted' })).toBeNull();
});

it('ignores an assisted target once the exercise resists', () => {
  expect(findTarget([{ ...target, isAssisted: true }], target.athleteId, exercise)).toBeNull();
});
