import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '@/constants';
import type { Loadable } from '@/hooks';
import { useOffline } from '@/stores';
import { errorText } from '@/utils';
import { Button } from './Button';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Stack } from './Layout';
import { Text } from './Text';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.quiet}
      aria-label={t('common.loading')}
      style={styles.state}
    />
  );
}

export interface EmptyProps {
  icon: LucideIcon;
  title: string;
  /** What to do next, or when something will show here. */
  text?: string;
}

export function Empty({ icon, title, text }: EmptyProps) {
  return (
    <Stack gap="sm" style={styles.state}>
      <IconBadge icon={icon} tone="neutral" background={colors.line} />
      <Text variant="heading" centred>
        {title}
      </Text>
      {text ? (
        <Text quiet centred>
          {text}
        </Text>
      ) : null}
    </Stack>
  );
}

export function RetryCard({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const offline = useOffline();
  return (
    <Card>
      <Empty
        icon={offline ? WifiOff : CircleAlert}
        title={t('common.errors.couldNotLoad')}
        text={offline ? t('common.errors.notSavedOffline') : errorText(error)}
      />
      <Button label={t('common.retry')} icon={RotateCw} variant="secondary" onPress={onRetry} />
    </Card>
  );
}

interface LoadedProps<Value> {
  from: Loadable<Value>;
  children(value: Value): ReactNode;
}

/** Shows its content once the data is there, and until then a spinner or a retry card. */
export function Loaded<Value>({ from, children }: LoadedProps<Value>) {
  if (from.data !== undefined) return children(from.data);
  return from.error ? <RetryCard error={from.error} onRetry={from.refetch} /> : <Loading />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
});
