import Check from 'lucide-react-native/icons/check';
import { colors, size } from '@/constants';
import { IconBadge, Row, Rows } from '../common';
import type { Menu } from './useSheets';

export function MenuBody<Value>({ menu, pick }: { menu: Menu<Value>; pick(value: Value): void }) {
  return (
    <Rows>
      {menu.choices.map(({ value, label, detail, icon }, index) => (
        <Row
          key={index}
          title={label}
          detail={detail}
          leading={icon && <IconBadge icon={icon} tone="neutral" />}
          trailing={value === menu.selected && <Check size={size.icon} color={colors.accent} />}
          onPress={() => pick(value)}
        />
      ))}
    </Rows>
  );
}
