import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { ChoiceGroup } from './ControlGroup';
import { type DataSource, simulateReinstall } from './devServices';
import { SampleControls } from './SampleControls';
import { StoreControls } from './StoreControls';

export interface ControlSheetProps {
  dataSource: DataSource;
  onRelaunch: (dataSource: DataSource) => void;
  onClose: () => void;
}

export function ControlSheet({ dataSource, onRelaunch, onClose }: ControlSheetProps): ReactNode {
  function relaunchApp(): void {
    onRelaunch(dataSource);
  }

  return (
    <ScrollScreen>
      <ChoiceGroup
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
        <SampleControls onRelaunch={relaunchApp} />
      )}
      <StoreControls />
      <Button variant="tinted" label="Relaunch" onPress={relaunchApp} />
      <Button
        variant="tinted"
        label="Reinstall"
        onPress={() => simulateReinstall(dataSource).then(relaunchApp)}
      />
      <Button label="Done" onPress={onClose} />
    </ScrollScreen>
  );
}
