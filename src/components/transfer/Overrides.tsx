import { useTranslation } from 'react-i18next';
import type { Override } from '@core/transfer/records';
import { Notice } from '../common';

/** Which warnings were overridden, and by whom. Shows nothing without any. */
export function Overrides({ overrides }: { overrides: Override[] }) {
  const { t } = useTranslation();
  const lines = overrides.map(({ kind, ...facts }) =>
    t(`transfer.overrides.${kind}`, { replace: facts }),
  );
  return lines.length > 0 ? <Notice tone="warning" text={lines.join('\n')} /> : null;
}
