package place

import (
	"context"
	"encoding/binary"
	"errors"
	"math/bits"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
)

// sitemapShardSize is the expected maximum of places in a shard. A sitemap file allows 50,000 URLs.
const sitemapShardSize = 10_000

// maxSitemapShardCount is the number of distinct 16-bit ID prefixes.
const maxSitemapShardCount = 1 << 16

// CountSitemapShards returns the number of equal ID ranges that the approved places are split into.
// IDs are uniformly random, so the ID at offset sitemapShardSize gives the width of a range without
// counting the table. The result is a power of two, which keeps the ranges stable as places are added.
func (s *Service) CountSitemapShards(ctx context.Context) (int, error) {
	var boundary model.Place
	err := s.db.WithContext(ctx).Select("id").Where("status = 'approved'").Order("id").Offset(sitemapShardSize).Take(&boundary).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 1, nil
	}
	prefix := binary.BigEndian.Uint16(boundary.ID[:])
	return min(2<<bits.LeadingZeros16(prefix), maxSitemapShardCount), err
}

// ListSitemapSlugs returns the slugs of the approved places in range shardIndex of shardCount.
func (s *Service) ListSitemapSlugs(ctx context.Context, shardIndex, shardCount int) ([]string, error) {
	query := s.db.WithContext(ctx).Model(&model.Place{}).Where("status = 'approved' AND id >= ?", getShardStart(shardIndex, shardCount))
	if shardIndex+1 < shardCount {
		query = query.Where("id < ?", getShardStart(shardIndex+1, shardCount))
	}
	var slugs []string
	err := query.Pluck("slug", &slugs).Error
	return slugs, err
}

func getShardStart(shardIndex, shardCount int) (start uuid.UUID) {
	binary.BigEndian.PutUint16(start[:], uint16(shardIndex*(maxSitemapShardCount/shardCount)))
	return start
}
