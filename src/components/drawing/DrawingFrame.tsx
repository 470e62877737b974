import Maximize from 'lucide-react-native/icons/maximize-2';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Inline, layout } from '@/components/common';
import { colors, space } from '@/constants';
import type { Artwork, ArtworkLoad } from '@/hooks/useArtwork';
import { ArtworkView } from './ArtworkView';
import type { Size } from './geometry/camera';
import { Pending } from './Pending';
import { useSize } from './stage/useSize';
import { FocusPanel } from './tools/FocusPanel';
import type { PartLine } from './tools/PartPanel';
import { useViewer } from './useViewer';

/** The common plate, twice as long as it is wide, fills the frame. */
const HEIGHT_TO_WIDTH = 0.545;
const TALLEST = 340;
const ON_CANVAS = { color: colors.onDark, background: colors.canvasBar };

interface Props {
  name: string;
  from: ArtworkLoad;
  lines: PartLine[];
  /** With the line that is lit, if one is. */
  onOpen(line?: PartLine): void;
}

function LiveFrame({ artwork, size, ...props }: Props & { artwork: Artwork; size: Size }) {
  const { name, from, lines, onOpen } = props;
  const { t } = useTranslation();
  const viewer = useViewer(artwork);
  const lit = viewer.focus?.tool === 'part' ? viewer.focus.part : null;
  return (
    <>
      <View style={{ height: size.height }}>
        <ArtworkView
          inPage
          {...{ artwork, viewer, name, ...size, top: 0, bottom: 0 }}
          onDamaged={from.onDamaged}
        />
        <Inline style={styles.buttons}>
          {viewer.zoomedIn && (
            <IconButton
              {...ON_CANVAS}
              icon={Scan}
              label={t('drawing.tools.fit')}
              onPress={viewer.fit}
            />
          )}
          <IconButton
            {...ON_CANVAS}
            icon={Maximize}
            label={t('drawing.open')}
            onPress={() => onOpen(lit === null ? undefined : lines[lit])}
          />
        </Inline>
      </View>
      {viewer.focus && (
        <View style={[layout.column, styles.card]}>
          <FocusPanel drawing={artwork} lines={lines} viewer={viewer} />
        </View>
      )}
    </>
  );
}

/** A drawing from edge to edge at the top of a page. It zooms in place, and opens full screen. */
export function DrawingFrame(props: Props) {
  const { from } = props;
  const [{ width }, onLayout] = useSize(useWindowDimensions());
  const height = Math.min(TALLEST, Math.round(width * HEIGHT_TO_WIDTH));
  return (
    <View onLayout={onLayout} style={[styles.frame, { minHeight: height }]}>
      {from.data ? (
        <LiveFrame {...props} artwork={from.data} size={{ width, height }} />
      ) : (
        <Pending from={from} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.canvas },
  buttons: { position: 'absolute', right: space.lg, bottom: space.lg },
  card: { paddingTop: space.xs },
});
