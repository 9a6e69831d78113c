import { createRequiredContext } from '@/providers/required-context';
import type { DeviceAccount } from '@/services/device-settings';

export const [AccountProvider, useAccount] = createRequiredContext<DeviceAccount>('AccountProvider');
