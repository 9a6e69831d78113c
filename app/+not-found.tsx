import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useStartHref } from '@/hooks/navigation';

export default function NotFoundRoute(): ReactNode {
  return <Redirect href={useStartHref()} />;
}
