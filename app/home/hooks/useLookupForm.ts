import { useState } from 'react';

import type { LookupKind } from '@/model/member/lookup';
import type { RootStackParams } from '@/model/routes';

type HomeParams = RootStackParams['Home'];

interface FormValues {
  kind: LookupKind;
  text: string;
}

export interface LookupFormState extends FormValues {
  updateValues: (values: Partial<FormValues>) => void;
}

function getInitialValues(params: HomeParams): FormValues {
  return {
    kind: params?.lookup?.kind ?? params?.searchKind ?? 'postcode',
    text: params?.lookup?.query ?? '',
  };
}

/** The form's values. A screen that navigates to Home with new `params` replaces them. */
export function useLookupForm(params: HomeParams): LookupFormState {
  const [edit, setEdit] = useState({ params, values: getInitialValues(params) });
  const getValues = (latestEdit: typeof edit): FormValues =>
    latestEdit.params === params ? latestEdit.values : getInitialValues(params);
  return {
    ...getValues(edit),
    updateValues: (values) =>
      setEdit((latestEdit) => ({ params, values: { ...getValues(latestEdit), ...values } })),
  };
}
