import { type ReactNode, useReducer } from 'react';

import { Button } from '@/components/primitives/Button';
import { ChipGroup, type ChoiceProps } from '@/components/primitives/ChipGroup';
import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import type { Condition } from '../test/fakes/parliament/createFakeParliament';
import { applySampleEvent, type DataSource, simulateReinstall, testStore } from './devServices';

export interface ControlSheetProps {
  dataSource: DataSource;
  onRelaunch: (dataSource: DataSource) => void;
  condition: Condition;
  onSelectCondition: (condition: Condition) => void;
  onClose: () => void;
}

const STORE_EVENTS = {
  expire: testStore.expireAnnual,
  refund: testStore.refund,
  approve: testStore.approvePending,
};

function ControlGroup<Value extends string>({
  title,
  ...choiceProps
}: ChoiceProps<Value> & { title: string }): ReactNode {
  return (
    <>
      <SectionHeading title={title} />
      <ChipGroup {...choiceProps} />
    </>
  );
}

export function ControlSheet(props: ControlSheetProps): ReactNode {
  const { dataSource, onRelaunch, condition, onSelectCondition, onClose } = props;
  const [{ level, behavior }, readStoreState] = useReducer(
    testStore.getState,
    testStore.getState(),
  );

  return (
    <ScrollScreen>
      <ControlGroup
        title="Data"
        options={[
          { value: 'sample', label: 'Sample data' },
          { value: 'live', label: 'Live data' },
        ]}
        selectedValue={dataSource}
        onSelect={onRelaunch}
      />
      {dataSource === 'live' ? (
        <Note text="Live data needs a phone: a browser blocks Hansard’s responses." />
      ) : (
        <>
          <ControlGroup
            title="Responses"
            options={[
              { value: 'normal', label: 'Normal' },
              { value: 'slow', label: 'Slow' },
              { value: 'offline', label: 'Offline' },
              { value: 'rateLimited', label: '429' },
              { value: 'error', label: 'Error' },
            ]}
            selectedValue={condition}
            onSelect={onSelectCondition}
          />
          <ControlGroup
            title="Sample events"
            options={[
              { value: 'publish', label: 'Publish new items' },
              { value: 'recess', label: 'Start a recess' },
            ]}
            selectedValue={null}
            onSelect={(event) => applySampleEvent(event).then(() => onRelaunch(dataSource))}
          />
        </>
      )}
      <ControlGroup
        title="Test store account"
        options={[
          { value: 'free', label: 'Free' },
          { value: 'oneOff', label: 'One-off' },
          { value: 'annual', label: 'Annual' },
        ]}
        selectedValue={level}
        onSelect={(nextLevel) => {
          testStore.setAccount(nextLevel);
          readStoreState();
        }}
      />
      <ControlGroup
        title="Test store behaviour"
        options={[
          { value: 'normal', label: 'Succeeds' },
          { value: 'slow', label: 'Answers slowly' },
          { value: 'failing', label: 'Fails' },
          { value: 'cancelling', label: 'Cancels' },
          { value: 'pending', label: 'Stays pending' },
        ]}
        selectedValue={behavior}
        onSelect={(nextBehavior) => {
          testStore.setBehavior(nextBehavior);
          readStoreState();
        }}
      />
      <ControlGroup
        title="Test store events"
        options={[
          { value: 'expire', label: 'Expire membership' },
          { value: 'refund', label: 'Refund' },
          { value: 'approve', label: 'Approve pending' },
        ]}
        selectedValue={null}
        onSelect={(event) => {
          STORE_EVENTS[event]();
          readStoreState();
        }}
      />
      <Button variant="tinted" label="Relaunch" onPress={() => onRelaunch(dataSource)} />
      <Button
        variant="tinted"
        label="Reinstall"
        onPress={() => simulateReinstall(dataSource).then(() => onRelaunch(dataSource))}
      />
      <Button label="Done" onPress={onClose} />
    </ScrollScreen>
  );
}
