export const navigation = {
  tabs: {
    Doctors: 'الأطباء',
    Appointments: 'المواعيد',
    Messages: 'الرسائل',
    Record: 'السجل',
    Settings: 'الإعدادات',
    Schedule: 'جدولي',
    DoctorProfile: 'حسابي',
  },
  unreadTab: '{{label}}، غير المقروء: {{unreadCount, number}}',
  crash: {
    title: 'حدث خطأ غير متوقع',
    message: 'حجوزاتك ورسائلك محفوظة. ارجع إلى البداية وحاول مرة أخرى.',
    action: 'ارجع إلى البداية',
  },
} as const;
