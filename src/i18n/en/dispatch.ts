export const dispatch = {
  sendTo: 'Send to {{machine}}',
  chooseMachine: 'Choose a machine',
  anotherMachine: 'Another machine',
  sendAgain: 'Send again',
  backToJob: 'Back to the job',
  retryUnavailable: 'You can retry once {{machine}} is online.',
  machine: {
    online: 'Online',
    offline: 'Offline',
    yourDefault: 'your default',
    needs: {
      plasma: 'this job needs plasma',
      flame: 'this job needs flame',
      laser: 'this job needs laser',
    },
    wrongControl: 'runs {{has}}, and this program is for {{needs}}',
    offlineSince: 'offline since {{time}}',
    neverSeen: 'has never been connected',
    noneTitle: 'No machine can take this job now',
    noneText:
      'Check that the machine and the gateway PC are on. If the program goes by USB stick, you can still report the cut.',
  },
  hold: {
    operatorsOnly: "Only this workshop's operators can send a job.",
    plateUnsynced: 'Your plate entry is on its way to the server. You can send once it is there.',
    plateRefused: 'The server refused your plate entry. Put that right before sending.',
  },
  steps: {
    queued: 'Queued',
    sent: 'Sent',
    acknowledged: 'Acknowledged',
    failed: 'Failed',
    pickedUp: 'Picked up in the workshop',
    verified: 'Read back and verified',
  },
  waiting: {
    title: 'Sending to {{machine}}',
    secondsLeft: '{{seconds}} s left',
    timeLeft: 'Time left',
    mayLeave: 'Sending goes on if you leave this screen.',
    timeUp: 'The time is up. Asking the server how it ended.',
    offline: 'This phone is offline. The result will show when the network returns.',
  },
  stored: {
    title: 'Stored on {{machine}} as\n{{fileName}}',
    text: 'Load and start it at the machine.',
  },
  notPickedUp: 'Nothing in the workshop picked it up. Check that the gateway PC is on, then retry.',
  failure: {
    noAnswer: {
      title: 'Machine did not acknowledge',
      advice: 'Check that {{machine}} is on and connected, then retry.',
    },
    linkLost: {
      title: 'The link to the machine failed',
      advice: 'Check that {{machine}} is on and its network cable is in, then retry.',
    },
    storageFull: {
      title: "The machine's storage is full",
      advice: 'Delete old programs from {{machine}}, then retry.',
    },
    writeDenied: {
      title: 'The machine refused the file',
      advice: 'The program folder on {{machine}} is read-only or full. Put that right, then retry.',
    },
    corrupted: {
      title: 'The file arrived damaged',
      advice: 'It was not stored. Retry, and tell IT if it happens again.',
    },
    nameTaken: {
      title: 'The file name is taken',
      advice:
        '{{machine}} has a different {{fileName}}. Do not run it. Rename or delete it, then retry.',
    },
    programUnavailable: {
      title: 'The program could not be fetched',
      advice: 'Nothing was stored. Retry, and tell the office if it happens again.',
    },
  },
  resend: {
    title: 'Send this job again?',
    accept: 'Resend to {{machine}}',
    isOn: '{{fileName}} is already on {{machineCode}}.',
    mayBeOn: '{{fileName}} may already be on {{machineCode}}.',
    elsewhere: 'Delete it there, so that this job is not cut twice.',
    sameMachine: 'Sending again puts it back if it was deleted.',
  },
  held: {
    title: 'Program files',
    verified: 'Stored',
    unverified: 'May be there',
    cutOnce: 'Cut this job on one machine only, and delete the other copies.',
  },
};
