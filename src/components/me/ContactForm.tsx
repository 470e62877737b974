import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { contactFields } from '@core/people/contact';
import type { Contact } from '@core/people/records';
import { saveContact } from '@/services/people';
import { useOffline } from '@/stores';
import { Button, Chip, ErrorNotice, FieldFrame, FormField, Inline, NeedsNetwork } from '../common';

export function ContactForm({ contact, onSaved }: { contact: Contact; onSaved(): void }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: contact,
    resolver: zodResolver(contactFields),
  });
  const visibleTo = useController({ control, name: 'visibleTo' }).field;
  const save = useMutation({ mutationFn: saveContact, onSuccess: () => onSaved() });

  return (
    <>
      <FormField
        control={control}
        name="phone"
        label={t('me.phone.title')}
        inputMode="tel"
        error={formState.errors.phone && t('me.phone.invalid')}
      />
      <FieldFrame label={t('me.phone.seenBy')}>
        <Inline wrap>
          {contactFields.shape.visibleTo.options.map(audience => (
            <Chip
              key={audience}
              label={t(`me.phone.${audience}`)}
              selected={visibleTo.value === audience}
              onPress={() => visibleTo.onChange(audience)}
            />
          ))}
        </Inline>
      </FieldFrame>
      <NeedsNetwork />
      <ErrorNotice error={save.error} />
      <Button
        label={t('common.save')}
        disabled={offline}
        busy={save.isPending}
        onPress={handleSubmit(fields => save.mutate({ id: contact.id, ...fields }))}
      />
    </>
  );
}
