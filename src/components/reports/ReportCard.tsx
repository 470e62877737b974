import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Neutral from 'lucide-react-native/icons/face-neutral';
import Sad from 'lucide-react-native/icons/face-slightly-frowning';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import type { Figure, FigureLabel } from '@core/reports/figures';
import type { Currency, ReportRow, RowStatus } from '@core/reports/results';
import { colors, size, tones, type Tone } from '@/constants';
import { dotted, formatDay } from '@/utils';
import { Card, Inline, Progress, Stack, Tag, Text, type TagLook } from '../common';
import { getFigureProps, rowTitle } from './formatting';

export const STATUS_LOOKS: Record<RowStatus, TagLook> = {
  onBudget: { tone: 'good', icon: Smile },
  watch: { tone: 'warning', icon: Neutral },
  overBudget: { tone: 'danger', icon: Sad },
  noBudget: { tone: 'neutral', icon: Neutral },
  underWay: { tone: 'info', icon: CircleDashed },
  overdue: { tone: 'danger', icon: ClockAlert },
  finished: { tone: 'good', icon: CircleCheck },
  onDuty: { tone: 'good', icon: CircleCheck },
  offDuty: { tone: 'neutral', icon: Moon },
  left: { tone: 'neutral', icon: LogOut },
};

function barTone({ label, value }: Figure): Tone {
  if (label !== 'used' || value === null) return 'info';
  if (value > 100) return 'danger';
  return value > 90 ? 'warning' : 'good';
}

const FigureLine = ({ label, value, color }: ReturnType<typeof getFigureProps>) => (
  <Inline spread wrap accessible role="group" aria-label={`${label}: ${value}`}>
    <Text quiet>{label}</Text>
    <Text variant="strong" color={color}>
      {value}
    </Text>
  </Inline>
);

function FigureBar({ figure }: { figure: Figure }) {
  const props = getFigureProps(figure);
  if (figure.value === null) return null;
  return (
    <Stack gap="xs">
      <FigureLine {...props} />
      <Progress label={props.label} share={figure.value / 100} tone={barTone(figure)} />
    </Stack>
  );
}

const FACE_ICONS = [Smile, Neutral, Sad];
/** At a tag's icon size the three faces cannot be told apart. */
const FACE_SIZE = 32;

function StatusLabel({ status }: { status: RowStatus }) {
  const { t } = useTranslation();
  const { tone, icon: Icon } = STATUS_LOOKS[status];
  const label = t(`reports.statuses.${status}`);
  if (!FACE_ICONS.includes(Icon)) return <Tag tone={tone} icon={Icon} label={label} />;
  return (
    <Inline>
      <Text variant="label" color={tones[tone].ink}>
        {label}
      </Text>
      <Icon size={FACE_SIZE} color={tones[tone].ink} />
    </Inline>
  );
}

interface Props {
  row: ReportRow;
  currency: Currency | undefined;
  bars?: FigureLabel[];
  onPress?(): void;
}

export function ReportCard({ row, currency, bars = [], onPress }: Props) {
  const { t } = useTranslation();
  const { status, date, details = [] } = row;
  const statusLabel = status && <StatusLabel status={status} />;
  return (
    <Card
      title={rowTitle(row)}
      aside={onPress ? <ChevronRight size={size.icon} color={colors.quiet} /> : statusLabel}
      onPress={onPress}
    >
      <Stack gap="xs">
        {details.length > 0 && <Text quiet>{dotted(...details)}</Text>}
        {date && (
          <Text quiet>{t(`reports.dates.${date.label}`, { day: formatDay(date.day) })}</Text>
        )}
        {row.figures.map(figure =>
          bars.includes(figure.label) ? (
            <FigureBar key={figure.label} figure={figure} />
          ) : (
            <FigureLine key={figure.label} {...getFigureProps(figure, currency)} />
          ),
        )}
      </Stack>
    </Card>
  );
}
