// Package account exports and deletes everything that the server holds about a
// user, and serves the public pages that describe both.
package account

import (
	"context"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/call"
	"tammeni.app/server/internal/careteam"
	"tammeni.app/server/internal/chat"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/outcome"
	"tammeni.app/server/internal/patient"
	"tammeni.app/server/internal/payment"
	"tammeni.app/server/internal/upload"
	"tammeni.app/server/internal/verification"
)

// Service composes the export and deletion functions of the packages that own a user's rows.
type Service struct {
	DB           *database.DB
	Auth         *auth.Service
	Bookings     *booking.Service
	Chat         *chat.Service
	Outcomes     *outcome.Service
	Patients     *patient.Service
	Payments     *payment.Service
	Uploads      *upload.Service
	Verification *verification.Service
}

// PreviewDeletion returns what Delete would cancel, refund and retain.
func (s *Service) PreviewDeletion(ctx context.Context, userID uuid.UUID) (api.DeletionPreview, error) {
	tx := s.DB.Autocommit(ctx)
	var preview api.DeletionPreview
	var err error
	if preview.UpcomingAppointmentCount, err = booking.CountUpcomingAppointments(tx, userID); err != nil {
		return api.DeletionPreview{}, err
	}
	if preview.RefundEgp, err = s.Payments.SumRefundableEGP(tx, userID); err != nil {
		return api.DeletionPreview{}, err
	}
	if preview.RefundDestination, err = s.Payments.GetDestination(tx, userID); err != nil {
		return api.DeletionPreview{}, err
	}
	preview.SignedOutcomeCount, err = outcome.CountSigned(tx, userID)
	return preview, err
}

// Delete removes the user's data in one transaction, and never refuses. Signed
// outcomes, minimal payment rows and the rows that they reference are retained.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	steps := []func(*database.Tx, uuid.UUID) error{
		// Booking comes first: it locks doctors, and those locks precede all others.
		s.Bookings.DeleteUserData,
		auth.LockUser,
		s.Payments.DeleteUserData,
		call.DeleteUserData,
		s.Chat.DeleteUserData,
		outcome.DeleteUserData,
		careteam.DeleteUserData,
		s.Verification.DeleteUserData,
		s.Patients.DeleteUserData,
		s.Uploads.DeleteUserData,
		// The earlier steps can create notifications for the user.
		notification.DeleteUserData,
		s.Auth.DeleteUserData,
	}
	return s.DB.Transaction(ctx, func(tx *database.Tx) error {
		for _, step := range steps {
			if err := step(tx, userID); err != nil {
				return err
			}
		}
		return nil
	})
}

// Export returns all of a patient's data, decrypted.
func (s *Service) Export(ctx context.Context, patientID uuid.UUID) (api.AccountExport, error) {
	tx := s.DB.Autocommit(ctx)
	user, err := auth.GetUser(tx, patientID)
	if err != nil {
		return api.AccountExport{}, err
	}
	export := api.AccountExport{ExportedAt: tx.Now, User: user.ToAPI()}
	if export.PatientProfile, err = s.findProfile(tx, patientID); err != nil {
		return api.AccountExport{}, err
	}
	if export.Appointments, err = s.Bookings.ExportAppointments(tx, patientID); err != nil {
		return api.AccountExport{}, err
	}
	if export.Payments, err = s.Payments.ExportPayments(tx, patientID); err != nil {
		return api.AccountExport{}, err
	}
	if export.RefundDestination, err = s.Payments.GetDestination(tx, patientID); err != nil {
		return api.AccountExport{}, err
	}
	if export.Outcomes, err = s.Outcomes.ExportOutcomes(tx, patientID); err != nil {
		return api.AccountExport{}, err
	}
	if export.CareTeam, err = outcome.ExportCareTeam(tx, patientID); err != nil {
		return api.AccountExport{}, err
	}
	if export.Messages, err = s.Chat.ExportMessages(tx, patientID); err != nil {
		return api.AccountExport{}, err
	}
	export.Notifications, err = notification.ExportNotifications(tx, patientID)
	return export, err
}

func (s *Service) findProfile(tx *database.Tx, patientID uuid.UUID) (*api.PatientProfile, error) {
	profile, err := s.Patients.Get(tx, patientID)
	if apperror.HasCode(err, api.ErrorCodeProfileRequired) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return new(profile.ToAPI()), nil
}
