import type { Capabilities } from '@/lib/capabilities';
import { createRequiredContext } from '@/providers/required-context';

export const [CapabilitiesProvider, useCapabilities] =
  createRequiredContext<Capabilities>('CapabilitiesProvider');
