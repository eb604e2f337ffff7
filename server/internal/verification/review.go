package verification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/audit"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/normalize"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/realtime"
)

// decision is one status transition that staff can make.
type decision struct {
	from, to     api.DoctorStatus
	auditAction  audit.Action
	notification api.NotificationKind
}

var (
	approval   = decision{api.DoctorStatusPendingReview, api.DoctorStatusVerified, "doctor.approve", api.NotificationKindCredentialsApproved}
	rejection  = decision{api.DoctorStatusPendingReview, api.DoctorStatusRejected, "doctor.reject", api.NotificationKindCredentialsRejected}
	revocation = decision{api.DoctorStatusVerified, api.DoctorStatusRejected, "doctor.revoke", api.NotificationKindVerificationRevoked}
)

// review is a decision by one staff member about one doctor.
type review struct {
	decision
	staffID, doctorID uuid.UUID
	reason            *string
	// seenSubmittedAt, when set, identifies the submission that the staff member read.
	seenSubmittedAt *time.Time
}

// Approve verifies a pending doctor. It returns stale_state if seenSubmittedAt is
// not the latest submission, and syndicate_number_taken if a verified doctor has the number.
func (s *Service) Approve(ctx context.Context, staffID, doctorID uuid.UUID, seenSubmittedAt *time.Time) (api.StaffDoctor, error) {
	return s.applyReview(ctx, review{decision: approval, staffID: staffID, doctorID: doctorID, seenSubmittedAt: seenSubmittedAt})
}

// Reject refuses pending credentials. The doctor sees reason and can resubmit.
func (s *Service) Reject(ctx context.Context, staffID, doctorID uuid.UUID, reason string) (api.StaffDoctor, error) {
	return s.applyReview(ctx, review{decision: rejection, staffID: staffID, doctorID: doctorID, reason: new(normalize.Multiline(reason))})
}

// Revoke withdraws a verification. The doctor's unpaid holds expire, and the paid
// appointments go to the staff's reassignment list.
func (s *Service) Revoke(ctx context.Context, staffID, doctorID uuid.UUID, reason string) (api.StaffDoctor, error) {
	return s.applyReview(ctx, review{decision: revocation, staffID: staffID, doctorID: doctorID, reason: new(normalize.Multiline(reason))})
}

func (s *Service) applyReview(ctx context.Context, review review) (api.StaffDoctor, error) {
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		row, err := doctor.Lock(tx, review.doctorID)
		if err != nil {
			return err
		}
		if err := review.check(row); err != nil {
			return err
		}
		row.Status, row.RejectReason, row.IsRevoked = review.to, review.reason, review.decision == revocation
		if err := doctor.Save(tx, row); err != nil {
			return err
		}
		if row.IsRevoked {
			if err := s.bookings.ApplyRevocation(tx, review.doctorID); err != nil {
				return err
			}
		}
		return s.announceReview(tx, review)
	})
	if err != nil {
		return api.StaffDoctor{}, err
	}
	return s.GetStaffDoctor(ctx, review.doctorID)
}

func (r review) check(row doctor.Doctor) error {
	switch {
	case r.staffID == r.doctorID:
		return apperror.New(api.ErrorCodeOwnItemReview, "staff cannot review their own credentials")
	case r.reason != nil && *r.reason == "":
		return apperror.Invalid("reason", api.FieldErrorCodeRequired)
	case row.Status != r.from:
		return apperror.New(api.ErrorCodeAlreadyReviewed, "%s needs status %s, but the doctor is %s", r.auditAction, r.from, row.Status)
	case r.seenSubmittedAt != nil && !r.seenSubmittedAt.Equal(row.SubmittedAt):
		return apperror.New(api.ErrorCodeStaleState, "the credentials changed after submitted_at")
	default:
		return nil
	}
}

func (s *Service) announceReview(tx *database.Tx, review review) error {
	if err := audit.Record(tx, audit.Entry{ActorID: review.staffID, Action: review.auditAction, SubjectID: review.doctorID}); err != nil {
		return err
	}
	s.hub.PublishChange(tx, realtime.ToStaff(), api.ResourceStaff)
	s.hub.PublishChange(tx, realtime.ToUsers(review.doctorID),
		api.ResourceCredentials, api.ResourceAppointments, api.ResourceThreads, api.ResourceOutcomes)
	return s.notifications.Notify(tx, notification.Input{UserID: review.doctorID, Kind: review.notification})
}
