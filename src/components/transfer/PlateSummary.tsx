import { useTranslation } from 'react-i18next';
import type { JobView } from '@/hooks';
import { Stack, Text } from '../common';
import { Overrides } from './Overrides';
import { plateLine } from './plateTexts';

/** The plate that a job is cut from. Shows nothing until one is confirmed. */
export function PlateSummary({ view: { job } }: { view: JobView }) {
  const { t } = useTranslation();
  if (!job.plate) return null;
  return (
    <Stack gap="sm">
      <Text quiet>{plateLine(job.plate, t)}</Text>
      <Overrides overrides={job.plate.overrides} />
    </Stack>
  );
}
