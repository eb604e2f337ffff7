package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

const sampleSender = "sample@instapay"

// step moves a sample appointment one stage further.
type step func(ctx context.Context, appointment api.Appointment) error

// sampleAppointment takes the doctor's first free slot at least dayOffset days from now.
type sampleAppointment struct {
	patientSubject, doctorSubject string
	dayOffset                     int
	reason                        string
	steps                         []step
}

func (s *seeder) createPastVisits(ctx context.Context) error {
	signed := func(outcome api.OutcomeRequest) []step {
		return []step{s.submitAndConfirmPayment, s.holdVisit, s.buildSigningStep(outcome)}
	}
	for _, sample := range []sampleAppointment{
		{"patient-1", "doctor-2", -45, "إرهاق ودوخة منذ شهر، ومعي صورة دم حديثة.", signed(anemiaOutcome)},
		{"patient-1", "doctor-3", -24, "حكة واحمرار في اليدين تزيد مع المنظفات.", signed(eczemaOutcome)},
		{"patient-4", "doctor-1", -11, "متابعة نتيجة تحليل الدهون.", signed(cholesterolOutcome)},
		{"patient-1", "doctor-1", -7, "صداع متكرر وقراءات الضغط مرتفعة في البيت.", signed(hypertensionOutcome)},
		{"patient-3", "doctor-1", -2, "نهجان عند صعود السلم.", []step{s.submitAndConfirmPayment, s.holdVisit}},
	} {
		s.clock.Set(s.now.Add(time.Duration(sample.dayOffset-1) * day))
		if err := s.createAppointment(ctx, sample); err != nil {
			return err
		}
	}
	for _, subject := range []string{"patient-1", "doctor-1"} {
		if err := s.services.Notifications.MarkRead(ctx, s.getUserID(subject), nil); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createUpcomingAppointments(ctx context.Context) error {
	s.clock.Set(s.now.Add(-5 * time.Hour))
	for _, sample := range []sampleAppointment{
		{"patient-1", "doctor-9", 3, "ألم في الركبة بعد الجري.", []step{s.submitAndConfirmPayment, s.cancelWithRefund}},
		{"patient-1", "doctor-5", 5, "أريد نظامًا غذائيًا قليل الملح.", []step{s.submitAndConfirmPayment}},
		{"patient-3", "doctor-1", 1, "مراجعة نتيجة الإيكو.", []step{s.submitAndConfirmPayment}},
		{"patient-4", "doctor-1", 2, "ألم في العضلات بعد دواء الكوليسترول.", []step{s.submitPayment}},
		{"patient-5", "doctor-4", 3, "قلق وصعوبة في النوم قبل الامتحانات.", []step{s.submitPayment}},
		{"patient-5", "doctor-6", 6, "كحة مستمرة منذ أسبوعين.", nil},
		{"patient-6", "doctor-21", 4, "خفقان يتكرر في الليل.", []step{s.submitAndConfirmPayment, s.reportAbsence}},
	} {
		if err := s.createAppointment(ctx, sample); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createAppointment(ctx context.Context, sample sampleAppointment) error {
	slots, err := s.services.Bookings.ListSlots(ctx, s.getUserID(sample.doctorSubject))
	if err != nil {
		return err
	}
	earliestStart := s.now.Add(time.Duration(sample.dayOffset) * day)
	index := slices.IndexFunc(slots, func(slot api.Slot) bool { return !slot.StartsAt.Before(earliestStart) })
	if index < 0 {
		return fmt.Errorf("%s has no free slot from %s", sample.doctorSubject, earliestStart.Format(time.RFC3339))
	}
	return s.createAppointmentAt(ctx, sample, slots[index].StartsAt)
}

func (s *seeder) createAppointmentAt(ctx context.Context, sample sampleAppointment, start time.Time) error {
	bookedDoctor, err := doctor.Get(s.services.DB.Autocommit(ctx), s.getUserID(sample.doctorSubject))
	if err != nil {
		return err
	}
	request := api.AppointmentRequest{DoctorID: bookedDoctor.UserID, StartsAt: start, FeeEgp: bookedDoctor.FeeEGP, Reason: &sample.reason}
	appointment, err := s.services.Bookings.Book(ctx, s.getUserID(sample.patientSubject), request, nil)
	if err != nil {
		return err
	}
	for _, runStep := range sample.steps {
		s.clock.Advance(10 * time.Minute)
		if err := runStep(ctx, appointment); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) submitPayment(ctx context.Context, appointment api.Appointment) error {
	_, err := s.sendReceipt(ctx, appointment)
	return err
}

func (s *seeder) submitAndConfirmPayment(ctx context.Context, appointment api.Appointment) error {
	payment, err := s.sendReceipt(ctx, appointment)
	if err != nil {
		return err
	}
	_, err = s.services.Payments.Confirm(ctx, payment.ID, s.getUserID(staffSubject))
	return err
}

func (s *seeder) sendReceipt(ctx context.Context, appointment api.Appointment) (api.Payment, error) {
	proofPath, err := s.uploadDocument(ctx, appointment.PatientID, api.UploadPurposePaymentProof, document{
		color:    receiptColor,
		title:    "Transfer successful",
		headline: fmt.Sprintf("EGP %d.00", appointment.FeeEgp),
		rows: []documentRow{
			{"From", sampleSender},
			{"To", "Tammeni"},
			{"Note", appointment.Reference},
			{"Date", s.clock.Now().Format("2 Jan 2006, 15:04")},
			{"Fees", "EGP 0.00"},
		},
	})
	if err != nil {
		return api.Payment{}, err
	}
	request := api.PaymentRequest{ProofPath: proofPath, Method: api.TransferMethodInstapay, Sender: sampleSender}
	return s.services.Payments.Submit(ctx, appointment.ID, appointment.PatientID, request, nil)
}

func (s *seeder) cancelWithRefund(ctx context.Context, appointment api.Appointment) error {
	if _, err := s.services.Bookings.Cancel(ctx, appointment.ID, appointment.PatientID); err != nil {
		return err
	}
	destination := api.RefundDestination{Method: api.TransferMethodInstapay, Address: sampleSender}
	_, err := s.services.Payments.SaveDestination(ctx, appointment.PatientID, destination)
	return err
}

func (s *seeder) reportAbsence(ctx context.Context, appointment api.Appointment) error {
	_, err := s.services.Bookings.ReportAbsence(ctx, appointment.ID, appointment.DoctorID)
	return err
}

// holdVisit moves the clock through the visit, which both sides join and the doctor completes.
func (s *seeder) holdVisit(ctx context.Context, appointment api.Appointment) error {
	s.clock.Set(appointment.StartsAt)
	err := s.services.DB.Transaction(ctx, func(tx *database.Tx) error {
		for _, userID := range []uuid.UUID{appointment.DoctorID, appointment.PatientID} {
			if _, err := s.services.Bookings.RecordJoin(tx, appointment.ID, userID); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	s.clock.Set(appointment.EndsAt)
	_, err = s.services.Bookings.Complete(ctx, appointment.ID, appointment.DoctorID)
	return err
}

func (s *seeder) buildSigningStep(request api.OutcomeRequest) step {
	return func(ctx context.Context, appointment api.Appointment) error {
		draft, err := s.services.Outcomes.SaveDraft(ctx, appointment.DoctorID, appointment.ID, request)
		if err != nil {
			return err
		}
		_, err = s.services.Outcomes.Sign(ctx, appointment.DoctorID, draft.ID, nil)
		return err
	}
}
