import { useNavigation } from '@react-navigation/native';
import type { JobView } from '@/hooks';
import { useJobArtwork } from '@/hooks/useArtwork';
import { DrawingFrame } from './DrawingFrame';
import { useKeepAwake } from './useKeepAwake';

export function JobDrawing({ view: { job, lines } }: { view: JobView }) {
  const navigation = useNavigation();
  useKeepAwake();
  return (
    <DrawingFrame
      key={job.id}
      name={job.jobNo}
      from={useJobArtwork(job)}
      lines={lines}
      onOpen={selected => navigation.navigate('Drawing', { jobId: job.id, ...selected })}
    />
  );
}
