import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { note } from '@core/fields';
import { NO_LABEL, readLabel, withReading, type PlateLabel } from '@core/transfer/label';
import { mark, MARK_NAMES, type MarkName } from '@core/transfer/marks';
import { readMillimetres, typedThickness } from '@core/transfer/thickness';
import type { Draft } from './draft';

const schemaFor = ({ supersedes }: Draft) =>
  z.object({
    plateId: mark,
    heatNo: mark,
    actualThickness: typedThickness,
    reason: supersedes ? note.min(1, 'required') : note,
    label: z.custom<PlateLabel>(),
  });

export type PlateValues = z.output<ReturnType<typeof schemaFor>>;
export type PlateForm = ReturnType<typeof usePlateForm>;

function startingValues({ queued, corrects }: Draft) {
  const entry = queued ?? corrects;
  if (!entry) return { plateId: '', heatNo: '', actualThickness: '', reason: '', label: NO_LABEL };
  const { plateId, heatNo } = entry;
  return {
    plateId,
    heatNo,
    // A correction may be of another plate, so it is measured afresh.
    actualThickness: queued ? String(queued.actualThickness) : '',
    reason: queued?.reason ?? '',
    label: { ...NO_LABEL, ...entry.label, plateId, heatNo },
  };
}

/** The form's state, and the ways in which a label gets into it. */
export function usePlateForm(draft: Draft) {
  const form = useForm({
    resolver: zodResolver(schemaFor(draft)),
    defaultValues: startingValues(draft),
  });
  const [notUnderstood, setNotUnderstood] = useState<string | null>(null);

  const fill = (name: MarkName | 'actualThickness', text: string) =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: text !== '' });

  const focusNextEmpty = () =>
    form.setFocus(MARK_NAMES.find(name => !form.getValues(name)) ?? 'actualThickness');

  /** A mark that was typed by hand stays, unless the label gives one. */
  function takeLabel(read: PlateLabel, typedIn?: MarkName) {
    const before = form.getValues('label');
    const label = withReading(before, read);
    for (const name of MARK_NAMES) {
      const byHand = name !== typedIn && form.getValues(name) !== before[name];
      if (read[name] || !byHand) fill(name, label[name] ?? '');
    }
    form.setValue('label', label);
    setNotUnderstood(null);
  }

  /** Spreads a whole label that stands in one field over the form. It tells whether there was one. */
  function unpack(field: MarkName): boolean {
    const text = form.getValues(field);
    const read = readLabel(text, { field, typed: true });
    if (!read || read[field] === mark.safeParse(text).data) return false;
    takeLabel(read, field);
    return true;
  }

  return {
    form,
    notUnderstood,
    unpack,

    takeHeat(heatNo: string) {
      fill('heatNo', heatNo);
      focusNextEmpty();
    },

    takeScan(field: MarkName, code: string | null) {
      if (code === null) return form.setFocus(field);
      const read = readLabel(code, { field });
      if (!read) return setNotUnderstood(code);
      takeLabel(read);
      focusNextEmpty();
    },

    onEnterInMark(field: MarkName) {
      const text = form.getValues(field);
      if (unpack(field)) return focusNextEmpty();
      if (mark.safeParse(text).success) {
        form.setFocus(field === 'plateId' ? 'heatNo' : 'actualThickness');
      } else if (text.trim()) {
        fill(field, '');
        setNotUnderstood(text);
      }
    },

    /** A gun ends each line of a label with Enter, so the last lines land here. It must never save. */
    onEnterInThickness() {
      const text = form.getValues('actualThickness');
      if (readMillimetres(text) !== null) return Keyboard.dismiss();
      if (!/[:=：]/.test(text)) return;
      fill('actualThickness', '');
      takeLabel(readLabel(text, { typed: true }) ?? NO_LABEL);
    },
  };
}
