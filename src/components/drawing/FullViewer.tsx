import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/components/common';
import { colors } from '@/constants';
import type { Artwork, ArtworkLoad } from '@/hooks/useArtwork';
import { ArtworkView } from './ArtworkView';
import { selectPart } from './focus';
import type { Size } from './geometry/camera';
import { Pending } from './Pending';
import { useSize } from './stage/useSize';
import { BAR_HEIGHT } from './tools/Bar';
import { FocusPanel } from './tools/FocusPanel';
import { PartFinder } from './tools/PartFinder';
import type { PartLine } from './tools/PartPanel';
import { TitleBar, type TitleProps } from './tools/TitleBar';
import { ToolBar } from './tools/ToolBar';
import { useViewer } from './useViewer';

/** In a landscape window lower than this, a card along the bottom would cover the whole drawing. */
const MIN_HEIGHT_FOR_BOTTOM_CARD = 520;
const SIDE_CARD_WIDTH = 330;

interface Props extends TitleProps {
  from: ArtworkLoad;
  lines: PartLine[];
  /** The part to select on opening, and the index among its pieces. */
  partId?: string;
  pieceIndex?: number;
}

function LiveViewer({ artwork, size, ...props }: Props & { artwork: Artwork; size: Size }) {
  const { from, lines, partId, pieceIndex, ...titleProps } = props;
  const viewer = useViewer(artwork);
  const insets = useSafeAreaInsets();
  const toolBarHeight = BAR_HEIGHT + insets.bottom;
  const [footer, onFooterLayout] = useSize({ width: size.width, height: toolBarHeight });
  const hasSideCard = size.height < Math.min(size.width, MIN_HEIGHT_FOR_BOTTOM_CARD);

  const selectInitialPart = useEffectEvent(() => {
    const lineIndex = lines.findIndex(({ part }) => part.id === partId);
    if (lineIndex >= 0) viewer.setFocus(selectPart(lineIndex, artwork, pieceIndex));
  });
  useEffect(() => selectInitialPart(), [partId, pieceIndex]);
  const selectLine = (lineIndex: number) => viewer.setFocus(selectPart(lineIndex, artwork));

  return (
    <>
      <ArtworkView
        {...{ artwork, viewer, ...size }}
        name={titleProps.title}
        inPage={false}
        top={BAR_HEIGHT + insets.top}
        right={hasSideCard && viewer.focus ? SIDE_CARD_WIDTH + insets.right : 0}
        bottom={hasSideCard ? toolBarHeight : footer.height}
        onDamaged={from.onDamaged}
      />
      <TitleBar
        {...titleProps}
        action={lines.length > 1 && <PartFinder lines={lines} onPick={selectLine} />}
      />
      <View onLayout={onFooterLayout} style={styles.footer}>
        <ScrollView
          bounces={false}
          style={[
            styles.card,
            hasSideCard ? [styles.sideCard, { marginRight: insets.right }] : layout.column,
          ]}
        >
          <FocusPanel drawing={artwork} lines={lines} viewer={viewer} />
        </ScrollView>
        <ToolBar artwork={artwork} viewer={viewer} />
      </View>
    </>
  );
}

/** A drawing on the whole screen, with the tools. */
export function FullViewer(props: Props) {
  const { from, title, subtitle, onClose } = props;
  const [size, onLayout] = useSize(useWindowDimensions());
  return (
    <View onLayout={onLayout} style={styles.screen}>
      {from.data ? (
        <LiveViewer {...props} artwork={from.data} size={size} />
      ) : (
        <>
          <TitleBar title={title} subtitle={subtitle} onClose={onClose} />
          <Pending from={from} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.canvas },
  footer: { flexShrink: 1, pointerEvents: 'box-none' },
  // On a phone, a ScrollView's default flexGrow would stretch the footer over the whole drawing.
  card: { flexGrow: 0 },
  sideCard: { alignSelf: 'flex-end', width: SIDE_CARD_WIDTH },
});
