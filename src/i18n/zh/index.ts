import type { Reason } from '@core/refusal';
import type { en } from '../en';
import { approvalRefusals, approvals } from './approvals';
import { common, commonRefusals } from './common';
import { cutting, cuttingRefusals } from './cutting';
import { dispatch, dispatchRefusals } from './dispatch';
import { drawing } from './drawing';
import { flow, flowRefusals } from './flow';
import { home } from './home';
import { jobs } from './jobs';
import { me } from './me';
import { offline } from './offline';
import { people } from './people';
import { reportRefusals, reports } from './reports';
import { transfer, transferRefusals } from './transfer';

export const zh: Omit<typeof en, 'refusals'> & { refusals: Record<Reason, string> } = {
  approvals,
  common,
  cutting,
  dispatch,
  drawing,
  flow,
  home,
  jobs,
  me,
  offline,
  people,
  reports,
  transfer,
  refusals: {
    ...commonRefusals,
    ...transferRefusals,
    ...dispatchRefusals,
    ...cuttingRefusals,
    ...flowRefusals,
    ...approvalRefusals,
    ...reportRefusals,
  },
};
