import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, SearchField } from '@/components/common';
import { EmployeeCard } from '@/components/people';
import { usePaged, useSearch, useSource, useUser } from '@/hooks';
import { contactsSource, employeesQuery } from '@/services/people';

export function EmployeesScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const search = useSearch();
  const employees = usePaged(employeesQuery(search.settled));
  const ids = employees.data?.map(employee => employee.id);
  const contacts = useSource(ids ? contactsSource(user, ids) : null, { keepPrevious: true });
  const phoneOf = (id: string) => contacts.data?.find(contact => contact.id === id)?.phone;

  return (
    <Screen tab fixed title={t('common.screens.employeeInfo')}>
      <PagedList
        from={employees}
        header={
          <SearchField
            label={t('people.search')}
            value={search.text}
            onChangeText={search.setText}
          />
        }
        renderItem={employee => <EmployeeCard employee={employee} phone={phoneOf(employee.id)} />}
        empty={{
          icon: Users,
          title: t('people.none'),
          text: t(search.settled ? 'people.tryAnother' : 'people.officeImports'),
        }}
      />
    </Screen>
  );
}
