import { useTranslation } from 'react-i18next';
import type { Machine } from '@core/dispatch/records';
import { machineObstacle, suits } from '@core/dispatch/rules';
import type { NestingJob } from '@core/jobs/records';
import type { Instant } from '@core/shop/time';
import { Notice, Stack } from '@/components/common';
import { useOffline } from '@/stores';
import { MachineCard } from './MachineCard';

interface Props {
  job: NestingJob;
  machines: Machine[];
  now: Instant;
  chosen: Machine | undefined;
  onChoose(machineId: string): void;
}

export function MachineList({ job, machines, now, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  // An offline phone's copy says nothing of how the machines are now.
  const noneReady = !useOffline() && machines.every(one => machineObstacle(job, one, now));
  // Being online plays no part in the order, so that no card moves under a thumb.
  const ordered = [
    ...machines.filter(machine => suits(job, machine)),
    ...machines.filter(machine => !suits(job, machine)),
  ];

  return (
    <>
      {noneReady && (
        <Notice
          tone="warning"
          title={t('dispatch.machine.noneTitle')}
          text={t('dispatch.machine.noneText')}
        />
      )}
      <Stack gap="md" role="radiogroup" aria-label={t('common.machine')}>
        {ordered.map(machine => (
          <MachineCard
            key={machine.id}
            job={job}
            machine={machine}
            now={now}
            choice={{ chosen: machine === chosen, onChoose: () => onChoose(machine.id) }}
          />
        ))}
      </Stack>
    </>
  );
}
