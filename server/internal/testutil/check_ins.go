package testutil

import (
	"net/http"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/model"
)

// PostCheckIn sends a check-in at place from position.
func (c *Client) PostCheckIn(place model.Place, position geo.Point) Response {
	return c.Post("/checkins", JSON{"placeId": place.ID, "lat": position.Lat, "lng": position.Lng})
}

// CreateCheckIn makes the client's first check-in of the day at place.
func (c *Client) CreateCheckIn(place model.Place) api.CheckInResult {
	c.server.t.Helper()
	return Decode[api.CheckInResult](c.PostCheckIn(place, place.Location), http.StatusCreated)
}
