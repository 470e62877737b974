import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { machinesHolding } from '@core/dispatch/rules';
import type { NestingJob } from '@core/jobs/records';
import { OPEN_STATUSES } from '@core/jobs/rules';
import { Card, Row, Rows, Tag, Text } from '@/components/common';
import { tones } from '@/constants';

/** Every machine that may hold the job's program. Shows nothing before a first delivery. */
export function HeldFiles({ job }: { job: NestingJob }) {
  const { t } = useTranslation();
  const files = machinesHolding(job);
  if (files.length === 0) return null;

  return (
    <Card title={t('dispatch.held.title')}>
      <Rows>
        {files.map(({ machineId, machineCode, fileName, verified }) => (
          <Row
            key={machineId + fileName}
            title={machineCode}
            detail={fileName}
            trailing={
              verified ? (
                <Tag label={t('dispatch.held.verified')} tone="good" icon={Check} />
              ) : (
                <Tag
                  label={t('dispatch.held.unverified')}
                  tone="warning"
                  icon={CircleQuestionMark}
                />
              )
            }
          />
        ))}
      </Rows>
      {files.length > 1 && OPEN_STATUSES.includes(job.status) && (
        <Text color={tones.warning.ink}>{t('dispatch.held.cutOnce')}</Text>
      )}
    </Card>
  );
}
