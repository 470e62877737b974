import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import type { NestingJob } from '@core/jobs/records';
import { hasRole, operatesIn } from '@core/shop/access';
import { correctionObstacle } from '@core/transfer/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import { useUser } from '@/hooks';
import { useCloseJob } from './useRulings';
import { useJobSteps } from './useJobSteps';

/** What this user can do with a job: the one action for the main button, and the rest for a menu. */
export function useJobActions(job: NestingJob) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const closeJob = useCloseJob(job);
  const step = useJobSteps(job).find(({ next, ready }) => next && ready);

  const issue = job.cutQty > 0 &&
    operatesIn(user, job.assignedWorkshopId) && {
      label: t('jobs.issue'),
      icon: PackageOpen,
      open: () => navigation.navigate('PartIssue', { jobId: job.id }),
    };
  const correct = job.plate &&
    !correctionObstacle(job, user) && {
      label: t('jobs.correct'),
      icon: Pencil,
      open: () => navigation.navigate('DataTransfer', { jobId: job.id }),
    };
  const close = !job.closed &&
    hasRole(user, 'supervisor') && { label: t('jobs.close.action'), icon: Archive, open: closeJob };

  const main = step || issue || close || null;
  return {
    main,
    others: [issue, correct, close].flatMap(action => (action && action !== main ? action : [])),
  };
}
