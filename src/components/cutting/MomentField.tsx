import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/stores';
import { formatDate, formatTime, readClockTime } from '@/utils';
import { FieldError, Inline, SelectField, Stack, TextField } from '../common';
import type { CutForm } from './useCutForm';

const DAYS_OFFERED = 8;

/** A day and a time of day, since a cut may cross midnight or be reported later. */
export function MomentField({ form, name }: { form: CutForm; name: 'startedAt' | 'endedAt' }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [entered, setEntered] = useState(() => {
    const at = field.value ?? serverNow();
    return { day: +startOfDay(at), time: formatTime(at) };
  });

  const recent = Array.from(
    { length: DAYS_OFFERED },
    (_, back) => +startOfDay(subDays(serverNow(), back)),
  );
  const names = [t('cutting.today'), t('cutting.yesterday')];
  const days = [...new Set([...recent, entered.day])].map((value, back) => ({
    value,
    label: names[back] ?? formatDate(value),
  }));

  function enter(moment: typeof entered) {
    setEntered(moment);
    const time = readClockTime(moment.time);
    field.onChange(time && +set(moment.day, time));
  }

  return (
    <Stack gap="xs">
      <Inline>
        <Stack fill>
          <SelectField
            label={t(`cutting.${name}.day`)}
            choices={days}
            value={entered.day}
            onChange={day => enter({ ...entered, day })}
          />
        </Stack>
        <Stack fill>
          <TextField
            label={t(`cutting.${name}.time`)}
            inputMode="numeric"
            selectTextOnFocus
            maxLength={5}
            value={entered.time}
            onChangeText={time => enter({ ...entered, time })}
            onBlur={() => field.value && setEntered({ ...entered, time: formatTime(field.value) })}
          />
        </Stack>
      </Inline>
      <FieldError error={fieldState.error?.message} />
    </Stack>
  );
}
