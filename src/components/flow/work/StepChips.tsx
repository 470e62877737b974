import { useTranslation } from 'react-i18next';
import { Chip, FieldFrame, Inline } from '@/components/common';

interface Props {
  steps: string[];
  value: string;
  onChange(step: string): void;
  error?: string;
}

export function StepChips({ steps, value, onChange, error }: Props) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('flow.step')} error={error}>
      <Inline wrap role="radiogroup" aria-label={t('flow.step')}>
        {steps.map(step => (
          <Chip key={step} label={step} selected={step === value} onPress={() => onChange(step)} />
        ))}
      </Inline>
    </FieldFrame>
  );
}
