import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space, tones } from '@/constants';
import { Inline, layout, Text } from '../common';
import { ModalLayer } from './ModalLayer';

interface Props {
  title: string;
  warning: boolean;
  onDismiss(): void;
  children: ReactNode;
}

export function Sheet({ title, warning, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer title={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onDismiss}
          style={styles.outside}
        />
        <View style={[layout.column, styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.handle} />
          <Inline style={styles.title}>
            {warning && <TriangleAlert size={24} color={tones.warning.ink} />}
            <Text role="heading" variant="title" centred>
              {title}
            </Text>
          </Inline>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: size.touch },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.fieldLine,
  },
  title: { justifyContent: 'center', paddingHorizontal: space.edge },
  content: { padding: space.edge, paddingTop: space.md, gap: space.md },
});
