import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, size, space } from '@/constants';
import { useSheets, type Choice } from '../overlay/useSheets';
import { FieldFrame, fieldStyles, type FieldText } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldText {
  choices: Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** A field that opens a sheet of choices. */
export function SelectField<Value>({ choices, value, onChange, ...text }: Props<Value>) {
  const { t } = useTranslation();
  const { choose } = useSheets();
  const chosen = choices.find(choice => choice.value === value);
  const shown = chosen?.label ?? t('common.choose');

  async function open() {
    const picked = await choose({ title: text.label, choices, selected: chosen?.value });
    if (picked !== undefined) onChange(picked);
  }

  return (
    <FieldFrame {...text}>
      <Touchable
        aria-label={`${text.label}: ${shown}`}
        // The sheet keeps the choices that it opened with, so it must not open before they load.
        disabled={choices.length === 0}
        onPress={open}
        style={[fieldStyles.box, styles.box, Boolean(text.error) && fieldStyles.invalid]}
      >
        <Text variant={chosen ? 'strong' : 'body'} quiet={!chosen} style={styles.value}>
          {shown}
        </Text>
        <ChevronDown size={size.icon} color={colors.quiet} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingHorizontal: space.md },
  value: { flex: 1 },
});
