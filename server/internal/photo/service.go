// Package photo validates, stores and serves photos and avatars.
package photo

import (
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/storage"
)

// Service validates, stores and serves photos and avatars.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	store *storage.Store
	// decodeSemaphore is weighted by pixel count, which bounds the memory of concurrent decodes.
	decodeSemaphore *semaphore.Weighted
}

// NewService returns the photo service.
func NewService(db *gorm.DB, clock clock.Clock, store *storage.Store) *Service {
	return &Service{db: db, clock: clock, store: store, decodeSemaphore: semaphore.NewWeighted(maxPixelCount)}
}
