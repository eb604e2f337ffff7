export const payment = {
  title: 'Payment',
  offline: 'You’re offline. You can send the receipt once you reconnect.',
  progress: {
    booked: 'Booked',
    transfer: 'Transfer',
    review: 'Review',
    confirmed: 'Confirmed',
  },
  methods: {
    instapay: 'InstaPay',
    wallet: 'Wallet',
    bank: 'Bank',
  },
  receivingAddress: {
    instapay: 'InstaPay',
    wallet: 'Wallet number',
    bank: 'Account',
  },
  ownAddress: {
    instapay: 'Your InstaPay address or number',
    wallet: 'Your wallet number',
    bank: 'Your account number or IBAN',
  },
  heldUntil: 'Your time is held until {{deadline}}',
  rejected: {
    title: 'We couldn’t confirm your receipt',
    message: 'Reason: {{reason}}',
  },
  expired: {
    title: 'This time is no longer held',
    message:
      'Don’t transfer anything now. If you already did, send the receipt and we’ll refund you.',
  },
  doctorAbsent: {
    message:
      'Don’t transfer until you have chosen another time or accepted another doctor. If you already did, send the receipt.',
  },
  transfer: {
    title: 'Send the transfer',
    pastTitle: 'How you sent it',
    method: 'Transfer method',
    amount: 'Amount',
    reference: 'Reference',
    holder: 'The account is in the name of {{name}}.',
    referenceHint: 'Write the reference in the transfer’s note.',
    walletHint:
      'Wallet transfers carry no note, so we match yours by your number.',
  },
  receipt: {
    title: 'Add the receipt',
    label: 'Receipt',
    prompt: 'Choose a screenshot or take a photo',
    senderHint: 'The one you sent the money from.',
    missing: 'Add the receipt of your transfer first.',
    submit: 'Send receipt',
    uploading: 'Uploading the receipt',
    sender: 'Sent from',
    sentAt: 'Receipt sent',
  },
  hours: {
    title: 'We confirm it',
    dayRange: '{{first}}–{{last}}',
    schedule:
      'We check transfers {{days}}, {{opening}}–{{closing}} Cairo time.',
    open: 'Open now',
    closed: 'Closed now. We’re back {{time}}.',
  },
  lateConfirmation: {
    title: 'We can’t confirm a transfer before this time',
    message:
      'Our team is back {{time}}. Without a confirmed payment the visit can’t start, so choose a later time before you pay.',
    switch: 'Switch to {{time}}',
    switchTitle: 'Switch to {{time}}?',
    moveMessage:
      'Your fee and reference stay the same, and so does the deadline to pay.',
    rebookMessage:
      'This time is too close to move. We’ll release it, and you confirm the later one.',
    confirm: 'Switch time',
  },
  result: {
    submitted: {
      title: 'We have your receipt',
      message:
        'Your time stays held while we check the transfer. We’ll notify you when it’s confirmed.',
    },
    confirmed: {
      title: 'Payment confirmed',
      message: 'Your visit with {{doctor}} is {{time}}.',
    },
    refundReview: {
      title: 'We have your receipt',
      message:
        'This appointment is no longer booked. Once we confirm the transfer, we’ll refund you.',
    },
    refund: {
      title: 'Your payment is confirmed for a refund',
      message:
        'This appointment is no longer booked. Open it to follow your refund.',
    },
    nothingDue: {
      title: 'Nothing to pay',
      message:
        'This appointment was cancelled, so don’t transfer anything for it.',
    },
    viewAppointment: 'View appointment',
  },
  refundDestination: {
    title: 'Where should we send it?',
    message: 'Give us an account in your name. We use it only for refunds.',
    method: 'Send it by',
  },
} as const;
