import Maximize from 'lucide-react-native/icons/maximize-2';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Inline, layout } from '@/components/common';
import { colors, space } from '@/constants';
import type { Artwork, ArtworkLoad } from '@/hooks/useArtwork';
import { ArtworkView } from './ArtworkView';
import { NO_INSETS, type Size } from './geometry/camera';
import { Pending } from './Pending';
import { useSize } from './stage/useSize';
import { FocusPanel } from './tools/FocusPanel';
import type { PartLine } from './tools/PartPanel';
import { useViewer } from './useViewer';

/** The common plate, twice as long as it is wide, fills the frame. */
const HEIGHT_TO_WIDTH = 0.545;
const MAX_HEIGHT = 340;
/** A zoomed drawing takes every drag, so in landscape some of the page must remain to scroll by. */
const MAX_WINDOW_FRACTION = 0.45;
const ON_CANVAS = { color: colors.onDark, background: colors.canvasBar };

interface Props {
  name: string;
  from: ArtworkLoad;
  lines: PartLine[];
  /** `selected` identifies the highlighted piece, if it has a part number. */
  onOpen(selected?: { partId: string; pieceIndex: number }): void;
}

function LiveFrame({ artwork, size, ...props }: Props & { artwork: Artwork; size: Size }) {
  const { name, from, lines, onOpen } = props;
  const { t } = useTranslation();
  const viewer = useViewer(artwork);
  const { focus } = viewer;
  const selected =
    focus?.tool === 'part' && focus.part !== null
      ? { partId: lines[focus.part].part.id, pieceIndex: focus.pieceIndex }
      : undefined;
  return (
    <>
      <View style={{ height: size.height }}>
        <ArtworkView
          inPage
          {...{ artwork, viewer, name, ...size, ...NO_INSETS }}
          onDamaged={from.onDamaged}
        />
        <Inline style={styles.buttons}>
          {viewer.zoomedIn && (
            <IconButton
              {...ON_CANVAS}
              icon={Scan}
              label={t('drawing.tools.fit')}
              onPress={viewer.fitDrawing}
            />
          )}
          <IconButton
            {...ON_CANVAS}
            icon={Maximize}
            label={t('drawing.open')}
            onPress={() => onOpen(selected)}
          />
        </Inline>
      </View>
      {focus && (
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
  const windowSize = useWindowDimensions();
  const [{ width }, onLayout] = useSize(windowSize);
  const height = Math.round(
    Math.min(width * HEIGHT_TO_WIDTH, windowSize.height * MAX_WINDOW_FRACTION, MAX_HEIGHT),
  );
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
