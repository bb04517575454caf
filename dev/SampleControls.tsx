import { format } from 'date-fns/format';
import { type ReactNode, useReducer } from 'react';

import { Note } from '@/components/primitives/Note';
import { advanceClock, resetClock } from './clock';
import { ActionGroup, ChoiceGroup } from './ControlGroup';
import { clearSampleCache } from './devServices';
import {
  getResponseSettings,
  publishItems,
  setCondition,
  setFailingHost,
  startRecess,
} from './sampleParliament';

export function SampleControls({ onRelaunch }: { onRelaunch: () => void }): ReactNode {
  const [{ condition, failingHost }, readSettings] = useReducer(
    getResponseSettings,
    getResponseSettings(),
  );
  const [clockTime, readClock] = useReducer(
    () => Date.now(),
    null,
    () => Date.now(),
  );

  return (
    <>
      <ChoiceGroup
        title="Responses"
        options={[
          { value: 'normal', label: 'Normal' },
          { value: 'slow', label: 'Slow' },
          { value: 'offline', label: 'Offline' },
          { value: 'rateLimited', label: '429' },
          { value: 'error', label: 'Error' },
        ]}
        selectedValue={condition}
        onSelect={(nextCondition) => {
          setCondition(nextCondition);
          readSettings();
        }}
      />
      <ChoiceGroup
        title="Failing host"
        options={[
          { value: 'none', label: 'No host' },
          { value: 'members', label: 'Members API' },
          { value: 'commonsvotes', label: 'Votes API' },
          { value: 'hansard', label: 'Hansard API' },
          { value: 'questions-statements', label: 'Questions API' },
          { value: 'bills', label: 'Bills API' },
          { value: 'interests', label: 'Interests API' },
        ]}
        selectedValue={failingHost}
        onSelect={(nextHost) => {
          setFailingHost(nextHost);
          readSettings();
        }}
      />
      <ActionGroup
        title="Return later, with saved data"
        actionsByLabel={{
          '7 hours later': () => advanceClock(7),
          '1 day later': () => advanceClock(24),
          '100 days later': () => advanceClock(100 * 24),
          'Real time': resetClock,
        }}
        onAction={() => {
          readClock();
          onRelaunch();
        }}
      />
      <Note icon="time-outline" text={`The app’s clock: ${format(clockTime, 'd MMMM y, HH:mm')}`} />
      <ActionGroup
        title="Change the record, keeping saved data"
        actionsByLabel={{ 'Publish only': publishItems }}
      />
      <ActionGroup
        title="Change the record, clear the cache and relaunch"
        actionsByLabel={{ 'Publish new items': publishItems, 'Start a recess': startRecess }}
        onAction={() => clearSampleCache().then(onRelaunch)}
      />
    </>
  );
}
