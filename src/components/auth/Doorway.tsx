import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '@/constants';
import { Stack, Text } from '../common';
import { Mark } from './Mark';

/** The page that shows before anyone is signed in: mark and name on the left, then its content. */
export function Doorway({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack gap="xs" style={styles.brand}>
            <Mark />
            <Text role="heading" variant="display" style={styles.name}>
              Torchside
            </Text>
            <Text quiet>{t('me.signIn.tagline')}</Text>
          </Stack>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.xl,
    gap: space.lg,
  },
  brand: { marginBottom: space.lg },
  name: { marginTop: space.md },
});
