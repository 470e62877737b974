import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { IconButton } from '../common';

/** Two ways to ask again: a pull, and a button for gloves and screen readers. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return {
    control: <RefreshControl refreshing={refreshing} onRefresh={refresh} />,
    button: (
      <IconButton
        icon={RefreshCw}
        label={t('reports.refresh')}
        disabled={refreshing}
        onPress={refresh}
      />
    ),
  };
}
