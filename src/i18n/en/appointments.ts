export const appointments = {
  list: {
    title: 'Appointments',
    subtitle: 'All times are Cairo time',
    upcoming: 'Upcoming',
    past: 'Past',
  },
  empty: {
    none: {
      title: 'No appointments yet.',
      message: 'Choose a doctor and a time, and your visit appears here.',
    },
    upcoming: {
      title: 'Nothing coming up',
      message: 'Your earlier appointments are under Past.',
    },
    past: {
      title: 'No past appointments',
      message: 'Appointments move here once they are over.',
    },
  },
  labels: {
    when: 'When',
    startsIn: 'Starts in',
    heldFor: 'Held for',
    heldUntil: 'Held until',
    needsChange: 'Needs a change',
    fee: 'Fee',
    payment: 'Payment',
    reference: 'Reference',
    reason: 'Reason for the visit',
  },
  paymentStatus: {
    none: 'No receipt sent',
    submitted: 'Checking your receipt',
    confirmed: 'Paid',
    rejected: 'Receipt rejected',
  },
  actions: {
    findDoctor: 'Find a doctor',
    pay: 'Pay {{fee}}',
    resendReceipt: 'Send a new receipt',
    join: 'Join call',
    rejoin: 'Rejoin call',
    joinOpensAt: 'Join opens at {{time}}',
    joinOpensOn: 'Join opens {{time}}',
    chooseAnotherTime: 'Choose another time',
    viewOutcome: 'View outcome',
    bookAgain: 'Book again',
  },
  detail: {
    title: 'Appointment',
    receiptInReview:
      'We’re still checking your receipt. Once we confirm the transfer, we’ll refund you.',
    receiptRejected: 'We couldn’t confirm your receipt. Reason: {{reason}}',
  },
  stages: {
    paymentDue: {
      title: 'Your time is held',
      message:
        'Transfer {{fee}} and send the receipt by {{deadline}}. After that, the time is released.',
    },
    paymentRejected: {
      title: 'We need a new receipt',
      message:
        'Send one by {{deadline}} to keep your time. We couldn’t confirm the last one: {{reason}}',
    },
    inReview: {
      title: 'We’re checking your transfer',
      message:
        'Your time stays held, and we’ll notify you once it’s confirmed. If we can’t confirm it in time for the visit, we’ll cancel and refund you.',
    },
    doctorAbsent: {
      title: '{{doctor}} can’t attend',
      message:
        'We’re sorry. We’re looking for another doctor at the same time. Until {{deadline}} you can also choose another time, or cancel and get back anything you paid.',
      unverifiedMessage:
        'We’re sorry. We’re looking for another doctor at the same time. Until {{deadline}} you can also cancel and get back anything you paid.',
    },
    confirmed: {
      title: 'Your visit is confirmed',
      message:
        'The call opens 10 minutes before the start: {{deadline}}. Find a quiet place with a good signal.',
    },
    joinOpen: {
      title: 'It’s time for your visit',
      message: 'Join now. The call stays open until {{deadline}}.',
    },
    doctorWaiting: {
      title: '{{doctor}} is waiting for you',
      message: 'Join now. The call stays open until {{deadline}}.',
    },
    rejoinOpen: {
      title: 'Your visit is in progress',
      message: 'You can go back to the call until {{deadline}}.',
    },
    joinClosed: {
      title: 'The call has closed',
      message:
        'We’ll update this visit within 24 hours. If your doctor didn’t join, you get a full refund.',
    },
    awaitingOutcome: {
      title: 'Your visit is complete',
      message:
        'The outcome appears in your record once {{doctor}} signs it. You can send messages for 14 days after the visit.',
    },
    outcomeReady: {
      title: 'Your outcome is ready',
      message:
        '{{doctor}} signed it, and it’s in your record. You can send messages for 14 days after the visit.',
    },
    missed: {
      title: 'You missed this visit',
      message:
        '{{doctor}} was waiting 15 minutes after the start and you hadn’t joined, so the fee isn’t refunded. You can send messages for 14 days, or book again.',
    },
    expired: {
      title: 'This hold has ended',
      message:
        'The time was released before a payment was confirmed. You can book again whenever you like.',
    },
    cancelled: {
      title: 'This appointment is cancelled',
      patient_request:
        'You cancelled it. You can book again whenever you like.',
      doctor_absent:
        '{{doctor}} couldn’t attend. We’re sorry, and anything you paid comes back to you.',
      payment_unreviewed:
        'We couldn’t check your transfer in time. We’re sorry, and anything you paid comes back to you.',
      visit_not_held:
        'The visit didn’t take place, so anything you paid comes back to you.',
      account_deleted:
        'This doctor has left Tammeni. We’re sorry, and anything you paid comes back to you.',
    },
  },
  menu: {
    message: 'Message the doctor',
    checkConnection: 'Test camera and connection',
    reschedule: 'Reschedule',
    until: 'Until {{deadline}}',
    cancel: 'Cancel appointment',
    lateReceipt: 'Already transferred?',
    lateReceiptHint: 'Send the receipt and we’ll refund you.',
    absentReceiptHint: 'Send the receipt so that we record your payment.',
  },
  cancel: {
    title: 'Cancel this appointment?',
    unpaid:
      'The time will be released for other patients. If you have already transferred, send the receipt before you cancel.',
    inReview:
      'The time will be released. Once we confirm your transfer, we’ll refund {{fee}}.',
    paid: 'The time will be released, and we’ll refund {{fee}} to an account that you choose.',
    confirm: 'Yes, cancel it',
    keep: 'Keep my appointment',
    done: 'Appointment cancelled',
  },
  changeBlocked: {
    title: 'It’s too close to the visit',
    message:
      'Appointments can be moved or cancelled up to 12 hours before the start, so the time can go to another patient. For this one, that was {{deadline}}.',
    unpaid:
      'You haven’t paid yet, so you can still cancel this hold and book another time.',
    dismiss: 'Got it',
  },
  proposal: {
    summary: 'We suggested another doctor. Open the details to answer.',
    title: 'We suggest another doctor',
    current: 'Booked',
    proposed: 'Suggested',
    experience: 'Experience: {{years}}',
    message:
      'Same time, same fee. If you accept, {{doctor}} can read your health record. If you decline, nothing changes.',
    accept: 'Accept',
    decline: 'Decline',
    accepted: 'Your visit is now with {{doctor}}',
    declined: 'Your appointment stays as it was',
  },
  refund: {
    title: {
      due: 'Refund due',
      sent: 'Refund sent',
    },
    needsDestination: 'Tell us where to send your refund.',
    reminderTitle: 'We owe you {{amount}}',
    waiting: 'Our team will send it, and notify you when it’s on its way.',
    afterVisit: 'Our team will send it after your visit, and notify you.',
    sentAt: 'We sent it {{time}}.',
    addDestination: 'Add an account',
    changeDestination: 'Change account',
    destinationSaved: 'Account saved',
  },
  reschedule: {
    title: 'Reschedule',
    offline: 'You’re offline. You can reschedule once you reconnect.',
    current: 'Current time',
    paidNote: 'Your payment moves with you. There is nothing more to pay.',
    unpaidNote:
      'The fee stays the same, and the deadline to pay is not extended.',
    lastChange:
      'This time is less than 12 hours away, so you can’t move it again.',
    choose: 'Choose a new time',
    confirm: 'Move to {{time}}',
    done: 'Appointment moved',
    closedTitle: 'This appointment can no longer be moved',
    closedMessage: 'Open it to see where it stands.',
  },
} as const;
