// Package apperror defines the errors that clients are told about.
// Any other error is logged and reported as an internal error.
package apperror

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"dorobar.app/server/internal/i18n"
)

// Kind classifies an error. Package httpapi maps each kind to one HTTP status.
type Kind int

// Error kinds.
const (
	KindInternal Kind = iota
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnsupportedMedia
	KindRuleViolation
	KindRateLimited
	KindUnavailable
)

// Errors that several features return.
var (
	ErrInternal        = New(KindInternal, "internal")
	ErrUnauthenticated = New(KindUnauthenticated, "unauthenticated")
	ErrForbidden       = New(KindForbidden, "forbidden")
	ErrNotFound        = New(KindNotFound, "not_found")
	ErrAlreadyDecided  = New(KindConflict, "already_decided")
	ErrRateLimited     = New(KindRateLimited, "rate_limited")
	ErrUnavailable     = New(KindUnavailable, "unavailable")
)

// Error is a client-facing error. Its text is the i18n message "error.<Code>".
type Error struct {
	Kind Kind
	Code string
	// Field names the request field at fault, if any.
	Field string
	// Params fills the message's placeholders. Digits in the values are localized.
	Params i18n.Params
	// RetryAfter is set with KindRateLimited.
	RetryAfter time.Duration
	// ReviewID is the existing review of a duplicate submission.
	ReviewID *uuid.UUID
}

// New returns an error of the given kind.
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

// NewFieldError returns a KindInvalid error for one request field.
func NewFieldError(field, code string) *Error {
	return &Error{Kind: KindInvalid, Code: code, Field: field}
}

// WrapUnavailable marks cause as the failure of a dependency such as Redis, SMTP or the media store.
func WrapUnavailable(cause error) error {
	return fmt.Errorf("%w: %w", ErrUnavailable, cause)
}

// WithParams returns a copy of the error with the message's placeholder values.
func (e *Error) WithParams(params i18n.Params) *Error {
	result := *e
	result.Params = params
	return &result
}

func (e *Error) Error() string {
	return e.Code
}

// Is makes errors with equal codes match in errors.Is.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}
