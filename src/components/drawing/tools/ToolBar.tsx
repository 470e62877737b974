import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, Text, Touchable } from '@/components/common';
import { colors, radius, size, space } from '@/constants';
import type { Artwork } from '@/hooks/useArtwork';
import type { Focus, Selection } from '../focus';
import type { Viewer } from '../useViewer';
import { Bar } from './Bar';

interface ToolProps {
  icon: LucideIcon;
  label: string;
  /** For a tool that has a card. */
  open?: boolean;
  onPress(): void;
}

function Tool({ icon: Icon, label, open, onPress }: ToolProps) {
  return (
    <Touchable aria-expanded={open} onPress={onPress} style={styles.tool}>
      <View style={[styles.icon, open && styles.open]}>
        <Icon size={size.icon} color={open ? colors.action : colors.onDark} />
      </View>
      <Text variant="small" color={colors.onDark} centred maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The tools that apply to `artwork`. Only a nest has layers, and a picture has no scale. */
export function ToolBar({ artwork, viewer }: { artwork: Artwork; viewer: Viewer }) {
  const { t } = useTranslation();
  const { picture, plate, cuts } = artwork;

  function renderTool(icon: LucideIcon, focus: Exclude<Focus, Selection | null>) {
    const open = viewer.focus?.tool === focus.tool;
    return (
      <Tool
        icon={icon}
        label={t(`drawing.tools.${focus.tool}`)}
        open={open}
        onPress={() => viewer.setFocus(open ? null : focus)}
      />
    );
  }

  return (
    <Bar edge="bottom" style={layout.column}>
      <Tool icon={Scan} label={t('drawing.tools.fit')} onPress={viewer.fitDrawing} />
      <Tool
        icon={viewer.turned ? RotateCw : RotateCcw}
        label={t('drawing.tools.turn')}
        onPress={viewer.turnDrawing}
      />
      {plate && renderTool(Layers, { tool: 'layers' })}
      {cuts.length > 0 && renderTool(Route, { tool: 'cutPath', step: cuts.length })}
      {!picture && renderTool(Ruler, { tool: 'measure', ends: [] })}
    </Bar>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  icon: { paddingVertical: space.xs, paddingHorizontal: space.lg, borderRadius: radius.round },
  open: { backgroundColor: colors.onDark },
});
