import { type ReactNode, useReducer } from 'react';

import { ActionGroup, ChoiceGroup } from './ControlGroup';
import { testStore } from './devServices';

export function StoreControls(): ReactNode {
  const [{ level, behavior }, readStoreState] = useReducer(
    testStore.getState,
    testStore.getState(),
  );

  return (
    <>
      <ChoiceGroup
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
      <ChoiceGroup
        title="Test store behaviour"
        options={[
          { value: 'normal', label: 'Succeeds' },
          { value: 'slow', label: 'Answers slowly' },
          { value: 'unresponsive', label: 'Never answers' },
          { value: 'failing', label: 'Fails' },
          { value: 'cancelling', label: 'Cancels' },
          { value: 'pending', label: 'Stays pending' },
          { value: 'askToBuy', label: 'Ask to Buy' },
        ]}
        selectedValue={behavior}
        onSelect={(nextBehavior) => {
          testStore.setBehavior(nextBehavior);
          readStoreState();
        }}
      />
      <ActionGroup
        title="Test store events"
        actionsByLabel={{
          'Expire membership': testStore.expireAnnual,
          Refund: testStore.refund,
          'Approve pending': testStore.approvePending,
          'Decline pending': testStore.declinePending,
        }}
        onAction={readStoreState}
      />
    </>
  );
}
