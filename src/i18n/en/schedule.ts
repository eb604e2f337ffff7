export const schedule = {
  title: 'Schedule',
  counts: { today: 'Today', week: 'This week', toSign: 'To sign' },
  scopes: { upcoming: 'Upcoming', to_sign: 'To sign', past: 'Past' },
  laterToday: 'Later today',
  waiting: 'Waiting',
  absent: 'Can’t attend',
  unsigned: 'Not signed yet',
  join: 'Join call',
  rejoin: 'Rejoin call',
  openVisit: 'Visit and record',
  healthRecord: 'Health record',
  noReason: 'No reason given',
  empty: {
    upcoming: {
      title: 'No upcoming visits',
      message:
        'When a patient books one of your free times, the visit appears here.',
    },
    to_sign: {
      title: 'Nothing to sign',
      message: 'Visits that still need a signed outcome appear here.',
    },
    past: {
      title: 'No past visits',
      message: 'Visits appear here once they are over.',
    },
    setHours: 'Set your hours',
    unverified: {
      title: 'Patients can’t book you yet',
      message:
        'Your visits appear here once our team has verified your credentials.',
      action: 'Open your profile',
    },
  },
  visit: {
    title: 'Visit',
    message: 'Message the patient',
    when: 'When',
    length: 'Length',
    reference: 'Reference',
    reason: 'Reason for the visit',
    joinOpensAt: 'Join opens at {{time}}',
    joinOpensOn: 'Join opens {{time}}',
    notices: {
      unpaid:
        'The time is held. The visit is confirmed once the patient’s transfer is.',
      waiting: 'The patient is waiting in the call.',
      absent:
        'You told us you can’t attend. Our team is arranging another doctor or a refund.',
      patientNotJoined:
        'The patient hasn’t joined. If you are in the call at {{time}} or later, you can mark a no-show.',
      held: 'When you have finished, mark the visit as completed and write its outcome.',
      toSign: 'The patient is waiting for your signed outcome.',
      noShow: 'The patient didn’t join this visit.',
      cancelled: 'This visit was cancelled.',
      expired: 'The patient didn’t pay in time, so the time was released.',
    },
    complete: {
      action: 'Mark as completed',
      title: 'Is the visit over?',
      message:
        'Neither of you can rejoin the call afterwards. Messages stay open for 14 days.',
      confirm: 'Yes, it’s completed',
      done: 'Visit completed',
    },
    'no-show': {
      action: 'Mark as no-show',
      title: 'The patient didn’t come?',
      message:
        'The visit closes, the patient is told, and the fee is not refunded.',
      confirm: 'Yes, mark as no-show',
      done: 'Marked as a no-show',
    },
    absence: {
      action: 'I can’t attend',
      title: 'You can’t attend this visit?',
      message:
        'We tell the patient now and offer another doctor, a new time or a refund. This can’t be undone.',
      confirm: 'Yes, I can’t attend',
      done: 'We have told the patient',
    },
    outcome: 'This visit’s outcome',
    outcomeSigned: 'You signed this outcome. It is in the patient’s record.',
    writeOutcome: 'Write the outcome',
    continueDraft: 'Continue the draft',
    writeCorrection: 'Write a correction',
    recordEmpty: 'No outcomes from other visits yet.',
    recordNotShared: 'Record not shared',
    recordNotSharedMessage:
      'The patient chooses who reads their record. You can still hold the visit and sign its outcome.',
    showMore: 'Show earlier outcomes',
  },
  editor: {
    title: 'Write the outcome',
    correctionTitle: 'Write a correction',
    correctionNotice:
      'The signed outcome stays in the record, and is marked as superseded once you sign this one.',
    originalNotShared:
      'The record isn’t shared with you, so the earlier text isn’t shown. Write the whole outcome again, with every medicine.',
    medicineNumber: 'Medicine {{position, number}}',
    drug: 'Medicine name',
    dosePlaceholder: 'e.g. 5 mg, once a day',
    durationPlaceholder: 'e.g. 30 days',
    addMedicine: 'Add a medicine',
    removeMedicine: 'Remove medicine {{position, number}}',
    saveStatus: {
      empty: 'Only you can see the draft. It saves as you type.',
      saving: 'Saving…',
      saved: 'Draft saved',
      local: 'Saved on this phone only, for now.',
    },
    offline: 'You’re offline. Keep writing: the draft is saved on this phone.',
    preview: 'Preview',
    discard: 'Discard the draft',
    discardTitle: 'Discard this draft?',
    discardMessage:
      'What you wrote here is deleted. Signed outcomes are not affected.',
    discardConfirm: 'Yes, discard it',
    lockedTitle: 'This outcome is signed',
    lockedMessage:
      'A signed outcome can’t be edited. To change it, write a correction.',
  },
  preview: {
    title: 'Preview',
    notice:
      'This is what the patient will see. Once signed, it can’t be edited.',
    correctionNotice:
      'Once signed, this correction replaces the earlier outcome and can’t be edited.',
    changed:
      'This draft was changed on another device. Read it again before you sign.',
    sign: 'Sign',
    confirmTitle: 'Sign this outcome?',
    confirmMessage:
      'It is locked and added to the patient’s record, with your name and syndicate number.',
    confirm: 'Sign and publish',
    signed: 'Outcome signed',
  },
} as const;
