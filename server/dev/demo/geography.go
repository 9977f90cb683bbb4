package demo

import (
	"context"
	"fmt"
	"path/filepath"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/importer"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/neighborhood"
)

// osmNeighborhoodLevel is the admin_level of Tehran's neighborhoods.
const osmNeighborhoodLevel = 11

var tehran = importer.CityInput{Name: "Tehran", NameFa: "تهران", Timezone: "Asia/Tehran", CountryCode: "IR", Calendar: "persian"}

type geographyData struct {
	Neighborhoods []neighborhoodEntry
	Stops         []stopEntry
}

type neighborhoodEntry struct {
	Name     string
	NameEn   string `yaml:"nameEn"`
	Center   geo.Point
	Boundary orb.Ring
}

type stopEntry struct {
	Kind     model.TransitKind
	Name     string
	NameEn   string `yaml:"nameEn"`
	Location geo.Point
}

func (s *seeder) seedGeography(ctx context.Context) error {
	geography, err := readData[geographyData]("geography")
	if err != nil {
		return err
	}
	s.setDaysAgo(placeAgeDays)
	if s.city, err = importer.AddCity(ctx, s.db, tehran); err != nil {
		return err
	}
	if err := s.createGeography(ctx, geography); err != nil {
		return err
	}
	// Each center also lies in the imported neighborhood of the same name.
	for _, entry := range geography.Neighborhoods {
		if s.neighborhoods[entry.NameEn], err = neighborhood.FindByLocation(s.db, entry.Center); err != nil {
			return fmt.Errorf("find neighborhood %s: %w", entry.NameEn, err)
		}
	}
	return nil
}

func (s *seeder) createGeography(ctx context.Context, geography geographyData) error {
	if s.DataDirectory != "" {
		return s.importExtract(ctx)
	}
	if err := createEach(ctx, geography.Neighborhoods, s.createNeighborhood); err != nil {
		return err
	}
	return createEach(ctx, geography.Stops, s.createStop)
}

func (s *seeder) importExtract(ctx context.Context) error {
	request := importer.Request{Path: filepath.Join(s.DataDirectory, "tehran.osm.pbf"), CityName: s.city.Name}
	fmt.Fprintln(s.Progress, "Importing", request.Path)
	return s.db.Transaction(func(tx *gorm.DB) error {
		// The pool's timeout is meant for requests, not for bulk inserts.
		if err := tx.Exec("SET LOCAL statement_timeout = 0").Error; err != nil {
			return err
		}
		if _, err := importer.ImportOSM(ctx, tx, request, importer.OSMOptions{NeighborhoodLevel: osmNeighborhoodLevel}); err != nil {
			return fmt.Errorf("DEV_DATA_DIR: %w", err)
		}
		return nil
	})
}

func (s *seeder) createNeighborhood(_ context.Context, entry neighborhoodEntry) error {
	row := model.Neighborhood{
		CityID: s.city.ID, SourceKey: entry.NameEn, Name: entry.Name, NameEn: &entry.NameEn,
		Center: entry.Center, Boundary: orb.MultiPolygon{{entry.Boundary}},
	}
	neighborhood.SetDerivedColumns(&row)
	return s.db.Create(&row).Error
}

func (s *seeder) createStop(_ context.Context, entry stopEntry) error {
	return s.db.Create(&model.TransitStop{
		CityID: s.city.ID, SourceKey: entry.NameEn, Kind: entry.Kind, Name: entry.Name, NameEn: &entry.NameEn, Location: entry.Location,
	}).Error
}
