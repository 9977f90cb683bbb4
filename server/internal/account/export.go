package account

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// exportQuery is one statement, so that all sections come from one snapshot. It names each column,
// because some would reveal other people's data: who owns a business, or who blocked the user.
//
//go:embed export.sql
var exportQuery string

// ExportData returns what is stored about the user, as one JSON value per kind of record.
// An image's URL is mediaURLPrefix followed by its storage key.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID, mediaURLPrefix string) (map[string]any, error) {
	var sections []struct{ Name, Content string }
	params := map[string]any{"userID": userID, "mediaURLPrefix": mediaURLPrefix}
	if err := s.db.WithContext(ctx).Raw(exportQuery, params).Scan(&sections).Error; err != nil {
		return nil, fmt.Errorf("export data of user %s: %w", userID, err)
	}
	export := map[string]any{"exportedAt": s.clock.Now()}
	for _, section := range sections {
		export[section.Name] = json.RawMessage(section.Content)
	}
	return export, nil
}
