// Package mapview lists the pins, clusters and places of a map area.
package mapview

import (
	"gorm.io/gorm"
)

// Service lists the pins, clusters and places of a map area.
type Service struct {
	db *gorm.DB
}

// NewService returns the mapview service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
