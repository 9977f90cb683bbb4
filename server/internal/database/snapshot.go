package database

import (
	"database/sql"

	"gorm.io/gorm"
)

// ReadSnapshot runs the queries of read on one snapshot. tx keeps the conditions of db.
// Preload is a second query, so without a snapshot a concurrent deletion can leave a required association nil.
func ReadSnapshot[Result any](db *gorm.DB, read func(tx *gorm.DB) (Result, error)) (result Result, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		result, err = read(tx)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return result, err
}
