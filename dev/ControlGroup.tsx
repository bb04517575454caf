import type { ReactNode } from 'react';

import { ChipGroup, type ChoiceProps } from '@/components/primitives/ChipGroup';
import { SectionHeading } from '@/components/primitives/SectionHeading';

export function ChoiceGroup<Value extends string>({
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

interface ActionGroupProps {
  title: string;
  actionsByLabel: Record<string, () => void>;
  /** Called after each action. */
  onAction?: () => void;
}

export function ActionGroup({ title, actionsByLabel, onAction }: ActionGroupProps): ReactNode {
  return (
    <ChoiceGroup
      title={title}
      options={Object.keys(actionsByLabel).map((label) => ({ value: label, label }))}
      selectedValue={null}
      onSelect={(label) => {
        actionsByLabel[label]?.();
        onAction?.();
      }}
    />
  );
}
