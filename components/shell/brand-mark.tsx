import type { ReactNode } from 'react';
import { Image } from 'react-native';

import markImage from '@/assets/splash-icon.png';

export function BrandMark({ size }: { size: number }): ReactNode {
  return <Image source={markImage} style={{ width: size, height: size }} aria-hidden />;
}
