import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, size, space, tones, type Tone } from '@/constants';
import { useOffline } from '@/stores';
import { errorText } from '@/utils';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  good: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  tone: Tone;
  title?: string;
  text?: string;
  icon?: LucideIcon;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Notice({ tone, title, text, icon: Icon = ICONS[tone] ?? Info, children }: Props) {
  const { ink, tint } = tones[tone];
  return (
    <Stack
      gap="md"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Inline gap="md" style={styles.message}>
        <Icon size={size.icon} color={ink} />
        <Stack fill>
          {title ? (
            <Text variant="heading" color={ink}>
              {title}
            </Text>
          ) : null}
          {text ? <Text color={ink}>{text}</Text> : null}
        </Stack>
      </Inline>
      {children}
    </Stack>
  );
}

/** Why a save or a call failed. Shows nothing without an error. */
export const ErrorNotice = ({ error }: { error: unknown }) =>
  error ? <Notice tone="danger" text={errorText(error)} /> : null;

/** Stands beside an action that is disabled offline. Shows nothing online. */
export function NeedsNetwork() {
  const { t } = useTranslation();
  return useOffline() ? (
    <Notice tone="warning" icon={WifiOff} text={t('common.needsNetwork')} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card },
  message: { alignItems: 'flex-start' },
});
