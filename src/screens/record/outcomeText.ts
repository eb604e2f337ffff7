import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/formatters';
import type { Schemas } from '../../services/api/types';

export function formatSigningTime(
  signedAt: string,
  t: TFunction<'record'>,
  formatters: Formatters,
): string {
  const time = formatters.formatList([
    formatters.formatDate(signedAt),
    formatters.formatTime(signedAt),
  ]);
  return t('outcome.signedAt', { time });
}

/** The plain text that a patient shares, for a pharmacy or another doctor to read. */
export function formatOutcomeText(
  outcome: Schemas['Outcome'],
  t: TFunction<'record'>,
  formatters: Formatters,
): string {
  const { doctor } = outcome;
  const specialtyName = formatters.selectLocalized(
    doctor.specialty.name_ar,
    doctor.specialty.name_en,
  );
  // One value a line: on one line, bidirectional layout puts a Latin drug's strength next to an Arabic dose.
  const prescriptionLines = outcome.prescriptions
    .flatMap(({ drug, dose, duration }) => [
      `- ${drug}`,
      dose && `  ${t('outcome.dose')}: ${dose}`,
      duration && `  ${t('outcome.duration')}: ${duration}`,
    ])
    .filter(Boolean);

  const paragraphs = [
    t('outcome.shareHeading'),
    outcome.superseded_by_outcome_id &&
      t('outcome.supersededNotice', { context: doctor.sex }),
    outcome.corrects_outcome_id && t('outcome.correctionNotice'),
    [
      `${t('outcome.patient')}: ${outcome.patient_name}`,
      `${t('outcome.birthDate')}: ${formatters.formatDate(outcome.patient_birth_date)}`,
      `${t('outcome.visit')}: ${formatters.formatDate(outcome.visit_starts_at)}`,
    ].join('\n'),
    formatSection(t('outcome.diagnosis'), outcome.diagnosis),
    formatSection(t('outcome.prescriptions'), prescriptionLines.join('\n')),
    formatSection(t('outcome.advice'), outcome.advice),
    formatSection(t('outcome.followUp'), outcome.follow_up),
    [
      formatters.formatList([
        formatters.formatDoctorName(doctor),
        specialtyName,
      ]),
      `${t('outcome.syndicateNumber')}: ${formatters.formatDigits(doctor.syndicate_no)}`,
      outcome.signed_at && formatSigningTime(outcome.signed_at, t, formatters),
    ].join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

function formatSection(title: string, body: string): string {
  return body === '' ? '' : `${title}:\n${body}`;
}
