package moderation

import (
	"context"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
)

var auditOrder = paging.TimeOrder[model.AuditEntry]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey:     func(row model.AuditEntry) paging.TimeKey { return paging.TimeKey{Time: row.CreatedAt, ID: row.ID} },
}

// ListAuditEntries returns the actions of all moderators, newest first.
func (s *Service) ListAuditEntries(ctx context.Context, request paging.Request) (paging.Page[model.AuditEntry], error) {
	return auditOrder.FindPage(s.db.WithContext(ctx), request)
}
