import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { note } from '@core/fields';
import { isLabelOf, NO_LABEL, readLabel, withReading, type PlateLabel } from '@core/transfer/label';
import { mark, MARK_NAMES, type MarkName } from '@core/transfer/marks';
import { readMillimetres, typedThickness } from '@core/transfer/thickness';
import type { Draft } from './draft';

const NAME_SEPARATOR = /[:=：]/;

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

/** The form's state, and the handlers that fill it from a camera scan or from keystrokes. */
export function usePlateForm(draft: Draft) {
  const form = useForm({
    resolver: zodResolver(schemaFor(draft)),
    defaultValues: startingValues(draft),
  });
  const [unparsedCode, setUnparsedCode] = useState<string | null>(null);

  const setField = (name: MarkName | 'actualThickness', text: string) =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: text !== '' });

  const focusNextEmptyField = () =>
    form.setFocus(MARK_NAMES.find(name => !form.getValues(name)) ?? 'actualThickness');

  /** Keeps a manually typed mark that `scanned` lacks. `sourceField` holds the label's raw text. */
  function applyLabel(scanned: PlateLabel, sourceField?: MarkName) {
    const previous = form.getValues('label');
    const merged = withReading(previous, scanned);
    for (const name of MARK_NAMES) {
      const isManual = name !== sourceField && form.getValues(name) !== previous[name];
      if (scanned[name] || !isManual) setField(name, merged[name] ?? '');
    }
    // The measurement belongs to the previously scanned plate.
    if (!isLabelOf(previous, scanned.plateId)) setField('actualThickness', '');
    form.setValue('label', merged);
    setUnparsedCode(null);
  }

  /** Applies `text` if it is a label rather than a single mark, and returns whether it was. */
  function applyTypedLabel(field: MarkName, text: string): boolean {
    const label = readLabel(text, { field, typed: true });
    if (!label || label[field] === mark.safeParse(text).data) return false;
    applyLabel(label, field);
    return true;
  }

  function rejectInput(field: MarkName | 'actualThickness', text: string) {
    setField(field, '');
    setUnparsedCode(text);
  }

  return {
    form,
    unparsedCode,
    applyTypedLabel,

    applyHeatNo(heatNo: string) {
      setField('heatNo', heatNo);
      focusNextEmptyField();
    },

    /** `code` is null if the user closed the scanner. */
    applyScan(field: MarkName, code: string | null) {
      if (code === null) return form.setFocus(field);
      const label = readLabel(code, { field });
      if (!label) return setUnparsedCode(code);
      applyLabel(label);
      focusNextEmptyField();
    },

    submitMark(field: MarkName, text: string) {
      if (text === '') return;
      if (applyTypedLabel(field, text)) return focusNextEmptyField();
      if (text.includes('\n') || !mark.safeParse(text).success) return rejectInput(field, text);
      form.setFocus(field === 'plateId' ? 'heatNo' : 'actualThickness');
    },

    /** The thickness field has the focus after a scan, so a gun's next scan is typed into it. */
    submitThickness(text: string) {
      if (readMillimetres(text) !== null) return Keyboard.dismiss();
      if (!NAME_SEPARATOR.test(text)) return;
      const label = readLabel(text, { typed: true });
      // Digits typed earlier corrupt the first line, and a heat must not change without its plate.
      if (!label || (label.heatNo && !label.plateId)) return rejectInput('actualThickness', text);
      setField('actualThickness', '');
      applyLabel(label);
    },
  };
}
