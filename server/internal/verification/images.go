package verification

import (
	"context"

	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/auth"
)

// ReadLicense returns the license image as a JPEG to its doctor and to staff.
// Anyone else gets not_found.
func (s *Service) ReadLicense(ctx context.Context, caller auth.Principal, doctorID uuid.UUID) ([]byte, error) {
	values, err := s.getVisibleImages(ctx, caller, doctorID)
	if err != nil {
		return nil, err
	}
	return s.readImage(ctx, values.LicenseImagePath)
}

// ReadPhoto returns the doctor's photo as a JPEG. Until the doctor is verified,
// anyone but that doctor and staff gets not_found.
func (s *Service) ReadPhoto(ctx context.Context, caller auth.Principal, doctorID uuid.UUID) ([]byte, error) {
	values, err := s.getVisibleImages(ctx, caller, doctorID)
	if err != nil {
		return nil, err
	}
	return s.readImage(ctx, values.PhotoPath)
}

// getVisibleImages returns values whose image paths are nil unless caller may read them.
func (s *Service) getVisibleImages(ctx context.Context, caller auth.Principal, doctorID uuid.UUID) (api.CredentialsDraft, error) {
	current, err := loadCredentials(s.db.Autocommit(ctx), doctorID)
	switch {
	case err != nil:
		return api.CredentialsDraft{}, err
	case caller.UserID == doctorID:
		return current.getLatestValues(), nil
	case caller.IsStaff:
		return current.getSubmittedValues(), nil
	case current.submitted.IsVerified():
		return api.CredentialsDraft{PhotoPath: current.submitted.PhotoPath}, nil
	default:
		return api.CredentialsDraft{}, nil
	}
}

func (s *Service) readImage(ctx context.Context, path *string) ([]byte, error) {
	if path == nil {
		return nil, apperror.NotFound("image")
	}
	return s.uploads.Read(ctx, *path)
}
