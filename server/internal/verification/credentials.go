package verification

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/booking"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/upload"
)

// GetCredentials returns the doctor's own credentials: the draft if there is
// one, and otherwise the submitted values.
func (s *Service) GetCredentials(ctx context.Context, doctorID uuid.UUID) (api.Credentials, error) {
	return describeCredentials(s.db.Autocommit(ctx), doctorID)
}

// SaveDraft replaces the doctor's unsubmitted credentials. It returns stale_state
// while the submitted ones are pending or verified.
func (s *Service) SaveDraft(ctx context.Context, doctorID uuid.UUID, draft api.CredentialsDraft) (api.Credentials, error) {
	return s.changeCredentials(ctx, doctorID, func(tx *database.Tx, current credentials) error {
		if status := current.submitted.Status; status != api.DoctorStatusDraft && status != api.DoctorStatusRejected {
			return apperror.New(api.ErrorCodeStaleState, "a draft cannot be saved in status %s", status)
		}
		draft := normalizeDraft(draft)
		if err := s.claimImages(tx, doctorID, draft.LicenseImagePath, draft.PhotoPath); err != nil {
			return err
		}
		return doctor.SaveDraft(tx, doctorID, draft)
	})
}

// Submit saves complete credentials. A first submission, a resubmission and a
// change of a reviewed field each set pending_review; the last one is refused
// with has_upcoming_appointments while the doctor has any.
func (s *Service) Submit(ctx context.Context, doctorID uuid.UUID, request api.CredentialsRequest) (api.Credentials, error) {
	return s.changeCredentials(ctx, doctorID, func(tx *database.Tx, current credentials) error {
		updated := applyRequest(current.submitted, request)
		if err := validateCredentials(tx, updated); err != nil {
			return err
		}
		if err := s.claimImages(tx, doctorID, &updated.LicenseImagePath, updated.PhotoPath); err != nil {
			return err
		}
		hasReviewedChange := getReviewedFields(updated) != getReviewedFields(current.submitted)
		if hasReviewedChange {
			if err := refuseWhileBooked(tx, doctorID); err != nil {
				return err
			}
		}
		if hasReviewedChange || updated.Status == api.DoctorStatusRejected {
			updated.Status, updated.RejectReason, updated.IsRevoked = api.DoctorStatusPendingReview, nil, false
			// An approval quotes this instant, and a JavaScript date holds only milliseconds.
			updated.SubmittedAt = tx.Now.Truncate(time.Millisecond)
			s.hub.PublishChange(tx, realtime.ToStaff(), api.ResourceStaff)
		}
		if err := doctor.Save(tx, updated); err != nil {
			return err
		}
		return doctor.DeleteDraft(tx, doctorID)
	})
}

// DeleteUserData erases the user's credentials and deletes their images.
func (s *Service) DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	current, err := loadCredentials(tx, userID)
	if err != nil {
		return err
	}
	if current.submitted.Status == api.DoctorStatusPendingReview {
		s.hub.PublishChange(tx, realtime.ToStaff(), api.ResourceStaff)
	}
	if err := s.uploads.Delete(tx, current.listImagePaths()...); err != nil {
		return err
	}
	return doctor.DeleteUserData(tx, userID)
}

// changeCredentials runs change under the doctor's and the user's locks, then
// deletes the images that the credentials no longer refer to.
func (s *Service) changeCredentials(ctx context.Context, doctorID uuid.UUID, change func(*database.Tx, credentials) error) (api.Credentials, error) {
	err := s.db.Transaction(ctx, func(tx *database.Tx) error {
		if _, err := doctor.Lock(tx, doctorID); err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
			return err
		}
		if err := auth.LockRole(tx, doctorID, auth.RoleDoctor); err != nil {
			return err
		}
		before, err := loadCredentials(tx, doctorID)
		if err != nil {
			return err
		}
		if err := change(tx, before); err != nil {
			return err
		}
		after, err := loadCredentials(tx, doctorID)
		if err != nil {
			return err
		}
		s.hub.PublishChange(tx, realtime.ToUsers(doctorID), api.ResourceCredentials, api.ResourceMe)
		return s.uploads.Delete(tx, slices.DeleteFunc(before.listImagePaths(), func(path string) bool {
			return slices.Contains(after.listImagePaths(), path)
		})...)
	})
	if err != nil {
		return api.Credentials{}, err
	}
	return s.GetCredentials(ctx, doctorID)
}

func (s *Service) claimImages(tx *database.Tx, doctorID uuid.UUID, licensePath, photoPath *string) error {
	if licensePath != nil {
		claim := upload.Claim{Path: *licensePath, OwnerID: doctorID, Purpose: api.UploadPurposeLicense, Field: "license_image_path"}
		if err := s.uploads.Claim(tx, claim); err != nil {
			return err
		}
	}
	if photoPath != nil {
		return s.uploads.Claim(tx, upload.Claim{Path: *photoPath, OwnerID: doctorID, Purpose: api.UploadPurposeDoctorPhoto, Field: "photo_path"})
	}
	return nil
}

func refuseWhileBooked(tx *database.Tx, doctorID uuid.UUID) error {
	upcomingCount, err := booking.CountUpcomingAppointments(tx, doctorID)
	if err != nil {
		return err
	}
	if upcomingCount > 0 {
		return apperror.New(api.ErrorCodeHasUpcomingAppointments,
			"names, specialty_id, syndicate_no and license_image_path cannot change with %d upcoming appointments", upcomingCount)
	}
	return nil
}

func describeCredentials(tx *database.Tx, doctorID uuid.UUID) (api.Credentials, error) {
	current, err := loadCredentials(tx, doctorID)
	if err != nil {
		return api.Credentials{}, err
	}
	description := current.toAPI()
	if description.HasAvailability, err = booking.HasAvailability(tx, doctorID); err != nil {
		return api.Credentials{}, err
	}
	description.HasUpcomingAppointments, err = booking.HasUpcomingAppointments(tx, doctorID)
	return description, err
}
