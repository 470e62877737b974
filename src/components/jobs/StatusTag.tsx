import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { JobStatus } from '@core/jobs/records';
import { Tag, type TagLook } from '../common';

const LOOKS: Record<JobStatus, TagLook> = {
  assigned: { tone: 'neutral', icon: CircleDashed },
  data_confirmed: { tone: 'info', icon: ClipboardCheck },
  dispatched: { tone: 'warning', icon: Send },
  cut: { tone: 'good', icon: CircleCheck },
  closed: { tone: 'neutral', icon: Archive },
};

export function StatusTag({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <Tag {...LOOKS[status]} label={t(`jobs.status.${status}`)} />;
}
