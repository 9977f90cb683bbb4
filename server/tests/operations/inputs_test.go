package operations_test

import (
	"fmt"
	"maps"
	"net/url"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/testutil"
)

// Each array has an item, from which listJSONVariants derives the malformed ones.
var (
	openingHours = []testutil.JSON{{"weekday": 0, "opens": "09:00", "closes": "17:00"}}
	menuItems    = []testutil.JSON{{"name": "Tahchin", "price": 4_200_000}}

	businessBody   = testutil.BuildBusinessInput(testutil.JSON{"hours": openingHours, "menuItems": menuItems})
	claimBody      = testutil.JSON{"note": "Call the number on the door."}
	correctionBody = testutil.JSON{"kind": "location", "lat": testutil.Origin.Lat, "lng": testutil.Origin.Lng, "hours": openingHours}
	messageBody    = testutil.JSON{"body": "Hello"}
	reasonBody     = testutil.JSON{"reason": testutil.RemovalReason}
	reviewBody     = testutil.JSON{"rating": 5, "text": testutil.ReviewText}
)

var socketHandshakeHeader = map[string]string{
	"Connection": "Upgrade", "Upgrade": "websocket", "Sec-WebSocket-Version": "13", "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
}

func buildReportBody(reviewID string) testutil.JSON {
	return testutil.JSON{"targetType": "review", "targetId": reviewID, "reason": "Spam"}
}

func buildPositionQuery(position geo.Point) url.Values {
	return url.Values{"lat": {fmt.Sprint(position.Lat)}, "lng": {fmt.Sprint(position.Lng)}}
}

// buildTextQuery returns the position of testutil.Origin and the parameter name with the value text.
func buildTextQuery(name, text string) url.Values {
	return copyWith(buildPositionQuery(testutil.Origin), name, []string{text})
}

// buildMapQuery adds bounds that contain testutil.Origin to query.
func buildMapQuery(query url.Values) url.Values {
	maps.Copy(query, url.Values{"west": {"51"}, "south": {"35"}, "east": {"52"}, "north": {"36"}})
	return query
}

// inputFunc creates an operation's resources and returns a valid input.
type inputFunc func(fixture) input

func useNoInput(fixture) input { return input{} }

func useBody(body testutil.JSON) inputFunc {
	return func(fixture) input { return input{body: body} }
}

func useID(getID func(fixture) string) inputFunc {
	return func(f fixture) input { return input{id: getID(f)} }
}

func useIDAndBody(getID func(fixture) string, body testutil.JSON) inputFunc {
	return func(f fixture) input { return input{id: getID(f), body: body} }
}

// addListItem serves a list that needs no input.
func addListItem(createItem func(fixture) string) inputFunc {
	return func(f fixture) input {
		createItem(f)
		return input{}
	}
}
