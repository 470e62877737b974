import { doc, setDoc } from 'firebase/firestore';
import { within } from '@api/unanswered';
import type { Contact } from '@core/people/records';
import type { Query } from '@core/query';
import { searchToken } from '@core/search';
import { hasRole } from '@core/shop/access';
import type { User } from '@core/shop/records';
import { runtime } from '@/lib';
import { recordsSource } from './records';

const WRITE_TIMEOUT_MS = 15_000;

export function employeesQuery(search: string): Query<'employees'> {
  const token = searchToken(search);
  return {
    from: 'employees',
    where: token ? [['search', 'array-contains', token]] : [],
    orderBy: [['name', 'asc']],
  };
}

/** The numbers that this user may see. No copy is kept, so one that is hidden later is gone. */
export const contactsSource = (viewer: User, ids: string[]) => ({
  ...recordsSource('contacts', ids, {
    where: hasRole(viewer, 'supervisor') ? [] : [['visibleTo', '==', 'colleagues']],
  }),
  kept: false,
});

/** The one record that a phone writes directly. */
export const saveContact = (contact: Contact) =>
  within(WRITE_TIMEOUT_MS, setDoc(doc(runtime().db, 'contacts', contact.id), contact));
