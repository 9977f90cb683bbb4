// Package idempotency runs a write's transaction at most once per Idempotency-Key.
package idempotency

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/apperror"
)

// ErrKeyReused reports a key that was first sent with another method or path.
var ErrKeyReused = apperror.New(apperror.KindConflict, "idempotency_key_reused")

// Request identifies one write of one user. RequestLine is its method and path.
type Request struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Key         uuid.UUID `gorm:"primaryKey"`
	RequestLine string
}

type idempotencyRecord struct {
	Request
	Result    *string
	CreatedAt time.Time
}

type contextKey struct{}

// WithRequest returns a context whose transaction is deduplicated by request.
func WithRequest(ctx context.Context, request Request) context.Context {
	return context.WithValue(ctx, contextKey{}, request)
}

// GetRequest returns the request of WithRequest, and false when the write has no key.
func GetRequest(ctx context.Context) (Request, bool) {
	request, ok := ctx.Value(contextKey{}).(Request)
	return request, ok
}

// IsReplay reports whether the write of ctx has already committed, so that RunTransaction will not run its operation.
func IsReplay(ctx context.Context, db *gorm.DB) (bool, error) {
	request, ok := GetRequest(ctx)
	if !ok {
		return false, nil
	}
	var recordCount int64
	err := db.WithContext(ctx).Model(&idempotencyRecord{}).Where("user_id = ? AND key = ?", request.UserID, request.Key).Count(&recordCount).Error
	return recordCount > 0, err
}

// RunTransaction runs operation in a transaction. When ctx has a Request, it stores the result
// as JSON in the same transaction, and a replay returns that result without running operation.
// Results are kept indefinitely, so they must not hold another user's data.
// Call it once per HTTP request.
func RunTransaction[Result any](ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) (Result, error)) (Result, error) {
	var result Result
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if request, ok := GetRequest(ctx); ok {
			result, err = runOnce(tx, request, operation)
		} else {
			result, err = operation(tx)
		}
		return err
	})
	return result, err
}

// ExecTransaction is RunTransaction for an operation without a result.
func ExecTransaction(ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) error) error {
	_, err := RunTransaction(ctx, db, func(tx *gorm.DB) (struct{}, error) {
		return struct{}{}, operation(tx)
	})
	return err
}

func runOnce[Result any](tx *gorm.DB, request Request, operation func(tx *gorm.DB) (Result, error)) (result Result, err error) {
	record := idempotencyRecord{Request: request}
	// The insert waits for a concurrent transaction with the same key to finish.
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&record)
	if insertion.Error != nil {
		return result, fmt.Errorf("insert idempotency key: %w", insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return loadResult[Result](tx, request)
	}
	if result, err = operation(tx); err != nil {
		return result, err
	}
	content, err := json.Marshal(result)
	if err != nil {
		return result, fmt.Errorf("encode idempotent result: %w", err)
	}
	return result, tx.Model(&record).Update("result", string(content)).Error
}

func loadResult[Result any](tx *gorm.DB, request Request) (result Result, err error) {
	var record idempotencyRecord
	if err := tx.Take(&record, "user_id = ? AND key = ?", request.UserID, request.Key).Error; err != nil {
		return result, fmt.Errorf("load idempotent result: %w", err)
	}
	if record.RequestLine != request.RequestLine {
		return result, ErrKeyReused
	}
	err = json.Unmarshal([]byte(*record.Result), &result)
	return result, err
}
