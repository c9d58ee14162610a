import {GOAL_ML} from '../contract/member';

const GOAL_WITHOUT_WEIGHT_ML = 2000;
const ML_PER_KG = 30;
const STEP_ML = 50;

export function defaultGoalMl(weightKg: number | null): number {
  if (weightKg === null) {
    return GOAL_WITHOUT_WEIGHT_ML;
  }
  const rounded = Math.round((weightKg * ML_PER_KG) / STEP_ML) * STEP_ML;
  return Math.min(GOAL_ML.max, Math.max(GOAL_ML.min, rounded));
}
