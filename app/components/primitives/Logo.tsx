import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import logoImage from '../../../assets/logo.png';

export function Logo({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={logoImage} style={{ width: size, height: size }} />;
}
