export const staff = {
  offline: 'You’re offline. Decisions need a connection.',
  reject: 'Reject',
  nextItem: 'Next in the queue',
  backToQueues: 'Back to the queues',
  home: {
    title: 'Operations',
    settings: 'Settings',
    queueLabel: '{{title}}, {{itemCount, number}} waiting',
    nothingWaiting: 'Nothing waiting',
    soonestPayment: 'Most urgent receipt',
  },
  lookup: {
    placeholder: 'Find by reference',
    emptyTitle: 'No appointment found',
    emptyMessage: 'Enter the whole reference, as the patient sees it.',
  },
  queues: {
    payment: {
      title: 'Payments',
      description: 'Receipts to review',
      order: 'Soonest visit first',
      emptyTitle: 'No receipts waiting',
      emptyMessage: 'A receipt appears here as soon as a patient sends it.',
    },
    verification: {
      title: 'Verification',
      description: 'Licenses to check',
      order: 'Oldest application first',
    },
    refund: {
      title: 'Refunds',
      description: 'Money to send back',
      order: 'Oldest first',
      emptyTitle: 'No refunds due',
      emptyMessage: 'To open one, find the appointment by its reference.',
    },
    reassignment: {
      title: 'Reassign',
      description: 'Visits needing a doctor',
      order: 'Absent doctors first, then by time',
      emptyTitle: 'No upcoming visits',
      emptyMessage: 'When a doctor can’t attend, the visit heads this list.',
    },
  },
  fields: {
    amount: 'Amount',
    amountDue: 'Amount due',
    doctor: 'Doctor',
    fee: 'Fee',
    method: 'Method',
    opened: 'Opened',
    patient: 'Patient',
    phone: 'Patient’s phone',
    reference: 'Reference',
    sender: 'From',
    sent: 'Sent',
    syndicateNumber: 'Syndicate number',
    visit: 'Visit',
  },
  reason: {
    label: 'Reason',
    hint: 'It is sent exactly as written.',
    presetsLabel: 'Ready-made reasons',
    presets: {
      unreadableReceipt: {
        label: 'Unreadable',
        text: 'We can’t read the receipt, please send a clearer image',
      },
      transferNotFound: {
        label: 'Not received',
        text: 'We can’t find this transfer, please check the account you sent it to',
      },
      wrongAmount: {
        label: 'Wrong amount',
        text: 'The amount you sent doesn’t match the fee',
      },
      reusedReceipt: {
        label: 'Already used',
        text: 'This receipt was already used for another booking',
      },
      unreadableLicense: {
        label: 'Unreadable',
        text: 'We can’t read the license, please send a clearer photo',
      },
      detailsMismatch: {
        label: 'Details differ',
        text: 'The name or the specialty doesn’t match the license',
      },
      numberNotFound: {
        label: 'Number not found',
        text: 'We can’t find this number in the syndicate’s register',
      },
      expiredLicense: {
        label: 'Expired',
        text: 'The license has expired, please send a valid one',
      },
      suspendedLicense: {
        label: 'Suspended',
        text: 'The syndicate has suspended this registration',
      },
    },
  },
  payment: {
    title: 'Payment',
    position: 'Payment {{position, number}} of {{total, number}}',
    receipt: 'Receipt image',
    attempt: 'Attempt {{attemptNumber, number}}',
    visitStartsIn: 'The visit starts in {{duration}}',
    visitStarted: 'The visit is due now',
    visitEnded: 'The booking has ended',
    refundNotice:
      'Confirming the transfer opens a refund. It doesn’t bring the visit back.',
    visit: {
      confirm: 'Confirm payment',
      confirmed: 'Payment confirmed',
      rejectMessage: 'The patient sees your reason and can send a new receipt.',
    },
    refund: {
      confirm: 'Confirm and refund',
      confirmed: 'Payment confirmed and refund opened',
      rejectMessage: 'The patient sees your reason, and no refund is opened.',
    },
    rejectTitle: 'Reject this receipt?',
    rejectConfirm: 'Reject receipt',
    rejected: 'Receipt rejected',
    reviewed: {
      confirmed: 'This payment has been confirmed.',
      rejected: 'This receipt has been rejected.',
    },
    status: {
      submitted: 'To review',
      confirmed: 'Received',
      rejected: 'Rejected',
    },
  },
  doctor: {
    title: 'Credentials',
    search: 'Name or syndicate number',
    syndicateCaption: 'Syndicate no. {{number}}',
    compare: 'Compare with the license',
    publicProfile: 'What patients see',
    lists: {
      pending_review: 'Waiting',
      verified: 'Verified',
      rejected: 'Rejected',
    },
    status: {
      submitted: 'Applied: {{timeAgo}}',
      verified: 'Verified',
      rejected: 'Rejected',
      revoked: 'Revoked',
    },
    empty: {
      pending_review: {
        title: 'No applications waiting',
        message: 'A doctor appears here after sending their credentials.',
      },
      verified: {
        title: 'No verified doctors yet',
        message: 'The doctors you approve are listed here.',
      },
      rejected: {
        title: 'No rejected applications',
        message: 'Rejected and revoked doctors stay here until they resubmit.',
      },
      search: {
        title: 'No doctor found',
        message: 'Check the name or number, or look in another list.',
      },
    },
    duplicate: {
      badge: 'Duplicate number',
      title: 'Duplicate syndicate number',
      verified: '{{doctor}} is already verified with this number.',
      pending: '{{doctor}} has also applied with this number.',
      open: 'Open the other account',
    },
    approve: {
      action: 'Approve',
      title: 'Approve {{doctor}}?',
      message:
        'Patients will be able to find and book this doctor. Check the number in the syndicate’s register first.',
      confirm: 'Approve doctor',
      saved: 'Doctor approved',
    },
    reject: {
      title: 'Reject this application?',
      message: 'The doctor sees your reason and can send it again.',
      confirm: 'Reject application',
      saved: 'Application rejected',
    },
    revoke: {
      action: 'Revoke verification',
      title: 'Revoke this verification?',
      message: 'The doctor is hidden and loses calls, messages and records.',
      consequences:
        'Unpaid holds expire, and paid visits move to Reassign. Upcoming appointments: {{appointmentCount, number}}.',
      confirm: 'Revoke now',
      saved: 'Verification revoked',
    },
  },
  refund: {
    title: 'Refund',
    transfer: 'Transfer to the patient',
    originalPayment: 'Original payment',
    visitNotHeld: 'The visit was paid for and didn’t take place.',
    ready: 'Ready to send',
    noDestination: 'No account yet',
    noDestinationMessage:
      'The patient hasn’t said where to send the money. Their phone number is on the appointment.',
    deferred: 'Don’t send it yet',
    deferredMessage:
      'The visit is still booked, and a cancellation would raise this amount. It joins the refund queue when the visit ends.',
    destinationChanged: 'The patient changed the account',
    destinationChangedMessage:
      'If you already sent the money, don’t send it again. Mark it as sent and choose the account you used.',
    waitingForDestination: 'Waiting for the patient',
    markSent: 'Mark as sent',
    confirmTitle: 'Did you send {{amount}}?',
    confirmMessage:
      'We’ll tell the patient that the money was sent. This can’t be undone.',
    sentTo: 'Which account did you send it to?',
    currentDestination: 'Latest account',
    replacedDestination: 'Earlier account',
    unlistedDestination: 'An account not listed here',
    unlistedDestinationHint:
      'The refund will show no account. Call the patient to say where it went.',
    confirm: 'Yes, I sent it',
    marked: 'Refund marked as sent',
    sentAt: 'Sent on {{time}}',
    status: { due: 'Refund due', sent: 'Refund sent' },
  },
  openRefund: {
    title: 'Open a refund',
    message:
      'A payment can be refunded once. The appointment itself doesn’t change.',
    overpaymentMessage:
      'The visit is still booked, so enter only what was sent above the fee. It’s refunded after the visit, or together with the fee if the visit is cancelled.',
    amount: 'Amount in EGP',
    amountHint: 'The fee was {{fee}}.',
    reasonPlaceholder: 'For example: the call never worked',
    confirm: 'Open refund',
    opened: 'Refund opened',
  },
  appointment: {
    title: 'Appointment',
    open: 'Open the appointment',
    openDescription: 'Phone number, receipts and refunds',
    call: 'Call the patient',
    callFailed: 'This device can’t make calls. Copy the number instead.',
    payments: 'Receipts and refunds',
    noPayments: 'The patient hasn’t sent a receipt.',
  },
  reassignment: {
    doctorAbsent: 'Doctor can’t attend',
    doctorAbsentMessage:
      'Propose another doctor. The patient can also cancel with a refund.',
    candidates: 'Doctors free at this time',
    moreCandidates: 'Show more doctors',
    noCandidates: 'No other doctor of this specialty is free at this time.',
    propose: 'Propose',
    proposeLabel: 'Propose {{doctor}}',
    confirmTitle: 'Propose this doctor?',
    confirmMessage:
      'The doctor changes only if the patient accepts. The time and the fee of {{fee}} stay the same.',
    send: 'Send proposal',
    sent: 'Proposal sent',
    proposed: {
      title: 'Waiting for the patient',
      message: 'We proposed {{doctor}}.',
    },
    accepted: {
      title: 'Proposal accepted',
      message: 'The visit moved to {{doctor}}.',
    },
    declined: {
      title: 'Proposal declined',
      message: 'The patient declined {{doctor}}.',
    },
    closed: {
      title: 'Proposal closed',
      message: 'The proposal of {{doctor}} closed without an answer.',
    },
  },
} as const;
