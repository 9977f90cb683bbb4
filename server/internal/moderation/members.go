package moderation

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/audit"
	"dorobar.app/server/internal/idempotency"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/user"
)

var errCannotSuspendModerator = apperror.New(apperror.KindRuleViolation, "cannot_suspend_moderator")

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

var memberOrder = paging.TimeOrder[model.User]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey:     func(row model.User) paging.TimeKey { return paging.TimeKey{Time: row.CreatedAt, ID: row.ID} },
}

// MemberFilter selects members. Its zero value selects all of them.
type MemberFilter struct {
	// Query is a part of the display name, or a whole email address.
	Query       string
	IsSuspended *bool
}

// SearchMembers returns the members that match filter, newest first.
func (s *Service) SearchMembers(ctx context.Context, filter MemberFilter, request paging.Request) (paging.Page[model.User], error) {
	query := s.db.WithContext(ctx)
	if text := strings.TrimSpace(filter.Query); text != "" {
		// translate folds the Arabic yeh and kaf of some keyboards to their Persian forms.
		query = query.Where("translate(display_name, 'يك', 'یک') ILIKE translate(?, 'يك', 'یک') OR email = ?",
			"%"+likeEscaper.Replace(text)+"%", strings.ToLower(text))
	}
	if filter.IsSuspended != nil {
		query = query.Where("(suspended_at IS NOT NULL) = ?", *filter.IsSuspended)
	}
	return memberOrder.FindPage(query, request)
}

// SuspendMember ends the sessions of a member and prevents new ones. A moderator cannot be suspended.
func (s *Service) SuspendMember(ctx context.Context, moderator model.User, memberID uuid.UUID, reason string) (model.User, error) {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		member, err := user.FindForUpdate(tx, memberID)
		switch {
		case err != nil:
			return err
		case member.Role == model.RoleModerator:
			return errCannotSuspendModerator
		case member.SuspendedAt != nil:
			return apperror.ErrAlreadyDecided
		}
		if err := tx.Delete(&model.Session{}, "user_id = ?", memberID).Error; err != nil {
			return fmt.Errorf("delete sessions of user %s: %w", memberID, err)
		}
		member.SuspendedAt, member.SuspensionReason = new(s.clock.Now()), &reason
		return storeSuspension(tx, moderator, member, model.AuditMemberSuspended)
	})
	if err != nil {
		return model.User{}, err
	}
	s.hub.PublishEvent(ctx, realtime.Event{Type: realtime.SessionsChanged, UserID: memberID})
	return user.FindWithHome(s.db.WithContext(ctx), memberID)
}

// ReinstateMember lets a suspended member sign in again.
func (s *Service) ReinstateMember(ctx context.Context, moderator model.User, memberID uuid.UUID) (model.User, error) {
	err := idempotency.ExecTransaction(ctx, s.db, func(tx *gorm.DB) error {
		member, err := user.FindForUpdate(tx, memberID)
		if err != nil {
			return err
		}
		if member.SuspendedAt == nil {
			return apperror.ErrAlreadyDecided
		}
		member.SuspendedAt, member.SuspensionReason = nil, nil
		return storeSuspension(tx, moderator, member, model.AuditMemberReinstated)
	})
	if err != nil {
		return model.User{}, err
	}
	return user.FindWithHome(s.db.WithContext(ctx), memberID)
}

// storeSuspension stores the suspension columns of a locked member and audits action.
func storeSuspension(tx *gorm.DB, moderator, member model.User, action model.AuditAction) error {
	if err := tx.Select("suspended_at", "suspension_reason").Updates(&member).Error; err != nil {
		return fmt.Errorf("update suspension of user %s: %w", member.ID, err)
	}
	entry := model.AuditEntry{Action: action, TargetID: member.ID, TargetName: member.DisplayName, Reason: member.SuspensionReason}
	return audit.RecordAction(tx, moderator, entry)
}
