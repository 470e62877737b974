import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView, StyleSheet } from 'react-native';
import { colors, size, space } from '@/constants';
import type { CameraProblem } from '@/device/types';
import { Button, Text } from '../common';

export function NoCamera({ problem }: { problem: CameraProblem }) {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
      <CameraOff size={size.touch} color={colors.onDarkQuiet} />
      <Text role="alert" variant="title" color={colors.onDark} centred>
        {t(`transfer.scanner.${problem}.title`)}
      </Text>
      <Text color={colors.onDarkQuiet} centred>
        {t(`transfer.scanner.${problem}.text`)}
      </Text>
      {problem === 'denied' && Platform.OS !== 'web' && (
        <Button
          compact
          label={t('transfer.scanner.openSettings')}
          variant="secondary"
          onPress={() => Linking.openSettings()}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
