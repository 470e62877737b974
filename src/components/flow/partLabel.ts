import type { TFunction } from 'i18next';
import type { Part } from '@core/jobs/records';
import { dotted } from '@/utils';

export const partLabel = ({ partNo, revision }: Pick<Part, 'partNo' | 'revision'>, t: TFunction) =>
  dotted(partNo, revision && t('jobs.revision', { revision }));
