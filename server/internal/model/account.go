package model

import (
	"time"

	"github.com/google/uuid"

	"dorobar.app/server/internal/i18n"
)

// Role is a user's privilege level. Ownership of a place is Place.OwnerID, not the role.
type Role string

// Roles.
const (
	RoleMember    Role = "member"
	RoleOwner     Role = "owner"
	RoleModerator Role = "moderator"
)

// User is an account.
type User struct {
	ID                   uuid.UUID `gorm:"default:gen_random_uuid()"`
	Email                string    `json:"-"`
	DisplayName          string
	AvatarKey            *string
	HomeNeighborhoodID   *uuid.UUID
	HomeNeighborhood     *Neighborhood `gorm:"->"`
	Role                 Role
	Language             i18n.Language
	Points               int
	ReviewCount          int
	UpheldReportCount    int
	SharesCheckIns       bool
	EmailsUnreadMessages bool
	PushToken            *string `json:"-"`
	RulesAcceptedAt      *time.Time
	SuspendedAt          *time.Time
	SuspensionReason     *string
	CreatedAt            time.Time
}

// SignInCode is the latest one-time code sent to an address.
type SignInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// Session is the row that a JWT names. Deleting it revokes the token.
type Session struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID    uuid.UUID
	User      *User `gorm:"->"`
	CreatedAt time.Time
	ExpiresAt time.Time
}
