import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartName } from '@core/flow/records';
import { useProjectName } from '@/hooks';
import { Card } from '../common';
import { partLabel } from './partLabel';

interface Props extends Pick<ComponentProps<typeof Card>, 'onPress' | 'children'> {
  part: Omit<PartName, 'partId'>;
}

/** Two projects can use one part number, so a part is never named without its project. */
export function PartCard({ part, ...card }: Props) {
  const { t } = useTranslation();
  return <Card title={partLabel(part, t)} aside={useProjectName(part.projectId)} {...card} />;
}
