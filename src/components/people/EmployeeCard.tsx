import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Employee } from '@core/people/records';
import { useToday } from '@/hooks';
import { dotted } from '@/utils';
import { Button, Card, Inline, Stack, Tag, Text } from '../common';
import { useSheets } from '../overlay';
import { Avatar } from './Avatar';

const DUTY = {
  on: { tone: 'good', icon: CircleCheck },
  off: { tone: 'neutral', icon: Moon },
  left: { tone: 'neutral', icon: LogOut },
} as const;

export function EmployeeCard({ employee, phone }: { employee: Employee; phone?: string }) {
  const { t } = useTranslation();
  const { toast } = useSheets();
  const today = useToday();
  const hasLeft = employee.leftAt !== null && today !== undefined && employee.leftAt < today;
  const duty = hasLeft ? 'left' : employee.onDuty ? 'on' : 'off';

  const dial = (number: string) =>
    Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
      toast(t('people.cannotCall')),
    );

  return (
    <Card>
      <Inline gap="md">
        <Avatar name={employee.name} />
        <Stack fill gap="xs">
          <Inline spread wrap>
            <Text variant="heading">{employee.name}</Text>
            <Tag {...DUTY[duty]} label={t(`people.duty.${duty}`)} />
          </Inline>
          <Text quiet>{dotted(employee.employeeNo, employee.department, employee.position)}</Text>
        </Stack>
      </Inline>
      {phone ? (
        <Button
          compact
          variant="secondary"
          icon={Phone}
          label={phone}
          onPress={() => dial(phone)}
        />
      ) : null}
    </Card>
  );
}
