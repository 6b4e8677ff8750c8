import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { getErrorCode } from '../../../api/errors';
import { showToast } from '../../store/toast';
import { useTheme } from '../../theme';

/** Pull to refresh. The content stays visible, so a failure is reported in a toast. */
export function useRefreshControl(
  refetch: () => Promise<{ error: unknown }>,
  /** Moves the indicator down, for content that starts under the status bar. */
  topOffset = 0,
): ReactElement<RefreshControlProps> {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    // Offline, a refetch is paused and would keep the indicator spinning.
    if (!onlineManager.isOnline()) {
      return;
    }
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) {
      showToast({ message: t(`errors.${getErrorCode(error)}`) });
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      progressViewOffset={topOffset}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
