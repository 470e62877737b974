import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { ReportResult } from '@core/reports/results';
import { formatDateTime } from '@/utils';
import { Notice } from '../common';

/** What a reader must know before trusting the summary. */
export function ReportNotes({ result }: { result: ReportResult }) {
  const { t } = useTranslation();
  const { reportType, clockSyncAt, missing } = result;
  if (reportType === 'workforce') {
    const time = clockSyncAt ? formatDateTime(clockSyncAt) : t('reports.never');
    return <Notice tone="info" icon={Clock} text={t('reports.lastSync', { time })} />;
  }
  if (!missing?.projects) return null;
  return (
    <Notice tone="info" text={t(`reports.missing.${missing.what}`, { count: missing.projects })} />
  );
}
