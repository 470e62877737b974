import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

interface Props extends TitleProps {
  from: ArtworkLoad;
  lines: PartLine[];
  /** The part to fly to on opening. */
  partId?: string;
}

function LiveViewer({ artwork, size, ...props }: Props & { artwork: Artwork; size: Size }) {
  const { from, lines, partId, ...title } = props;
  const viewer = useViewer(artwork);
  const insets = useSafeAreaInsets();
  const [dock, onDockLayout] = useSize({ width: size.width, height: BAR_HEIGHT + insets.bottom });

  const find = (order: number) => viewer.show(selectPart(order, artwork));
  const findById = useEffectEvent((id: string | undefined) => {
    const order = lines.findIndex(({ part }) => part.id === id);
    if (order >= 0) find(order);
  });
  useEffect(() => findById(partId), [partId]);

  return (
    <>
      <ArtworkView
        {...{ artwork, viewer, ...size }}
        name={title.title}
        inPage={false}
        top={BAR_HEIGHT + insets.top}
        bottom={dock.height}
        onDamaged={from.onDamaged}
      />
      <TitleBar
        {...title}
        action={lines.length > 1 && <PartFinder lines={lines} onPick={find} />}
      />
      <View onLayout={onDockLayout} style={styles.passThrough}>
        <View style={[layout.column, styles.passThrough]}>
          <FocusPanel drawing={artwork} lines={lines} viewer={viewer} />
        </View>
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
  passThrough: { pointerEvents: 'box-none' },
});
