// Package cleanup deletes expired sign-in codes, sessions and notifications.
package cleanup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	notificationRetention = 30 * 24 * time.Hour
	// batchSize keeps each statement far below the statement timeout.
	batchSize = 1000
)

// DeleteExpiredRows deletes the rows that have expired by now. Replicas may call it concurrently.
func DeleteExpiredRows(ctx context.Context, db *gorm.DB, now time.Time) error {
	db = db.WithContext(ctx)
	return errors.Join(
		deleteRowsBefore(db, "sign_in_codes", "expires_at", now),
		deleteRowsBefore(db, "sessions", "expires_at", now),
		deleteRowsBefore(db, "notifications", "created_at", now.Add(-notificationRetention)),
	)
}

// deleteRowsBefore skips locked rows, so it never waits for a request or another replica.
func deleteRowsBefore(db *gorm.DB, table, timeColumn string, cutoff time.Time) error {
	statement := fmt.Sprintf(
		"DELETE FROM %[1]s WHERE ctid = ANY (ARRAY(SELECT ctid FROM %[1]s WHERE %[2]s < ? LIMIT ? FOR UPDATE SKIP LOCKED))",
		table, timeColumn)
	for {
		deletion := db.Exec(statement, cutoff, batchSize)
		if deletion.Error != nil {
			return fmt.Errorf("delete expired %s: %w", table, deletion.Error)
		}
		if deletion.RowsAffected < batchSize {
			return nil
		}
	}
}
