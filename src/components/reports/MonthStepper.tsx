import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths } from '@core/reports/range';
import { IconButton, Inline } from '../common';

interface Props {
  month: string;
  latest?: string;
  onChange(month: string): void;
  /** The month's name. */
  children: ReactNode;
}

export function MonthStepper({ month, latest, onChange, children }: Props) {
  const { t } = useTranslation();
  return (
    <Inline spread>
      <IconButton
        icon={ChevronLeft}
        label={t('reports.range.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={t('reports.range.nextMonth')}
        disabled={month === latest}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Inline>
  );
}
