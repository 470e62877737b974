import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Artwork } from '@/hooks/useArtwork';
import type { Frame } from './geometry/camera';
import type { Lens } from './geometry/lens';
import { Scene } from './layers/Scene';
import { PictureSheet } from './stage/PictureSheet';
import { Stage } from './stage/Stage';
import { useHasPainted } from './useHasPainted';
import type { Viewer } from './useViewer';

interface Props extends Frame {
  artwork: Artwork;
  viewer: Viewer;
  /** The job's or the part's number. */
  name: string;
  inPage: boolean;
  onDamaged(): void;
}

/** A nest, a part or a picture on the stage. */
export function ArtworkView({ artwork, viewer, name, onDamaged, ...frame }: Props) {
  const { t } = useTranslation();
  const { focus, layers, turned } = viewer;
  const { bounds, picture } = artwork;
  // The geometry is painted first. Text layout and gesture handlers follow one frame later.
  const hasPainted = useHasPainted();
  const paint = useCallback(
    (lens: Lens) => (
      <Scene drawing={artwork} lens={lens} focus={focus} layers={layers} showText={hasPainted} />
    ),
    [artwork, focus, layers, hasPainted],
  );
  return (
    <Stage
      // Turning changes the camera's coordinate system, so the stage restarts at the fitted view.
      key={String(turned)}
      {...frame}
      {...viewer.stageProps}
      bounds={bounds}
      label={t('drawing.of', { name })}
      hasMinimap={!frame.inPage && artwork.plate !== null}
      interactive={hasPainted}
      paint={picture ? undefined : paint}
    >
      {picture && (
        <PictureSheet picture={picture} bounds={bounds} turned={turned} onDamaged={onDamaged} />
      )}
    </Stage>
  );
}
