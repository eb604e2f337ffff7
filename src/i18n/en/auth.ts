export const auth = {
  welcome: {
    tagline: 'A licensed doctor, by video,\nwherever you are',
    verifiedDoctors: 'Every doctor’s license is verified',
    clearFees: 'See the fee and times before you book',
    privateRecord: 'You choose who sees your record',
    continueWith: {
      apple: 'Continue with Apple',
      google: 'Continue with Google',
    },
    offline: 'Connect to the internet to sign in.',
    sessionExpired: 'Your session has ended. Sign in again to continue.',
    accountDeleted: 'Your account has been deleted.',
  },
  unreadable: {
    title: 'We couldn’t open your account',
    message: 'Unlock your phone and try again. Nothing has been lost.',
    signInAgain: 'Sign in again',
  },
  role: {
    title: 'Welcome to Tammeni',
    subtitle: 'How will you use the app?',
    patient: {
      title: 'I want to see a doctor',
      description:
        'Book a video visit and keep your health record in one place.',
    },
    doctor: {
      title: 'I am a doctor',
      description:
        'Send your syndicate license, set your fee and hours, and see patients.',
    },
    changeable: 'You can change this in Settings until you save your profile.',
    chooseFirst: 'Choose one to continue',
  },
  profile: {
    setupTitle: 'Your details',
    editTitle: 'Edit profile',
    intro: 'Your doctor needs these details for your visit and prescription.',
    bookingIntro: 'One step before you book. We’ll take you back to {{time}}.',
    fullName: 'Full name',
    birthDate: 'Date of birth',
    birthDateHint: 'You must be 18 or older.',
    sex: 'Sex',
    phone: 'Mobile number',
    phoneHint: 'Our team calls it only about your bookings.',
    consent:
      'I agree that Tammeni processes my health data to provide my visits, and shares it only with the doctors I choose.',
    consentedOn:
      'You agreed to the processing of your health data on {{date}}.',
    readPrivacy: 'How we protect your data',
    saveAndContinue: 'Save and continue',
    saved: 'Your profile is saved',
  },
} as const;
