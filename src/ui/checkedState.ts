export type CheckedState = boolean | 'mixed';

/** Returns the state of a checkbox that stands for `totalCount` others. */
export function getGroupCheckedState(checkedCount: number, totalCount: number): CheckedState {
  if (checkedCount === 0) return false;
  return checkedCount === totalCount ? true : 'mixed';
}
