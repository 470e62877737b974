import { refusals } from '@core/refusal';
import { approvals } from './approvals';
import { common } from './common';
import { cutting } from './cutting';
import { dispatch } from './dispatch';
import { drawing } from './drawing';
import { flow } from './flow';
import { home } from './home';
import { jobs } from './jobs';
import { me } from './me';
import { offline } from './offline';
import { people } from './people';
import { reports } from './reports';
import { transfer } from './transfer';

export const en = {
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
  refusals,
};
