export const navigation = {
  tabs: {
    Doctors: 'Doctors',
    Appointments: 'Appointments',
    Messages: 'Messages',
    Record: 'Record',
    Settings: 'Settings',
    Schedule: 'Schedule',
    DoctorProfile: 'Profile',
  },
  unreadTab: '{{label}}, {{unreadCount, number}} unread',
  crash: {
    title: 'Something went wrong',
    message:
      'Your bookings and messages are safe. Go back to the start and try again.',
    action: 'Back to the start',
  },
} as const;
