// Package neighborhood lists neighborhoods and assigns locations to them.
package neighborhood

import (
	"gorm.io/gorm"
)

// Service lists neighborhoods and assigns locations to them.
type Service struct {
	db *gorm.DB
}

// NewService returns the neighborhood service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
