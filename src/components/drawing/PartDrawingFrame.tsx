import { useNavigation } from '@react-navigation/native';
import type { Part } from '@core/jobs/records';
import { usePartArtwork } from '@/hooks/useArtwork';
import { DrawingFrame } from './DrawingFrame';

/** Shows nothing for a part that is known only from a list. */
export function PartDrawingFrame({ part }: { part: Part }) {
  const navigation = useNavigation();
  const artwork = usePartArtwork(part);
  if (part.drawingKey === null) return null;
  return (
    <DrawingFrame
      key={part.id}
      name={part.partNo}
      from={artwork}
      lines={[{ part }]}
      onOpen={() => navigation.navigate('PartDrawing', { partId: part.id })}
    />
  );
}
