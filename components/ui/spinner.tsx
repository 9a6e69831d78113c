import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useColor, type ColorName } from '@/components/ui/text';

type SpinnerProps = Omit<ActivityIndicatorProps, 'color'> & { color?: ColorName };

/** The platform's own indicator. Paper's takes a dozen animated views, which delays the content that it waits for. */
export function Spinner({ color = 'action', ...props }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColor(color)} {...props} />;
}
