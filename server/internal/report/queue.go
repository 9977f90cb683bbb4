package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/paging"
)

const maxReportsPerGroup = 20

var queueOrder = paging.TimeOrder[model.Report]{
	TimeColumn: "created_at", IDColumn: "id", IsOldestFirst: true,
	GetKey: func(report model.Report) paging.TimeKey { return paging.TimeKey{Time: report.CreatedAt, ID: report.ID} },
}

// Group is one target with its open reports.
type Group struct {
	Content
	Author *model.User
	Place  *model.Place
	// Photos holds the reported photo, or the photos of the reported review.
	Photos []model.Photo `gorm:"-"`
	// Reports holds the oldest maxReportsPerGroup of the ReportCount open reports.
	Reports     []model.Report `gorm:"-"`
	ReportCount int            `gorm:"-"`
}

type groupsByTarget map[model.ReportTarget]*Group

// ListGroups returns the targets that have open reports, in the order of their oldest one.
func (s *Service) ListGroups(ctx context.Context, request paging.Request) (paging.Page[Group], error) {
	// One snapshot keeps the queries consistent while targets are deleted or resolved.
	return database.ReadSnapshot(s.db.WithContext(ctx), func(tx *gorm.DB) (paging.Page[Group], error) {
		oldestReports, err := queueOrder.FindPage(tx.Where(`status = 'open' AND id = (
			SELECT id FROM reports AS sibling
			WHERE status = 'open' AND target_id = reports.target_id AND target_type = reports.target_type
			ORDER BY created_at, id LIMIT 1)`), request)
		if err != nil {
			return paging.Page[Group]{}, err
		}
		groups, err := loadGroups(tx, oldestReports.Items)
		return paging.Page[Group]{Items: groups, NextCursor: oldestReports.NextCursor}, err
	})
}

// loadGroups returns the group of each report's target, in the same order.
func loadGroups(tx *gorm.DB, reports []model.Report) ([]Group, error) {
	targetIDs := make([]uuid.UUID, len(reports))
	for index, report := range reports {
		targetIDs[index] = report.TargetID
	}
	// A review and its reply share an ID, so candidates can hold more targets than reports does.
	var candidates []*Group
	if err := queryContent(tx).Preload("Author").Preload("Place").Find(&candidates, "target_id IN ?", targetIDs).Error; err != nil {
		return nil, fmt.Errorf("load reported content: %w", err)
	}
	byTarget := groupsByTarget{}
	for _, candidate := range candidates {
		byTarget[candidate.ReportTarget] = candidate
	}
	if err := byTarget.attachReports(tx, targetIDs); err != nil {
		return nil, err
	}
	if err := byTarget.attachPhotos(tx, targetIDs); err != nil {
		return nil, err
	}
	groups := make([]Group, len(reports))
	for index, report := range reports {
		groups[index] = *byTarget[report.ReportTarget]
	}
	return groups, nil
}

func (g groupsByTarget) attachReports(tx *gorm.DB, targetIDs []uuid.UUID) error {
	var rows []struct {
		model.Report
		ReportCount int
	}
	err := tx.Raw(`
		SELECT * FROM (
			SELECT *, count(*) OVER target AS report_count, row_number() OVER (target ORDER BY created_at, id) AS row_number
			FROM reports WHERE status = 'open' AND target_id IN ?
			WINDOW target AS (PARTITION BY target_id, target_type)
		) AS numbered WHERE row_number <= ? ORDER BY row_number`, targetIDs, maxReportsPerGroup).Find(&rows).Error
	if err != nil {
		return fmt.Errorf("load open reports: %w", err)
	}
	for _, row := range rows {
		group := g[row.ReportTarget]
		group.Reports, group.ReportCount = append(group.Reports, row.Report), row.ReportCount
	}
	return nil
}

func (g groupsByTarget) attachPhotos(tx *gorm.DB, targetIDs []uuid.UUID) error {
	var photos []model.Photo
	err := tx.Order("created_at, id").Find(&photos, "status = 'visible' AND (id IN ? OR review_id IN ?)", targetIDs, targetIDs).Error
	if err != nil {
		return fmt.Errorf("load reported photos: %w", err)
	}
	for _, photo := range photos {
		g.appendPhoto(model.ReportTarget{TargetType: model.TargetPhoto, TargetID: photo.ID}, photo)
		if photo.ReviewID != nil {
			g.appendPhoto(model.ReportTarget{TargetType: model.TargetReview, TargetID: *photo.ReviewID}, photo)
		}
	}
	return nil
}

func (g groupsByTarget) appendPhoto(target model.ReportTarget, photo model.Photo) {
	if group, ok := g[target]; ok {
		group.Photos = append(group.Photos, photo)
	}
}
