export const payment = {
  title: 'الدفع',
  offline: 'لا يوجد اتصال. يمكنك إرسال الإيصال عندما يعود الإنترنت.',
  progress: {
    booked: 'الحجز',
    transfer: 'التحويل',
    review: 'المراجعة',
    confirmed: 'التأكيد',
  },
  methods: {
    instapay: 'إنستاباي',
    wallet: 'محفظة',
    bank: 'بنك',
  },
  receivingAddress: {
    instapay: 'إنستاباي',
    wallet: 'رقم المحفظة',
    bank: 'رقم الحساب',
  },
  ownAddress: {
    instapay: 'عنوانك أو رقمك على إنستاباي',
    wallet: 'رقم محفظتك',
    bank: 'رقم حسابك أو الآيبان',
  },
  heldUntil: 'موعدك محجوز حتى {{deadline}}',
  rejected: {
    title: 'لم نتمكن من تأكيد الإيصال',
    message: 'السبب: {{reason}}',
  },
  expired: {
    title: 'هذا الموعد لم يعد محجوزًا',
    message:
      'لا تحوّل أي مبلغ الآن. إذا كنت قد حوّلت بالفعل، أرسل الإيصال وسنرد لك المبلغ.',
  },
  transfer: {
    title: 'حوّل المبلغ',
    pastTitle: 'كيف حوّلت؟',
    method: 'طريقة التحويل',
    amount: 'المبلغ',
    reference: 'الرقم المرجعي',
    holder: 'الحساب باسم {{name}}.',
    referenceHint: 'اكتب الرقم المرجعي في ملاحظات التحويل.',
    walletHint: 'تحويل المحفظة بلا ملاحظات، لذلك نتعرّف عليه من رقمك.',
  },
  receipt: {
    title: 'أرفق الإيصال',
    label: 'الإيصال',
    prompt: 'اختر لقطة شاشة أو التقط صورة',
    senderHint: 'الذي حوّلت منه المبلغ.',
    missing: 'أرفق إيصال التحويل أولًا.',
    submit: 'أرسل الإيصال',
    uploading: 'جارٍ رفع الإيصال',
    sender: 'حُوّل من',
    sentAt: 'وقت الإرسال',
  },
  hours: {
    title: 'نراجع ونؤكد',
    dayRange: 'من {{first}} إلى {{last}}',
    schedule: '{{days}}، {{opening}} – {{closing}} بتوقيت القاهرة.',
    open: 'متاحون الآن',
    closed: 'خارج ساعات العمل. نعود {{time}}.',
  },
  lateConfirmation: {
    title: 'لن نستطيع تأكيد التحويل قبل هذا الموعد',
    message:
      'يعود فريقنا {{time}}. لا يبدأ الكشف قبل تأكيد الدفع، فاختر موعدًا لاحقًا قبل أن تحوّل.',
    switch: 'انقل الحجز إلى {{time}}',
    switchTitle: 'تنقل الحجز إلى {{time}}؟',
    moveMessage: 'يبقى السعر والرقم المرجعي ومهلة الدفع كما هي.',
    rebookMessage:
      'اقترب هذا الموعد ولا يمكن نقله. سنلغي حجزه، ثم تؤكد الموعد الجديد.',
    confirm: 'انقل الحجز',
  },
  result: {
    submitted: {
      title: 'وصلنا إيصالك',
      message:
        'موعدك محجوز لك حتى نراجع التحويل، وسنرسل لك إشعارًا عند التأكيد.',
    },
    confirmed: {
      title: 'تم تأكيد الدفع',
      message: 'موعد كشفك مع {{doctor}}: {{time}}.',
    },
    refundReview: {
      title: 'وصلنا إيصالك',
      message:
        'هذا الموعد لم يعد محجوزًا. سنرد لك المبلغ بعد التأكد من التحويل.',
    },
    refund: {
      title: 'تأكدنا من التحويل ونرد لك المبلغ',
      message: 'هذا الموعد لم يعد محجوزًا. افتحه لتتابع الاسترداد.',
    },
    nothingDue: {
      title: 'لا يوجد مبلغ مطلوب',
      message: 'أُلغي هذا الموعد، فلا تحوّل له أي مبلغ.',
    },
    viewAppointment: 'اعرض الموعد',
  },
  refundDestination: {
    title: 'أين نرد لك المبلغ؟',
    message: 'اكتب حسابًا باسمك. نستخدمه لرد المبالغ فقط.',
    method: 'طريقة الاسترداد',
  },
} as const;
