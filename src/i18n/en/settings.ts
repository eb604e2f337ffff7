export const settings = {
  title: 'Settings',
  subtitle: 'Your account and preferences',
  completeProfile: 'Complete your profile',
  completeProfileHint: 'Needed before your first booking',
  editProfile: 'Edit profile',
  changeRole: 'Change account type',
  roles: { patient: 'Patient', doctor: 'Doctor' },
  sections: {
    preferences: 'Preferences',
    privacy: 'Your data',
    account: 'Account',
  },
  language: 'Language',
  languageNames: { ar: 'العربية', en: 'English' },
  languageRestart: 'The app restarts to change the language.',
  connectionCheck: 'Check camera and connection',
  careTeam: 'Who can see my record',
  exportData: 'Export my data',
  exporting: 'Preparing your file',
  accountId: 'Account ID',
  accountIdHint: 'Copy it when our team asks for it',
  version: 'Version {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    confirm: 'Yes, sign out',
    message:
      'Everything saved on this phone is removed, including unsent messages and drafts. Your account stays as it is.',
  },
  privacy: {
    title: 'Privacy',
    collected: {
      title: 'What we keep',
      body: 'Your name, date of birth, sex and mobile number, your bookings and receipts, your messages, and the outcomes your doctors sign. Calls are not recorded.',
    },
    careTeam: {
      title: 'Who sees your record',
      body: 'Only the doctors on your care team. Booking adds a doctor to it, and you can remove them at any time and see when they last opened your record.',
    },
    staff: {
      title: 'What our team sees',
      body: 'Your name, number, bookings and transfers, to confirm payments and send refunds. Never your reason for a visit, your messages or your outcomes.',
    },
    encryption: {
      title: 'How it is protected',
      body: 'Your data is encrypted on its way to us, on our servers and on this phone. Crash reports carry no health data.',
    },
    rights: {
      title: 'Your choices',
      body: 'From Settings you can edit your details, export your data or delete your account. The law requires us to keep signed outcomes and basic payment records.',
    },
    openPolicy: 'Read the full privacy policy',
  },
  deletion: {
    title: 'Delete account',
    warning:
      'This can’t be undone. If you sign in again, you start with a new, empty account.',
    effectsTitle: 'What happens',
    appointments_one: 'Your upcoming appointment is cancelled.',
    appointments_other:
      'Your {{count, number}} upcoming appointments are cancelled.',
    patientsRefunded: 'Patients who have paid are told and refunded.',
    refund:
      'We refund {{amount}} to you, once any receipt in review is confirmed.',
    removed: {
      patient:
        'Your profile, messages, images, visit reasons and care team are deleted, with everything saved on this phone.',
      doctor:
        'Your profile, license, availability and messages are deleted, with everything saved on this phone.',
      other: 'Your account is deleted, with everything saved on this phone.',
    },
    retainedTitle: 'What we keep',
    retained:
      'Signed outcomes and basic payment records are retained, as the law requires.',
    refundTitle: 'Where should we send your money?',
    addDestination: 'Add your account or wallet',
    noDestination:
      'You haven’t told us where to send your money. We can’t reach you after this.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      'Your appointments are cancelled and your data is deleted right away.',
    confirmAction: 'Yes, delete it',
    keep: 'Keep my account',
  },
} as const;
