import { useEffect, useState } from 'react';

import { useCapabilities } from '@/providers/capabilities-provider';

export function useIsOnline(): boolean {
  const { connectivity } = useCapabilities();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void connectivity.getIsOnline().then(setIsOnline);
    return connectivity.addListener(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
