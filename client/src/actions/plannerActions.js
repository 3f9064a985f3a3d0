import { createFeedbackActions } from './planner/feedbackActions';
import { createRotationActions } from './planner/rotationActions';
import { createSavedPlanActions } from './planner/savedPlanActions';
import { createSlotActions } from './planner/slotActions';
import { createWeekActions } from './planner/weekActions';

export function createPlannerActions(context) {
  return {
    ...createSlotActions(context),
    ...createWeekActions(context),
    ...createFeedbackActions(context),
    ...createSavedPlanActions(context),
    ...createRotationActions(context),
  };
}
