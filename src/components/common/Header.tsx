import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One icon button, on the right. */
  action?: ReactNode;
  /** A bottom tab has nowhere to go back to. */
  tab?: boolean;
}

export function Header({ title, subtitle, action, tab }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Inline gap="xs" style={styles.header}>
      <View style={styles.side}>
        {!tab && (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <Stack fill>
        <Text role="heading" variant="heading" centred numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" quiet centred numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.side}>{action}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, padding: space.xs },
  side: { width: size.touch },
});
