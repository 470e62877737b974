import type { JobPlan } from '../jobs/records';
import type { Machine } from './records';

const TAG_LENGTH = 3;
const PLAIN_STEM = /^[A-Z0-9][A-Z0-9_-]*$/;
/** Most controls run Windows or DOS, where these name a device whatever the extension. */
const DEVICE_NAME = /^(CON|PRN|AUX|NUL|COM\d|LPT\d)$/;

/**
 * The name of a job's program on a machine: the job number, where the control can take it whole.
 * Otherwise it is the number's end and a tag, so that a shortened name never reads as another job's
 * number. Each later `attempt` gives another name, for when one is taken.
 */
export function programFileName(
  job: Pick<JobPlan, 'jobNo' | 'programKey'>,
  machine: Pick<Machine, 'fileExtension' | 'fileNameLength'>,
  attempt = 0,
): string {
  const jobNo = job.jobNo.normalize('NFKC').trim().toUpperCase();
  const fits =
    jobNo.length <= machine.fileNameLength && PLAIN_STEM.test(jobNo) && !DEVICE_NAME.test(jobNo);
  const stem =
    fits && attempt === 0
      ? jobNo
      : taggedStem(jobNo, tagFor(job.programKey, attempt), machine.fileNameLength);
  return `${stem}.${machine.fileExtension}`;
}

function tagFor(programKey: string, attempt: number): string {
  const number = (parseInt(programKey.slice(0, 8), 16) + attempt) % 36 ** TAG_LENGTH;
  return number.toString(36).toUpperCase().padStart(TAG_LENGTH, '0');
}

/** Keeps the end of the number, which is where a shop's jobs differ. */
function taggedStem(jobNo: string, tag: string, length: number): string {
  const unaccented = jobNo.normalize('NFD').replace(/\p{M}/gu, '');
  const words = unaccented.match(/[A-Z0-9]+/g) ?? ['JOB'];
  const stem = `${words.join('-')}_${tag}`.slice(-length);
  // An FTP server can take a leading hyphen for an option.
  return stem.replace(/^-/, '');
}
