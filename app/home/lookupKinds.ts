import type { TextInputProps } from 'react-native';

import type { IconName } from '@/components/primitives/Icon';
import type { LookupKind } from '@/model/member/lookup';

interface LookupKindStyle {
  label: string;
  icon: IconName;
  inputProps: TextInputProps;
}

export const LOOKUP_KINDS: Record<LookupKind, LookupKindStyle> = {
  postcode: {
    label: 'Postcode',
    icon: 'location-outline',
    inputProps: {
      placeholder: 'For example, SW1A 1AA',
      autoCapitalize: 'characters',
      autoComplete: 'postal-code',
    },
  },
  name: {
    label: 'Name',
    icon: 'person-outline',
    inputProps: {
      placeholder: 'An MP’s name or post',
      autoCapitalize: 'words',
      autoComplete: 'off',
    },
  },
  constituency: {
    label: 'Constituency',
    icon: 'map-outline',
    inputProps: { placeholder: 'Constituency name', autoCapitalize: 'words', autoComplete: 'off' },
  },
};
