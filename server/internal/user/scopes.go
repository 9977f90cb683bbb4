package user

import (
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// ExcludeSuspended is a GORM scope that drops rows whose userColumn is a suspended user.
func ExcludeSuspended(userColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where(userColumn + " NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)")
	}
}

// ExcludeBlocked is a GORM scope that drops rows whose authorColumn is a user that viewer blocked.
// It does nothing for a visitor, whose viewer is nil.
func ExcludeBlocked(viewer *model.User, authorColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if viewer == nil {
			return query
		}
		return query.Where(authorColumn+" NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)", viewer.ID)
	}
}
