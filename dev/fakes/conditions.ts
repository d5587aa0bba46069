/** Simulated phone conditions. localStorage shares them between the control panel and the app. */
export const CONDITION_LABELS = {
  airplaneMode: 'Airplane mode',
  cameraDenied: 'Camera denied',
  locationDenied: 'Location denied',
};

export type Condition = keyof typeof CONDITION_LABELS;

export function isConditionActive(condition: Condition): boolean {
  return localStorage.getItem(condition) === 'true';
}

export function setCondition(condition: Condition, isActive: boolean): void {
  localStorage.setItem(condition, String(isActive));
}
