// Package model declares the database rows. Responses never serialize them directly.
package model

import (
	"github.com/google/uuid"
	"github.com/paulmach/orb"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/localtime"
)

// City defines the time zone, phone region and calendar of its places.
type City struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	Name        string
	NameFa      *string
	Timezone    localtime.Zone
	CountryCode string
	Calendar    localtime.Calendar
}

// Neighborhood is a named area of a city. Boundary is nil when only its center is known.
type Neighborhood struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	CityID    uuid.UUID
	City      *City `gorm:"->"`
	SourceKey string
	Name      string
	NameEn    *string
	Center    geo.Point        `gorm:"embedded;embeddedPrefix:center_"`
	Boundary  orb.MultiPolygon `gorm:"serializer:json"`

	// Written by neighborhood.SetDerivedColumns.
	Bounds       geo.Bounds `gorm:"embedded"`
	SearchTokens string     `gorm:"->:false;<-" json:"-"`
}

// TransitKind distinguishes bus stops from metro stations.
type TransitKind string

// Transit kinds.
const (
	TransitBus   TransitKind = "bus"
	TransitMetro TransitKind = "metro"
)

// TransitStop is a bus stop or a metro station.
type TransitStop struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	CityID    uuid.UUID
	SourceKey string
	Kind      TransitKind
	Name      string
	NameEn    *string
	Location  geo.Point `gorm:"embedded"`
}
