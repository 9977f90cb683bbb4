package model

import (
	"time"

	"github.com/google/uuid"
)

// ReportTargetType is a kind of content that can be reported.
type ReportTargetType string

// Report target types.
const (
	TargetReview  ReportTargetType = "review"
	TargetPhoto   ReportTargetType = "photo"
	TargetReply   ReportTargetType = "reply"
	TargetMessage ReportTargetType = "message"
)

// ReportStatus is the state of a report.
type ReportStatus string

// Report statuses.
const (
	ReportOpen      ReportStatus = "open"
	ReportUpheld    ReportStatus = "upheld"
	ReportDismissed ReportStatus = "dismissed"
)

// ReportTarget identifies reportable content. The TargetID of a reply is the ID of its review.
type ReportTarget struct {
	TargetType ReportTargetType
	TargetID   uuid.UUID
}

// Report is a member's request that a moderator examine a target.
type Report struct {
	ID uuid.UUID `gorm:"default:gen_random_uuid()"`
	ReportTarget
	ReporterID uuid.UUID
	Reason     string
	Status     ReportStatus
	// ClosedBy is the moderator who upheld or dismissed the report.
	ClosedBy  *uuid.UUID
	ClosedAt  *time.Time
	CreatedAt time.Time
}
