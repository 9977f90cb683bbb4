// Package block lets users block each other.
package block

import (
	"gorm.io/gorm"
)

// Service lets users block each other.
type Service struct {
	db *gorm.DB
}

// NewService returns the block service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
