import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { IconButton, Stack, Text } from '@/components/common';
import { colors, size } from '@/constants';
import { Bar } from './Bar';

export interface TitleProps {
  title: string;
  subtitle?: string;
  onClose(): void;
}

export function TitleBar({
  title,
  subtitle,
  onClose,
  action,
}: TitleProps & { action?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Bar edge="top">
      <StatusBar barStyle="light-content" />
      <IconButton icon={X} label={t('common.close')} color={colors.onDark} onPress={onClose} />
      <Stack fill>
        <Text role="heading" variant="heading" color={colors.onDark} centred numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={colors.onDarkQuiet} centred numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.side}>{action}</View>
    </Bar>
  );
}

const styles = StyleSheet.create({ side: { width: size.touch } });
