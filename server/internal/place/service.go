// Package place reads and writes business listings.
package place

import (
	"gorm.io/gorm"
)

// Service reads and writes business listings.
type Service struct {
	db *gorm.DB
}

// NewService returns the place service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
