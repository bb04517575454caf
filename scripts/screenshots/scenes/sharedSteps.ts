import { pressControls, type Scene, setControlSheet, type Step, submitField } from '../steps';

export const lookUpMain = submitField('Postcode', 'NW9 4ZZ');
export const searchSmith = [pressControls('Name'), submitField('Name', 'Smith')];
export const waitForPrefetch: Step = (page) => page.waitForTimeout(1000);
export const grantOneOff = setControlSheet('One-off');
export const openVote = pressControls(/^Vote.*New Clause 4/);
export const openUnsavedProfile = (condition: string): Step[] => [
  pressControls('Name'),
  submitField('Name', 'Smith'),
  setControlSheet(condition),
  pressControls(/^Marguerite Smith/),
];

const FAILURE_CONDITIONS = { loading: 'Slow', error: 'Error', 'offline-unsaved': 'Offline' };

/** The loading, error and offline states of screens that fetch something of their own. */
export function createFailureScenes(
  createScenes: (condition: string) => Record<string, Scene>,
): Record<string, Scene> {
  return Object.fromEntries(
    Object.entries(FAILURE_CONDITIONS).flatMap(([state, condition]) =>
      Object.entries(createScenes(condition)).map(([name, scene]) => [`${name}-${state}`, scene]),
    ),
  );
}
