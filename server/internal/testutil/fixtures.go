package testutil

import (
	"cmp"
	"math"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/localtime"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/neighborhood"
	"dorobar.app/server/internal/place"
)

// Origin is the center of Server.Neighborhood and the default location of a place.
var Origin = geo.Point{Lat: 35.7575, Lng: 51.41}

// MoveNorth returns the point distanceMeters north of Origin.
func MoveNorth(distanceMeters float64) geo.Point {
	return geo.Point{Lat: Origin.Lat + distanceMeters/geo.EarthRadiusMeters*180/math.Pi, Lng: Origin.Lng}
}

// CreateCity inserts city, with Tehran's values in its zero fields and the Gregorian calendar.
func (s *Server) CreateCity(city model.City) model.City {
	city.Timezone = cmp.Or(city.Timezone, "Asia/Tehran")
	city.CountryCode = cmp.Or(city.CountryCode, "IR")
	city.Calendar = cmp.Or(city.Calendar, localtime.Gregorian)
	return InsertRow(s, city)
}

// CreateNeighborhood inserts row in row.City, or in Server.City when that is nil.
func (s *Server) CreateNeighborhood(row model.Neighborhood) model.Neighborhood {
	row.City = cmp.Or(row.City, &s.City)
	row.CityID = row.City.ID
	row.SourceKey = cmp.Or(row.SourceKey, uuid.NewString())
	neighborhood.SetDerivedColumns(&row)
	return InsertRow(s, row)
}

// CreatePlace inserts row. Its zero fields default to an approved cafe at Origin, in the
// neighborhood of its location, or in Server.Neighborhood when the location is not covered.
func (s *Server) CreatePlace(row model.Place, menuItems ...model.MenuItem) model.Place {
	row.Name = cmp.Or(row.Name, "Test Place")
	row.CategoryID = cmp.Or(row.CategoryID, category.Cafe)
	row.Location = cmp.Or(row.Location, Origin)
	row.Status = cmp.Or(row.Status, model.PlaceApproved)
	row.Source = cmp.Or(row.Source, model.SourceOwner)
	area, err := neighborhood.FindByLocation(s.DB, row.Location)
	if err != nil {
		require.ErrorIs(s.t, err, neighborhood.ErrOutsideCoveredArea)
		area = s.Neighborhood
	}
	place.SetNeighborhood(&row, area)
	require.NoError(s.t, place.Create(s.DB, &row))
	if len(menuItems) > 0 {
		require.NoError(s.t, place.ReplaceMenu(s.DB, &row, menuItems, s.Clock.Now()))
	}
	return row
}

// CreateUser inserts row, with a member's values in its zero fields, and returns a signed-in client.
func (s *Server) CreateUser(row model.User) *Client {
	row.Email = cmp.Or(row.Email, uuid.NewString()+"@dorobar.test")
	row.DisplayName = cmp.Or(row.DisplayName, "Test Member")
	row.Role = cmp.Or(row.Role, model.RoleMember)
	row.Language = cmp.Or(row.Language, i18n.English)
	row = InsertRow(s, row)
	token, err := s.Services.Auth.CreateSession(s.DB, row.ID)
	require.NoError(s.t, err)
	client := s.Visitor.WithToken(token)
	client.User = row
	return client
}

// CreateMember returns a signed-in client of a new member.
func (s *Server) CreateMember() *Client {
	return s.CreateUser(model.User{})
}

// CreateModerator returns a signed-in client of a new moderator.
func (s *Server) CreateModerator() *Client {
	return s.CreateUser(model.User{DisplayName: "Test Moderator", Role: model.RoleModerator})
}

// CreateOwnedPlace inserts row as the business of a new owner.
func (s *Server) CreateOwnedPlace(row model.Place) (model.Place, *Client) {
	owner := s.CreateUser(model.User{DisplayName: "Test Owner", Role: model.RoleOwner})
	row.OwnerID = &owner.User.ID
	return s.CreatePlace(row), owner
}

// InsertRow inserts a model row and returns it with its generated columns.
func InsertRow[Row any](server *Server, row Row) Row {
	server.t.Helper()
	require.NoError(server.t, server.DB.Create(&row).Error)
	return row
}

// FindRow returns the stored row with the given ID.
func FindRow[Row any](server *Server, id uuid.UUID) Row {
	server.t.Helper()
	var row Row
	require.NoError(server.t, server.DB.Take(&row, "id = ?", id).Error)
	return row
}

// ListRows returns every stored row of a model.
func ListRows[Row any](server *Server) []Row {
	server.t.Helper()
	var rows []Row
	require.NoError(server.t, server.DB.Find(&rows).Error)
	return rows
}
