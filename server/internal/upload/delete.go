package upload

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gocloud.dev/gcerrors"

	"tammeni.app/server/internal/database"
)

const maxPathsPerJob = 100

type deleteBlobsArgs struct {
	Paths []string `json:"paths"`
}

func (deleteBlobsArgs) Kind() string { return "delete_blobs" }

// Delete removes the images at paths. Their blobs are removed by a job after tx commits.
func (s *Service) Delete(tx *database.Tx, paths ...string) error {
	if len(paths) == 0 {
		return nil
	}
	return deleteUploads(tx, "path = ANY(?)", pq.StringArray(paths))
}

// DeleteUserData removes the user's unclaimed images. Each feature deletes the ones that it claimed.
func (s *Service) DeleteUserData(tx *database.Tx, userID uuid.UUID) error {
	return deleteUploads(tx, "owner_id = ? AND expires_at IS NOT NULL", userID)
}

func (s *Service) deleteUnclaimedUploads(ctx context.Context) error {
	return s.db.Transaction(ctx, func(tx *database.Tx) error {
		return deleteUploads(tx, "expires_at <= ?", tx.Now)
	})
}

// deleteUploads deletes the rows that match condition, a constant with one placeholder.
func deleteUploads(tx *database.Tx, condition string, argument any) error {
	var paths []string
	if err := tx.Raw("DELETE FROM uploads WHERE "+condition+" RETURNING path", argument).Find(&paths).Error; err != nil {
		return fmt.Errorf("delete uploads: %w", err)
	}
	for chunk := range slices.Chunk(paths, maxPathsPerJob) {
		if err := tx.Enqueue(deleteBlobsArgs{Paths: chunk}); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteBlobs(ctx context.Context, args deleteBlobsArgs) error {
	for _, path := range args.Paths {
		if err := s.bucket.Delete(ctx, path); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete blob %s: %w", path, err)
		}
	}
	return nil
}
