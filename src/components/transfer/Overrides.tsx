import { useTranslation } from 'react-i18next';
import type { Override } from '@core/transfer/records';
import { Notice } from '../common';

/** One notice for each overridden warning, naming who overrode it. */
export function Overrides({ overrides }: { overrides: Override[] }) {
  const { t } = useTranslation();
  return overrides.map(({ kind, ...facts }, index) => (
    <Notice key={index} tone="warning" text={t(`transfer.overrides.${kind}`, { replace: facts })} />
  ));
}
