package review

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// PreloadContent is a GORM scope that loads each review's author and visible photos.
func PreloadContent(query *gorm.DB) *gorm.DB {
	return query.Preload("User").Preload("Photos", func(photos *gorm.DB) *gorm.DB {
		return photos.Where("status = ?", model.ContentVisible).Order("created_at, id")
	})
}
