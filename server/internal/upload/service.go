// Package upload stores encrypted images. The feature that claims an image
// authorizes and serves it; an image that nobody claims is deleted.
package upload

import (
	"context"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"golang.org/x/sync/semaphore"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/encryption"
	"tammeni.app/server/internal/ratelimit"
)

const (
	// UnclaimedLifetime is how long an image waits for the request that refers to it.
	UnclaimedLifetime = 48 * time.Hour
	// MaxConcurrentUploads bounds the memory that one user's unfinished uploads hold on a node.
	MaxConcurrentUploads = 16

	blobTimeout = 10 * time.Second
)

var imageColumn = encryption.Column{Table: "uploads", Name: "image"}

type upload struct {
	ID uuid.UUID
	// Path is "<purpose>/<id>", and the key in the blob store.
	Path      string
	OwnerID   uuid.UUID
	Purpose   api.UploadPurpose
	CreatedAt time.Time
	ExpiresAt *time.Time
}

// Service stores, reads and deletes images.
type Service struct {
	db      *database.DB
	keyring *encryption.Keyring
	bucket  *blob.Bucket
	// pixelBudget bounds the memory of concurrent decodes to that of one largest image.
	pixelBudget *semaphore.Weighted
	limiter     *ratelimit.ConcurrencyLimiter
}

// NewService returns a Service and registers its jobs with db.
func NewService(db *database.DB, keyring *encryption.Keyring, bucket *blob.Bucket) *Service {
	service := &Service{
		db: db, keyring: keyring, bucket: bucket,
		pixelBudget: semaphore.NewWeighted(maxImagePixelCount),
		limiter:     ratelimit.NewConcurrencyLimiter("uploads", MaxConcurrentUploads),
	}
	database.RegisterWorker(db, service.deleteBlobs)
	db.RegisterPeriodicJob("delete_unclaimed_uploads", time.Hour, service.deleteUnclaimedUploads)
	return service
}

// Create stores the image in body as an upright JPEG without metadata, and
// returns its path. It returns invalid_image or image_too_large for a bad body.
func (s *Service) Create(ctx context.Context, ownerID uuid.UUID, purpose api.UploadPurpose, body io.Reader) (string, error) {
	if err := s.limiter.Acquire(ownerID.String()); err != nil {
		return "", err
	}
	defer s.limiter.Release(ownerID.String())

	image, err := s.readImage(ctx, body)
	if err != nil {
		return "", err
	}
	tx, id := s.db.Autocommit(ctx), database.NewID()
	row := upload{
		ID: id, Path: fmt.Sprintf("%s/%s", purpose, id), OwnerID: ownerID, Purpose: purpose,
		CreatedAt: tx.Now, ExpiresAt: new(tx.Now.Add(UnclaimedLifetime)),
	}
	// The row comes first, so that the clean-up job knows of every blob.
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("create upload: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, blobTimeout)
	defer cancel()
	options := &blob.WriterOptions{ContentType: "application/octet-stream"}
	if err := s.bucket.WriteAll(ctx, row.Path, s.keyring.Encrypt(imageColumn, id, image), options); err != nil {
		return "", newBlobStoreError(err)
	}
	return row.Path, nil
}

func (s *Service) readImage(ctx context.Context, body io.Reader) ([]byte, error) {
	data, err := io.ReadAll(io.LimitReader(body, MaxImageSize+1))
	if err != nil {
		return nil, newInvalidImageError()
	}
	if len(data) > MaxImageSize {
		return nil, apperror.New(api.ErrorCodeImageTooLarge, "the image exceeds %d bytes", MaxImageSize)
	}
	pixelCount, err := validateImageHeader(data)
	if err != nil {
		return nil, err
	}
	if err := s.pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer s.pixelBudget.Release(pixelCount)
	return reencodeImage(data)
}

// Claim is a request to keep an uploaded image.
type Claim struct {
	Path    string
	OwnerID uuid.UUID
	Purpose api.UploadPurpose
	// Field is the request field that a refusal names.
	Field string
}

// Claim keeps the image until Delete. It returns a field error unless the owner
// uploaded the image for this purpose. Repeating a claim succeeds.
func (s *Service) Claim(tx *database.Tx, claim Claim) error {
	id, ok := parsePath(claim.Path)
	if !ok {
		return apperror.Invalid(claim.Field, api.FieldErrorCodeInvalidImage)
	}
	result := tx.Model(&upload{}).
		Where("id = ? AND path = ? AND owner_id = ? AND purpose = ?", id, claim.Path, claim.OwnerID, claim.Purpose).
		Update("expires_at", nil)
	if result.Error != nil {
		return fmt.Errorf("claim upload %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Invalid(claim.Field, api.FieldErrorCodeInvalidImage)
	}
	return nil
}

// Read returns the JPEG at path. The caller has authorized the read.
func (s *Service) Read(ctx context.Context, path string) ([]byte, error) {
	id, ok := parsePath(path)
	if !ok {
		return nil, apperror.NotFound("image")
	}
	ctx, cancel := context.WithTimeout(ctx, blobTimeout)
	defer cancel()
	ciphertext, err := s.bucket.ReadAll(ctx, path)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.NotFound("image")
	}
	if err != nil {
		return nil, newBlobStoreError(err)
	}
	return s.keyring.Decrypt(imageColumn, id, ciphertext)
}

// parsePath returns the upload id in path, and false if path is malformed.
func parsePath(path string) (uuid.UUID, bool) {
	purpose, encodedID, _ := strings.Cut(path, "/")
	id, err := uuid.Parse(encodedID)
	return id, err == nil && id.String() == encodedID && api.UploadPurpose(purpose).Valid()
}

func newBlobStoreError(cause error) error {
	return apperror.Wrap(cause, api.ErrorCodeServiceUnavailable, "the image store is unavailable")
}
