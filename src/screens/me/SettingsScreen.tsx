import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { seesWorkshop } from '@core/shop/access';
import { Card, FieldFrame, Screen, SelectField, Toggle } from '@/components/common';
import { LanguageChips } from '@/components/me';
import { useMachines, useUser, useWorkshop, useWorkshops } from '@/hooks';
import { MEGABYTE, totalBytes } from '@/services/drawingCache';
import { drawings, setCacheLimit } from '@/services/drawings';
import { useSettings } from '@/stores';
import { formatBytes, machineChoice } from '@/utils';

const CACHE_LIMITS_MB = [1, 10, 50, 100, 500];

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const settings = useSettings();
  const workshop = useWorkshop();
  const workshops = useWorkshops().data?.filter(({ id }) => seesWorkshop(user, id)) ?? [];
  const machines = useMachines(workshop.id).data ?? [];
  const cached = useStore(drawings().held, ({ sizes }) => totalBytes(sizes));

  return (
    <Screen title={t('common.screens.settings')}>
      <Card>
        <SelectField
          label={t('me.settings.workshop')}
          choices={workshops.map(({ id, name }) => ({ value: id, label: name }))}
          value={workshop.id}
          onChange={workshopId => useSettings.setState({ workshopId })}
        />
        <SelectField<string | null>
          label={t('me.settings.machine')}
          choices={[
            { value: null, label: t('me.settings.noMachine') },
            ...machines.map(machineChoice),
          ]}
          value={machines.find(({ id }) => id === settings.machineId)?.id ?? null}
          onChange={machineId => useSettings.setState({ machineId })}
        />
      </Card>
      <Card>
        <FieldFrame label={t('me.settings.language')}>
          <LanguageChips />
        </FieldFrame>
        <SelectField
          label={t('me.settings.cacheLimit')}
          hint={t('me.settings.cacheUse', { size: formatBytes(cached) })}
          choices={CACHE_LIMITS_MB.map(value => ({ value, label: formatBytes(value * MEGABYTE) }))}
          value={settings.cacheLimitMb}
          onChange={setCacheLimit}
        />
        <Toggle
          label={t('me.settings.scanSound')}
          value={settings.scanSound}
          onChange={scanSound => useSettings.setState({ scanSound })}
        />
      </Card>
    </Screen>
  );
}
