import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, tones } from '@/constants';
import { useOffline } from '@/stores';
import { Inline } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return (
    <Inline role="status" aria-live="polite" style={styles.banner}>
      <WifiOff size={16} color={tones.warning.ink} />
      <Text variant="label" color={tones.warning.ink}>
        {t('common.offlineBanner')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
    backgroundColor: tones.warning.tint,
  },
});
