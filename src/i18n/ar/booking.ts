export const booking = {
  title: 'تأكيد الحجز',
  offline: 'لا يوجد اتصال. يمكنك تأكيد الحجز عندما يعود الإنترنت.',
  when: 'بتوقيت القاهرة',
  changeTime: 'غيّر الموعد',
  visitLength: 'كشف بالفيديو',
  fee: 'سعر الكشف',
  reason: {
    label: 'سبب الكشف',
    placeholder: 'ما شكواك؟ ومتى بدأت؟',
    hint: 'لا يقرؤه إلا طبيبك.',
    hint_female: 'لا تقرؤه إلا طبيبتك.',
  },
  tooCloseToChange:
    'هذا الموعد بعد أقل من ١٢ ساعة، فلا يمكن تغييره أو إلغاؤه بعد الدفع.',
  terms: {
    payment: 'الدفع بالتحويل في الخطوة التالية، ومهلته حتى {{deadline}}.',
    change: 'التغيير والإلغاء مجانًا قبل الموعد بـ ١٢ ساعة على الأقل.',
    recordAccess:
      'بعد الحجز يطّلع {{doctor}} على سجلك الصحي، ويمكنك إيقاف المشاركة في أي وقت.',
    recordAccess_female:
      'بعد الحجز تطّلع {{doctor}} على سجلك الصحي، ويمكنك إيقاف المشاركة في أي وقت.',
  },
  confirm: 'أكّد الحجز',
  confirmNewFee: 'أكّد الحجز بسعر {{fee}}',
  chooseAnotherTime: 'اختر موعدًا آخر',
  viewAppointments: 'اعرض مواعيدي',
  freeTimes: 'المواعيد المتاحة',
} as const;
