import { useNavigation } from '@react-navigation/native';
import type { JobView } from '@/hooks';
import { useJobArtwork } from '@/hooks/useArtwork';
import { DrawingFrame } from './DrawingFrame';

export function JobDrawing({ view: { job, lines } }: { view: JobView }) {
  const navigation = useNavigation();
  return (
    <DrawingFrame
      key={job.id}
      name={job.jobNo}
      from={useJobArtwork(job)}
      lines={lines}
      onOpen={line => navigation.navigate('Drawing', { jobId: job.id, partId: line?.part.id })}
    />
  );
}
