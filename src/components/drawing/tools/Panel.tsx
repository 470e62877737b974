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
  children?: ReactNode;
}

/** A card over the drawing. It is tighter than the kit's, since all that it covers is lost to view. */
export function Panel({ title, detail, leading, trailing, children }: Props) {
  return (
    <Stack gap="xs" role="region" aria-label={title} style={styles.panel}>
      <Inline style={styles.head}>
        {leading}
        <Stack fill aria-live="polite">
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" quiet>
              {detail}
            </Text>
          ) : null}
        </Stack>
        {trailing}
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
  head: { minHeight: size.touch, marginRight: -space.md },
  pager: { gap: 0 },
});
