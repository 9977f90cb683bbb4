package model

import (
	"time"

	"github.com/google/uuid"

	"dorobar.app/server/internal/hours"
)

// DecisionStatus is the state of a claim or a correction.
type DecisionStatus string

// Decision statuses.
const (
	DecisionPending  DecisionStatus = "pending"
	DecisionApproved DecisionStatus = "approved"
	DecisionRejected DecisionStatus = "rejected"
)

// Claim is a member's request to become the owner of a place.
type Claim struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	PlaceID      uuid.UUID
	Place        *Place `gorm:"->"`
	UserID       uuid.UUID
	User         *User `gorm:"->"`
	Note         string
	Status       DecisionStatus
	StatusReason *string
	CreatedAt    time.Time
}

// CorrectionKind names what a correction changes.
type CorrectionKind string

// Correction kinds.
const (
	CorrectionHours    CorrectionKind = "hours"
	CorrectionPhone    CorrectionKind = "phone"
	CorrectionName     CorrectionKind = "name"
	CorrectionLocation CorrectionKind = "location"
	CorrectionClosed   CorrectionKind = "closed"
)

// Suggestion is the content of a correction. Only Note and the fields that Kind names are stored.
type Suggestion struct {
	Kind  CorrectionKind
	Hours hours.Week `gorm:"serializer:json"`
	Phone *string
	Name  *string
	Lat   *float64
	Lng   *float64
	Note  *string
}

// Correction is a member's request to change one fact of a place.
type Correction struct {
	ID      uuid.UUID `gorm:"default:gen_random_uuid()"`
	PlaceID uuid.UUID
	Place   *Place `gorm:"->"`
	UserID  uuid.UUID
	User    *User `gorm:"->"`
	Suggestion
	Status    DecisionStatus
	CreatedAt time.Time
}

// AuditAction is a kind of moderator action.
type AuditAction string

// Audit actions.
const (
	AuditPlaceApproved      AuditAction = "placeApproved"
	AuditPlaceRejected      AuditAction = "placeRejected"
	AuditPlaceHidden        AuditAction = "placeHidden"
	AuditPlaceRestored      AuditAction = "placeRestored"
	AuditPlaceEdited        AuditAction = "placeEdited"
	AuditClaimApproved      AuditAction = "claimApproved"
	AuditClaimRejected      AuditAction = "claimRejected"
	AuditCorrectionApplied  AuditAction = "correctionApplied"
	AuditCorrectionRejected AuditAction = "correctionRejected"
	AuditReviewRemoved      AuditAction = "reviewRemoved"
	AuditPhotoRemoved       AuditAction = "photoRemoved"
	AuditReplyRemoved       AuditAction = "replyRemoved"
	AuditMessageRemoved     AuditAction = "messageRemoved"
	AuditReportsDismissed   AuditAction = "reportsDismissed"
	AuditMemberSuspended    AuditAction = "memberSuspended"
	AuditMemberReinstated   AuditAction = "memberReinstated"
)

// AuditEntry records one moderator action.
type AuditEntry struct {
	ID            uuid.UUID `gorm:"default:gen_random_uuid()"`
	ModeratorID   uuid.UUID
	ModeratorName string
	Action        AuditAction
	TargetID      uuid.UUID
	TargetName    string
	Reason        *string
	CreatedAt     time.Time
}
