import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import type { Contact } from '@core/people/records';
import { useRecord, useUser } from '@/hooks';
import { dotted } from '@/utils';
import { IconBadge, Row } from '../common';
import { useSheets } from '../overlay';
import { ContactForm } from './ContactForm';

export function PhoneRow() {
  const { t } = useTranslation();
  const { sheet } = useSheets();
  const { id } = useUser();
  const contact: Contact = useRecord('contacts', id).data ?? {
    id,
    phone: '',
    visibleTo: 'supervisors',
  };
  const title = t('me.phone.title');

  return (
    <Row
      title={title}
      detail={
        contact.phone
          ? dotted(contact.phone, t(`me.phone.${contact.visibleTo}`))
          : t('me.phone.none')
      }
      leading={<IconBadge icon={Phone} tone="good" />}
      onPress={() => sheet(title, close => <ContactForm contact={contact} onSaved={close} />)}
    />
  );
}
