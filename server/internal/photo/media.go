package photo

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"image"
	"time"

	"gocloud.dev/blob"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/storage"
)

const (
	deleteUnreferencedJob jobs.Type = "photo:deleteUnreferenced"
	// referenceCheckDelay exceeds the longest upload request, so its transaction has ended by then.
	referenceCheckDelay = 15 * time.Minute
)

type storedImage struct {
	key  string
	size image.Point
}

// RegisterJobs registers the handler that deletes the files of incomplete uploads.
func (s *Service) RegisterJobs(worker *jobs.Worker) {
	worker.RegisterHandler(deleteUnreferencedJob, s.deleteUnreferencedImage)
}

// OpenMedia returns a reader of the photo, avatar or thumbnail stored under key.
// viewer is nil for a visitor. Access ends with the database row, before the file is deleted.
func (s *Service) OpenMedia(ctx context.Context, key string, viewer *model.User) (*blob.Reader, error) {
	access, err := findImageAccess(s.db.WithContext(ctx), storage.GetImageKey(key))
	if err != nil {
		return nil, err
	}
	if !access.IsVisibleTo(viewer) {
		return nil, apperror.ErrNotFound
	}
	return s.store.OpenObject(ctx, key)
}

// storeImage processes content and writes it with its thumbnail. The files are deleted
// after referenceCheckDelay unless the caller has stored a row with their key.
// For a replayed request, whose transaction will not run, it stores nothing and returns the zero value.
func (s *Service) storeImage(ctx context.Context, content []byte) (storedImage, error) {
	if isReplay, err := idempotency.IsReplay(ctx, s.db); isReplay || err != nil {
		return storedImage{}, err
	}
	processed, err := s.processImage(ctx, content)
	if err != nil {
		return storedImage{}, err
	}
	key := storage.NewImageKey()
	if err := jobs.Schedule(s.db.WithContext(ctx), deleteUnreferencedJob, key, s.clock.Now().Add(referenceCheckDelay)); err != nil {
		return storedImage{}, err
	}
	if err := s.store.WriteObject(ctx, key, processed.content); err != nil {
		return storedImage{}, err
	}
	err = s.store.WriteObject(ctx, storage.GetThumbnailKey(key), processed.thumbnailContent)
	return storedImage{key: key, size: processed.size}, err
}

func (s *Service) deleteUnreferencedImage(ctx context.Context, imageKey string) error {
	_, err := findImageAccess(s.db.WithContext(ctx), imageKey)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return s.store.DeleteImage(ctx, imageKey)
	}
	return err
}

// findImageAccess returns the Status and OwnerID of the place that decides who can see imageKey.
// An avatar is public, like a photo of an approved place. An unreferenced key is not found.
func findImageAccess(db *gorm.DB, imageKey string) (model.Place, error) {
	var access model.Place
	err := db.Raw(`
		SELECT places.status, places.owner_id FROM photos JOIN places ON places.id = photos.place_id
		WHERE photos.storage_key = @key AND photos.status = 'visible'
		UNION ALL
		SELECT 'approved', NULL FROM users WHERE avatar_key = @key`, sql.Named("key", imageKey)).Take(&access).Error
	if err != nil {
		return model.Place{}, fmt.Errorf("find reference to image %q: %w", imageKey, err)
	}
	return access, nil
}
