import { useState } from 'react';

import type { ReportProgress } from '@/lib/chunks';

export function useProgress(): [completedShare: number, reportProgress: ReportProgress] {
  const [completedShare, setCompletedShare] = useState(0);

  function reportProgress(share: number): Promise<void> {
    setCompletedShare(share);
    return new Promise((resolve) => setTimeout(resolve));
  }

  return [completedShare, reportProgress];
}
