import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Inline, Stack, Text } from '@/components/common';
import { colors, radius, size, space } from '@/constants';
import { formatNumber } from '@/utils';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Moves `trailing` to its own line when a long `title` needs the width. */
  wrap?: boolean;
  children?: ReactNode;
}

/** A card over the drawing. It has less padding than `Card`, so that it covers less. */
export function Panel({ title, detail, leading, trailing, wrap, children }: Props) {
  return (
    <Stack gap="xs" role="region" aria-label={title} style={styles.panel}>
      <Inline wrap={wrap} style={styles.header}>
        <Inline style={styles.titleRow}>
          {leading}
          <Stack aria-live="polite" style={styles.title}>
            <Text variant="heading">{title}</Text>
            {detail ? (
              <Text variant="caption" quiet>
                {detail}
              </Text>
            ) : null}
          </Stack>
        </Inline>
        {trailing ? <Stack style={styles.trailing}>{trailing}</Stack> : null}
      </Inline>
      {children}
    </Stack>
  );
}

interface PagerProps {
  of: 'piece' | 'cut';
  /** From 1. */
  at: number;
  count: number;
  onChange(at: number): void;
}

/** Previous and next, around the ends. */
export function Pager({ of, at, count, onChange }: PagerProps) {
  const { t } = useTranslation();
  return (
    <Inline style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t(`drawing.previous.${of}`)}
        onPress={() => onChange(at === 1 ? count : at - 1)}
      />
      <Text variant="strong" aria-live="polite">
        {t('drawing.place', { at: formatNumber(at), all: formatNumber(count) })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t(`drawing.next.${of}`)}
        onPress={() => onChange(at === count ? 1 : at + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: space.md,
    marginBottom: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: { gap: 0, justifyContent: 'center' },
  titleRow: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, paddingVertical: space.xs },
  title: { flexShrink: 1 },
  trailing: { marginRight: -space.md },
  pager: { gap: 0 },
});
