package user

import (
	"gorm.io/gorm"
)

// ExcludeSuspended is a GORM scope that drops rows whose userColumn is a suspended user.
func ExcludeSuspended(userColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where(userColumn + " NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)")
	}
}
