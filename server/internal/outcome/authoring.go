package outcome

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/realtime"
)

// SaveDraft creates or replaces the one draft of a running or completed visit. Only
// the visit's doctor may call it, and needs no grant. Once the visit has a signed
// outcome, it returns outcome_signed unless request corrects the newest one.
func (s *Service) SaveDraft(ctx context.Context, doctorID, appointmentID uuid.UUID, request api.OutcomeRequest) (api.Outcome, error) {
	var saved api.Outcome
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		author, err := lockAuthor(tx, doctorID)
		if err != nil {
			return err
		}
		visit, err := booking.GetForParticipant(tx, appointmentID, doctorID)
		if err != nil {
			return err
		}
		if visit.Status != booking.StatusInProgress && visit.Status != booking.StatusCompleted {
			return apperror.New(api.ErrorCodeOutcomeNotAllowed, "an appointment in status %s has no outcome", visit.Status)
		}
		draft, err := prepareDraft(tx, visit, request.CorrectsOutcomeID)
		if err != nil {
			return err
		}
		saved, err = s.saveRow(tx, draft, author, newContent(request))
		return err
	})
	return saved, err
}

// Sign locks a draft and publishes it to the patient's record. Only its author may
// call it, after both sides joined the visit. A second call returns outcome_signed.
// It returns stale_state if expectedUpdatedAt is set and the draft was saved since.
func (s *Service) Sign(ctx context.Context, doctorID, outcomeID uuid.UUID, expectedUpdatedAt *time.Time) (api.Outcome, error) {
	var signed api.Outcome
	err := s.changeDraft(ctx, doctorID, outcomeID, func(tx *database.Tx, author doctor.Doctor, row outcomeRow) error {
		if expectedUpdatedAt != nil && !row.UpdatedAt.Equal(*expectedUpdatedAt) {
			return apperror.New(api.ErrorCodeStaleState, "outcome %s was saved after updated_at", outcomeID)
		}
		visit, err := booking.GetForParticipant(tx, row.AppointmentID, doctorID)
		if err != nil {
			return err
		}
		isHeld := visit.Status == booking.StatusInProgress && visit.PatientJoinedAt != nil && visit.DoctorJoinedAt != nil
		if !isHeld && visit.Status != booking.StatusCompleted {
			return apperror.New(api.ErrorCodeOutcomeNotAllowed, "signing needs a visit that both sides joined")
		}
		plaintext, err := s.decryptContent(row)
		if err != nil {
			return err
		}
		if err := plaintext.validateForSigning(); err != nil {
			return err
		}
		row.Status, row.SignedAt = api.OutcomeStatusSigned, &tx.Now
		if signed, err = s.saveRow(tx, row, author, plaintext); err != nil {
			return err
		}
		s.hub.PublishChange(tx, realtime.ToUsers(row.PatientID, doctorID), api.ResourceOutcomes, api.ResourceAppointments)
		return s.notifications.Notify(tx, notification.Input{
			UserID:        row.PatientID,
			Kind:          api.NotificationKindOutcomeSigned,
			AppointmentID: &row.AppointmentID,
			OutcomeID:     &row.ID,
		})
	})
	return signed, err
}

// DeleteDraft discards a draft. Only its author may call it.
func (s *Service) DeleteDraft(ctx context.Context, doctorID, outcomeID uuid.UUID) error {
	return s.changeDraft(ctx, doctorID, outcomeID, func(tx *database.Tx, _ doctor.Doctor, row outcomeRow) error {
		if err := tx.Delete(&row).Error; err != nil {
			return fmt.Errorf("delete outcome %s: %w", row.ID, err)
		}
		return nil
	})
}

// changeDraft runs change in a transaction if outcomeID is a draft of doctorID.
func (s *Service) changeDraft(ctx context.Context, doctorID, outcomeID uuid.UUID, change func(*database.Tx, doctor.Doctor, outcomeRow) error) error {
	return s.db.Transaction(ctx, func(tx *database.Tx) error {
		author, err := lockAuthor(tx, doctorID)
		if err != nil {
			return err
		}
		row, err := getRow(tx, outcomeID)
		if err != nil {
			return err
		}
		if row.DoctorID != doctorID {
			return apperror.NotFound("outcome")
		}
		if row.isSigned() {
			return apperror.New(api.ErrorCodeOutcomeSigned, "outcome %s is signed", outcomeID)
		}
		return change(tx, author, row)
	})
}

// lockAuthor returns the verified doctor under a lock, which serializes their
// autosaves, their signatures and a revocation by staff.
func lockAuthor(tx *database.Tx, doctorID uuid.UUID) (doctor.Doctor, error) {
	if _, err := doctor.Lock(tx, doctorID); err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
		return doctor.Doctor{}, err
	}
	return doctor.RequireVerified(tx, doctorID)
}

// prepareDraft returns the visit's draft, or a new one, if correctsID names the
// visit's newest signed outcome, or is nil for a visit that has none.
func prepareDraft(tx *database.Tx, visit booking.Appointment, correctsID *uuid.UUID) (outcomeRow, error) {
	rows, err := listAppointmentRows(tx, visit.ID)
	if err != nil {
		return outcomeRow{}, err
	}
	draft := outcomeRow{
		ID:                database.NewID(),
		AppointmentID:     visit.ID,
		PatientID:         visit.PatientID,
		DoctorID:          visit.DoctorID,
		Status:            api.OutcomeStatusDraft,
		CorrectsOutcomeID: correctsID,
		VisitStartsAt:     visit.StartsAt,
	}
	var current *outcomeRow
	for _, row := range rows {
		if !row.isSigned() {
			draft.ID = row.ID
		} else if row.SupersededByOutcomeID == nil {
			current = &row
		}
	}
	if current == nil && correctsID != nil {
		return outcomeRow{}, apperror.Invalid("corrects_outcome_id", api.FieldErrorCodeInvalid)
	}
	if current != nil && (correctsID == nil || *correctsID != current.ID) {
		return outcomeRow{}, apperror.New(api.ErrorCodeOutcomeSigned, "the visit has a signed outcome; corrects_outcome_id must be %s", current.ID)
	}
	return draft, nil
}

// saveRow stores row with plaintext and the current identity of both people.
func (s *Service) saveRow(tx *database.Tx, row outcomeRow, author doctor.Doctor, plaintext content) (api.Outcome, error) {
	plaintext, err := s.addIdentities(tx, plaintext, author, row.PatientID)
	if err != nil {
		return api.Outcome{}, err
	}
	if row.Content, err = s.keyring.EncryptJSON(contentColumn, row.ID, plaintext); err != nil {
		return api.Outcome{}, err
	}
	row.UpdatedAt = tx.Now
	if err := tx.Save(&row).Error; err != nil {
		return api.Outcome{}, fmt.Errorf("save outcome %s: %w", row.ID, err)
	}
	return s.describeRow(row)
}

func (s *Service) addIdentities(tx *database.Tx, plaintext content, author doctor.Doctor, patientID uuid.UUID) (content, error) {
	// The lock keeps an autosave from writing a draft after the account's deletion removed it.
	err := s.patients.Lock(tx, patientID)
	if apperror.HasCode(err, api.ErrorCodeProfileRequired) {
		return content{}, apperror.New(api.ErrorCodeOutcomeNotAllowed, "the patient's account is deleted")
	}
	if err != nil {
		return content{}, err
	}
	profile, err := s.patients.Get(tx, patientID)
	if err != nil {
		return content{}, err
	}
	specialty, err := doctor.GetSpecialty(tx, author.SpecialtyID)
	if err != nil {
		return content{}, err
	}
	plaintext.PatientName = profile.FullName
	plaintext.PatientBirthDate = openapitypes.Date{Time: profile.BirthDate}
	plaintext.Doctor = api.OutcomeAuthor{
		ID:          author.UserID,
		FullNameAr:  author.FullNameAr,
		FullNameEn:  author.FullNameEn,
		Sex:         author.Sex,
		Specialty:   specialty.ToAPI(),
		SyndicateNo: author.SyndicateNo,
	}
	return plaintext, nil
}
