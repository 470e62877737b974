import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestLine } from '@core/approvals/calls';
import { calls } from '@core/calls';

export const EMPTY_LINE = { item: '', qty: '' };

// Two decimals at most, so that `1,200` is refused and not read as 1.2.
const typedAmount = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d+([.,]\d{1,2})?$/)
  .transform(text => Number(text.replace(',', '.')))
  .pipe(requestLine.shape.qty);

const requestForm = calls.submitRequest.input.omit({ id: true }).extend({
  lines: z.array(requestLine.extend({ qty: typedAmount })),
  note: z.string(),
});

export function useRequestForm() {
  const { t } = useTranslation();
  return useForm<z.input<typeof requestForm>, unknown, z.output<typeof requestForm>>({
    defaultValues: { type: 'material_request', approverId: '', lines: [EMPTY_LINE], note: '' },
    resolver: zodResolver(requestForm, {
      error: ({ path }) => t(path?.at(-1) === 'qty' ? 'approvals.badAmount' : 'common.required'),
    }),
  });
}
