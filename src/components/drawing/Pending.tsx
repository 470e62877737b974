import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Refusal } from '@core/refusal';
import { Button, Stack, Text } from '@/components/common';
import { colors, space } from '@/constants';
import type { Loadable } from '@/hooks';
import { DamagedDrawing } from '@/hooks/useArtwork';
import { useOffline } from '@/stores';
import { errorText } from '@/utils';

/** Stands on the dark canvas for a drawing that has not come: a spinner, or why and a retry. */
export function Pending({ from: { error, refetch } }: { from: Loadable<unknown> }) {
  const { t } = useTranslation();
  const offline = useOffline();

  function why() {
    if (error instanceof DamagedDrawing) return t('drawing.trouble.damaged');
    if (error instanceof Refusal && error.reason === 'notFound')
      return t('drawing.trouble.missing');
    return offline ? t('common.errors.notSavedOffline') : errorText(error);
  }

  return (
    <Stack gap="md" style={styles.pending}>
      {error ? (
        <>
          <Stack gap="xs" role="alert">
            <Text variant="heading" color={colors.onDark} centred>
              {t('drawing.trouble.title')}
            </Text>
            <Text color={colors.onDarkQuiet} centred>
              {why()}
            </Text>
          </Stack>
          <Button
            compact
            variant="secondary"
            icon={RotateCw}
            label={t('common.retry')}
            onPress={refetch}
          />
        </>
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.onDarkQuiet}
          aria-label={t('common.loading')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pending: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
});
