export const offline = {
  unsynced: '{{count}} unsynced',
  allSynced: 'Everything is synced',
  about:
    'What you save with no network waits here, and is sent by itself when the network returns.',
  syncNow: 'Sync now',
  stillWaiting: 'The server did not answer. Your work is kept, and will be sent by itself.',
  kinds: {
    confirmDataTransfer: 'Data transfer',
    submitCutReport: 'Cut report',
    submitProcessReport: 'Process report',
    submitInspection: 'Inspection',
  },
  states: { pending: 'Pending', failed: 'Failed', synced: 'Synced' },
  plate: 'Heat {{heatNo}} · Plate {{plateId}} · {{thickness}}',
  savedAt: 'Saved {{time}}',
  heldBack: 'This waits for a failed entry above, which it depends on.',
  inDoubt:
    'Sent, with no answer yet. The server may have it, so it cannot be edited. It will not count twice.',
  edit: 'Edit',
  keepTheirs: 'Keep theirs and send my reports',
  discard: {
    action: 'Discard',
    question: 'Discard this entry?',
    keep: 'Keep it',
    lost: 'It will never be sent, and cannot be brought back.',
    inDoubt: 'It may have reached the server already. Discarding it here does not take it back.',
  },
  damaged: {
    title: 'A saved entry cannot be read',
    text: 'Your other entries are not affected. Check your recent work, and enter again what is missing.',
  },
  download: {
    title: 'Jobs on this phone',
    action: 'Download jobs for offline use',
    about: "Saves the workshop's open jobs with their drawings, so that they open with no network.",
    progress: 'Saved {{saved}} of {{total}} jobs',
    done_one: '{{count}} job will open offline.',
    done_other: '{{count}} jobs will open offline.',
    leftOut_one: '{{count}} job does not fit the drawing cache. Raise its limit in Settings.',
    leftOut_other: '{{count}} jobs do not fit the drawing cache. Raise its limit in Settings.',
  },
};
