import { useTranslation } from 'react-i18next';
import { useRecord, useStations, useUser, useWorkshops } from '@/hooks';
import { dotted } from '@/utils';
import { Card, Inline, Stack, Text } from '../common';
import { Avatar } from '../people';

export function ProfileCard() {
  const { t } = useTranslation();
  const user = useUser();
  const employee = useRecord('employees', user.id).data;
  const workshop = useWorkshops().data?.find(({ id }) => id === user.workshopId);
  const station = useStations().data?.find(({ id }) => id === user.stationId);
  const facts = {
    employeeNo: user.employeeNo,
    roles: dotted(...user.roles.map(role => t(`common.roles.${role}`))),
    workplace: dotted(workshop?.name, station?.name),
    account: user.email,
  };

  return (
    <Card>
      <Inline gap="md">
        <Avatar name={user.name} />
        <Stack fill>
          <Text variant="title">{user.name}</Text>
          {employee && <Text quiet>{dotted(employee.department, employee.position)}</Text>}
        </Stack>
      </Inline>
      {(Object.keys(facts) as (keyof typeof facts)[]).map(fact => (
        <Inline key={fact} spread wrap>
          <Text quiet>{t(`me.profile.${fact}`)}</Text>
          <Text>{facts[fact]}</Text>
        </Inline>
      ))}
    </Card>
  );
}
