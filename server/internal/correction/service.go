// Package correction handles members' corrections to a place.
package correction

import (
	"gorm.io/gorm"
)

// Service handles members' corrections to a place.
type Service struct {
	db *gorm.DB
}

// NewService returns the correction service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
