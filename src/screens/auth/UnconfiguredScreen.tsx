import { useTranslation } from 'react-i18next';
import { Doorway } from '@/components/auth';
import { Notice } from '@/components/common';

export function UnconfiguredScreen() {
  const { t } = useTranslation();
  return (
    <Doorway>
      <Notice
        tone="warning"
        title={t('common.unconfigured.title')}
        text={t('common.unconfigured.message')}
      />
    </Doorway>
  );
}
