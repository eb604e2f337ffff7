import type { Schemas } from '../../src/services/api/types';
import type { Locale } from '../../src/services/device/locale';

interface SampleVisitText {
  patientNames: [string, string, string, string];
  reasons: [string, string, string, string];
  outcome: Schemas['OutcomeRequest'];
  correctedDiagnosis: string;
}

export const SAMPLE_VISIT_TEXT: Record<Locale, SampleVisitText> = {
  en: {
    patientNames: [
      'Omar Fathy',
      'Hoda Samir',
      'Abdelrahman Mostafa El-Shennawy',
      'Nour Ezzat',
    ],
    reasons: [
      'Headaches and high readings for two weeks.',
      'Palpitations at night',
      'Stent follow-up',
      '',
    ],
    outcome: {
      diagnosis: 'High blood pressure, stage 1',
      prescriptions: [
        { drug: 'Amlodipine', dose: '5 mg, once a day', duration: '30 days' },
      ],
      advice: 'Less salt, and a 30-minute walk on five days a week.',
      follow_up: 'In two weeks, with home readings.',
    },
    correctedDiagnosis: 'High blood pressure, stage 2',
  },
  ar: {
    patientNames: [
      'عمر فتحي',
      'هدى سمير',
      'عبد الرحمن مصطفى الشناوي',
      'نور عزت',
    ],
    reasons: [
      'صداع وقياسات ضغط عالية منذ أسبوعين.',
      'خفقان أثناء الليل',
      'متابعة بعد دعامة',
      '',
    ],
    outcome: {
      diagnosis: 'ارتفاع ضغط الدم، المرحلة الأولى',
      prescriptions: [
        { drug: 'Amlodipine', dose: '٥ مجم، مرة يوميًا', duration: '٣٠ يومًا' },
      ],
      advice: 'تقليل الملح، والمشي ٣٠ دقيقة خمسة أيام في الأسبوع.',
      follow_up: 'بعد أسبوعين، مع قياسات المنزل.',
    },
    correctedDiagnosis: 'ارتفاع ضغط الدم، المرحلة الثانية',
  },
};
