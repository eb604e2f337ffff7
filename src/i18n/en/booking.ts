export const booking = {
  title: 'Confirm booking',
  offline: 'You’re offline. You can confirm once you reconnect.',
  when: 'Cairo time',
  changeTime: 'Change time',
  visitLength: 'Video visit',
  fee: 'Fee',
  reason: {
    label: 'Reason for the visit',
    placeholder: 'What’s bothering you, and since when?',
    hint: 'Only your doctor reads this.',
  },
  tooCloseToChange:
    'This time is less than 12 hours away. Once you pay, it can’t be moved or cancelled.',
  terms: {
    payment:
      'You pay by transfer in the next step. We hold the time until {{deadline}}.',
    change: 'Move or cancel for free up to 12 hours before the start.',
    recordAccess:
      '{{doctor}} will be able to read your health record. You can stop this at any time.',
  },
  confirm: 'Confirm and hold this time',
  confirmNewFee: 'Confirm for {{fee}}',
  chooseAnotherTime: 'Choose another time',
  viewAppointments: 'View my appointments',
  freeTimes: 'Free times',
} as const;
