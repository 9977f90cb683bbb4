package storage

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/jobs"
)

const (
	imageSuffix     = ".jpg"
	thumbnailSuffix = ".thumb.jpg"

	deleteImageJob jobs.Type = "storage:deleteImage"
)

// NewImageKey returns an unused storage key.
func NewImageKey() string {
	return uuid.NewString() + imageSuffix
}

// GetThumbnailKey returns the key of the thumbnail stored beside imageKey.
func GetThumbnailKey(imageKey string) string {
	return strings.TrimSuffix(imageKey, imageSuffix) + thumbnailSuffix
}

// GetImageKey returns the key of the image that key, an image or thumbnail key, belongs to.
func GetImageKey(key string) string {
	if name, isThumbnail := strings.CutSuffix(key, thumbnailSuffix); isThumbnail {
		return name + imageSuffix
	}
	return key
}

// ScheduleDeletion deletes the images and their thumbnails after tx commits.
func ScheduleDeletion(tx *gorm.DB, imageKeys []string, now time.Time) error {
	for _, imageKey := range imageKeys {
		if err := jobs.Schedule(tx, deleteImageJob, imageKey, now); err != nil {
			return err
		}
	}
	return nil
}
