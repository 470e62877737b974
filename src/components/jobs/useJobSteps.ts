import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { remaining } from '@core/cutting/rules';
import { jobObstacle } from '@core/dispatch/rules';
import type { NestingJob } from '@core/jobs/records';
import { operatesIn } from '@core/shop/access';
import type { User } from '@core/shop/records';
import { correctionObstacle } from '@core/transfer/rules';
import { useUser } from '@/hooks';
import { useSheets } from '../overlay';

const STEPS = [
  { route: 'DataTransfer', name: 'dataTransfer', icon: ClipboardCheck },
  { route: 'Dispatch', name: 'dispatch', icon: Send },
  { route: 'CutReport', name: 'cutReport', icon: ClipboardList },
] as const;

type StepName = (typeof STEPS)[number]['name'];

function obstacle(step: StepName, job: NestingJob, user: User) {
  if (step === 'dataTransfer' && job.plate)
    return correctionObstacle(job, user) && 'supervisorCorrects';
  if (job.closed) return 'closed';
  if (!operatesIn(user, job.assignedWorkshopId)) return 'operatorsOnly';
  if (step === 'dataTransfer') return null;
  if (!job.plate) return 'confirmFirst';
  const over = step === 'dispatch' ? jobObstacle(job) : remaining(job) === 0;
  return over ? 'allReported' : null;
}

/** The step that the job waits for. A program can travel by USB stick, so a cut may skip dispatch. */
function nextStep(job: NestingJob): StepName | null {
  if (job.closed || remaining(job) === 0) return null;
  if (!job.plate) return 'dataTransfer';
  return job.machine || job.reportIds.length > 0 ? 'cutReport' : 'dispatch';
}

/** A job's three steps. Each can be tapped, and one that is not ready says what comes first. */
export function useJobSteps(job: NestingJob) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useSheets();
  const user = useUser();
  const done = {
    dataTransfer: job.plate !== null,
    dispatch: job.machine !== null,
    cutReport: remaining(job) === 0,
  };

  return STEPS.map(({ route, name, icon }) => {
    const label = t(`common.screens.${name}`);
    const blocked = obstacle(name, job, user);

    async function open() {
      if (!blocked) return navigation.navigate(route, { jobId: job.id });
      const message = t(`jobs.blocked.${blocked}`);
      if (blocked !== 'confirmFirst') {
        return confirm({ title: label, message, accept: t('common.ok'), decline: null });
      }
      const title = t('jobs.confirmFirst');
      if (await confirm({ title, message, accept: t('common.screens.dataTransfer') })) {
        navigation.navigate('DataTransfer', { jobId: job.id });
      }
    }
    return {
      name,
      label,
      icon,
      open,
      done: done[name],
      next: name === nextStep(job),
      ready: !blocked,
    };
  });
}
