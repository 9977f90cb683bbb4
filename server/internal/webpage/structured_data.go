package webpage

import (
	"cmp"
	"time"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/hours"
)

// schemaTypes holds the schema.org subtype of LocalBusiness for each category that has one.
var schemaTypes = map[category.ID]string{
	category.Restaurant: "Restaurant",
	category.Cafe:       "CafeOrCoffeeShop",
	category.Bakery:     "Bakery",
	category.Grocery:    "GroceryStore",
	category.Store:      "Store",
	category.Gym:        "ExerciseGym",
	category.Pool:       "PublicSwimmingPool",
	category.Salon:      "BeautySalon",
	category.Clinic:     "MedicalClinic",
	category.Pharmacy:   "Pharmacy",
}

type schemaNode = map[string]any

// BuildStructuredData returns the place as schema.org JSON-LD. html/template encodes and escapes it.
func (v *placeView) BuildStructuredData() map[string]any {
	row := v.Place
	address := schemaNode{"@type": "PostalAddress", "addressLocality": v.CityName, "addressCountry": row.Neighborhood.City.CountryCode}
	business := schemaNode{
		"@context": "https://schema.org",
		"@type":    cmp.Or(schemaTypes[row.CategoryID], "LocalBusiness"),
		"name":     v.Name,
		"url":      v.URL,
		"address":  address,
		"geo":      schemaNode{"@type": "GeoCoordinates", "latitude": row.Location.Lat, "longitude": row.Location.Lng},
	}
	if row.Address != "" {
		address["streetAddress"] = row.Address
	}
	if row.Phone != nil {
		business["telephone"] = row.Phone
	}
	if v.CoverURL != "" {
		business["image"] = v.CoverURL
	}
	if nodes := buildHoursNodes(row.Hours, v.ReopensOn); len(nodes) > 0 {
		business["openingHoursSpecification"] = nodes
	}
	if len(v.MenuItems) > 0 {
		business["hasMenu"] = v.URL + "#menu"
	}
	if row.RatingCount > 0 {
		business["aggregateRating"] = schemaNode{"@type": "AggregateRating", "ratingValue": row.RatingAvg, "reviewCount": row.RatingCount}
		business["review"] = buildReviewNodes(v.Reviews)
	}
	return business
}

func buildHoursNodes(week hours.Week, reopensOn *time.Time) (nodes []schemaNode) {
	for _, interval := range week {
		if interval.Closed {
			continue
		}
		node := schemaNode{"@type": "OpeningHoursSpecification", "dayOfWeek": getWeekdayName(interval.Weekday), "opens": interval.Opens, "closes": interval.Closes}
		if isAllDay(interval) {
			node["closes"] = "23:59" // Search engines read 00:00 to 00:00 as closed all day.
		}
		if reopensOn != nil {
			node["validFrom"] = reopensOn.Format(time.DateOnly)
		}
		nodes = append(nodes, node)
	}
	return nodes
}

func buildReviewNodes(reviews []reviewView) (nodes []schemaNode) {
	for _, row := range reviews {
		nodes = append(nodes, schemaNode{
			"@type":         "Review",
			"author":        schemaNode{"@type": "Person", "name": row.User.DisplayName},
			"datePublished": row.LocalDate.Format(time.DateOnly),
			"reviewBody":    row.Text,
			"reviewRating":  schemaNode{"@type": "Rating", "ratingValue": row.Rating},
		})
	}
	return nodes
}
