import type { Lane } from './Lane';
import { listLaneMachines, planLane, type SessionContext } from './planLane';
import type { LanePlan, LaneResult, LaneState } from './sessionState';

/** From Arm on, the plan's numbers are replaced by those that the machine has confirmed. */
function getDisplayedPlan(lane: Lane, context: SessionContext): LanePlan {
  const { fixedPlan } = lane;
  if (!fixedPlan) return planLane(lane, context);
  const { confirmedSettings } = lane.controller.state.getValue();
  if (!confirmedSettings) return { ...fixedPlan, loadKg: null };
  const { loadKg, maxSpeedMs } = confirmedSettings;
  return { ...fixedPlan, loadKg, speedLimitMs: maxSpeedMs };
}

function getCurrentResult({ lastResult }: Lane, { data }: SessionContext): LaneResult | null {
  const rep = lastResult && data.reps.find(({ id }) => id === lastResult.rep.id);
  return rep ? { ...lastResult, rep } : null;
}

export function buildLaneState(lane: Lane, context: SessionContext): LaneState {
  const plan = getDisplayedPlan(lane, context);
  const { queues } = context.lanes;
  return {
    ...plan,
    ...lane.controller.state.getValue(),
    id: lane.laneId,
    machines: listLaneMachines(lane, context),
    canArm: lane.status === 'idle' && plan.settings !== null,
    queueAthleteIds: queues.listQueue(lane.laneId),
    nextAthleteId: queues.findNextAthleteId(lane),
    trace: lane.trace,
    lastResult: getCurrentResult(lane, context),
  };
}
