export const reminders = {
  switch: 'Notifications',
  switchNote: 'When a stage starts, and before your time runs out.',
  channel: 'Stages and reminders',
  denied: 'This phone does not allow notifications from the app. Allow them in its settings, then come back.',
  openSettings: 'Open phone settings',
  title: '{{crop}}: {{duration}} left',
  owed: {
    seal: 'Seal your entry to be in the sale.',
    reveal: 'Open the app so that your entry is opened in time.',
    grade: 'Grade your neighbours’ sacks.',
    vote: 'Look at the bids and vote.',
    record: 'Record the weight you delivered.',
    confirm: 'A neighbour is waiting for you to confirm a weight.',
    unsent: 'Your work is not sent yet. Find a signal and open the app.',
  },
} as const;
