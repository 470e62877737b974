import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '@/components/common';
import { ByHeat, ByProject, BySlip, PartList } from '@/components/flow';

const SEARCHES = { part: PartList, project: ByProject, slip: BySlip, heat: ByHeat };
type By = keyof typeof SEARCHES;

export function PartQueryScreen() {
  const { t } = useTranslation();
  const [by, setBy] = useState<By>('part');
  const Search = SEARCHES[by];
  const tabs = (Object.keys(SEARCHES) as By[]).map(key => ({
    key,
    label: t(`flow.query.by.${key}`),
  }));
  return (
    <Screen fixed title={t('common.screens.partQuery')}>
      <Search header={<Tabs tabs={tabs} selected={by} onSelect={setBy} />} />
    </Screen>
  );
}
