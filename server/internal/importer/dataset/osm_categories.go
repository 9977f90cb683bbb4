package dataset

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/model"
)

// categoryTable maps tags to categories. The first matching row wins.
var categoryTable = tagTable[category.ID]{
	{category.Pharmacy, matchTag("amenity", "pharmacy")},
	{category.Pharmacy, matchTag("healthcare", "pharmacy")},
	{category.Pharmacy, matchTag("shop", "chemist")},

	{category.Clinic, matchTag("amenity", "clinic", "doctors", "dentist", "hospital", "veterinary")},

	{category.Restaurant, matchTag("amenity", "restaurant", "fast_food", "food_court")},
	{category.Restaurant, matchTag("craft", "caterer")},

	{category.Cafe, matchTag("amenity", "cafe", "ice_cream", "juice_bar")},
	{category.Cafe, matchTag("shop", "cafe", "ice_cream")},

	{category.Bakery, matchTag("shop", "bakery", "pastry", "confectionery")},
	{category.Bakery, matchTag("craft", "bakery", "confectionery")},

	{category.Grocery, matchTag("shop",
		"supermarket", "convenience", "grocery", "general", "greengrocer", "farm", "butcher", "seafood",
		"dairy", "cheese", "deli", "food", "frozen_food", "health_food", "nuts", "rice", "pasta", "spices",
		"honey", "chocolate", "coffee", "tea", "beverages", "water")},

	{category.Pool, matchTag("leisure", "swimming_pool", "water_park", "sauna")},
	{category.Pool, matchAll(matchTag("leisure", "sports_centre"), matchTag("sport", "swimming"))},
	{category.Pool, matchTag("amenity", "public_bath")},

	{category.Gym, matchTag("leisure", "fitness_centre", "sports_centre", "sports_hall")},

	{category.Salon, matchTag("shop", "hairdresser", "beauty", "massage", "tattoo")},

	{category.Repair, matchTag("shop",
		"repair", "car_repair", "motorcycle_repair", "shoe_repair", "tyres", "locksmith", "tailor")},
	{category.Repair, matchTag("craft",
		"electronics_repair", "electrician", "plumber", "hvac", "glaziery", "key_cutter", "locksmith",
		"shoemaker", "watchmaker", "tailor", "dressmaker", "upholsterer", "carpenter", "welder", "roofer")},
	{category.Repair, matchTag("amenity", "car_wash")},

	{category.Store, matchTag("amenity", "marketplace", "internet_cafe")},
	{category.Store, matchKey("shop")},
	{category.Clinic, matchKey("healthcare")},
	{category.Store, matchKey("craft")},
}

// transitTable requires railway=station because proposed stations also carry station=subway.
var transitTable = tagTable[model.TransitKind]{
	{model.TransitMetro, matchAll(matchTag("railway", "station"), matchTag("station", "subway", "light_rail"))},
	{model.TransitBus, matchTag("highway", "bus_stop")},
	{model.TransitBus, matchTag("amenity", "bus_station")},
	{model.TransitBus, matchAll(matchTag("public_transport", "platform"), matchTag("bus", "yes"))},
}

// exclusionTable lists the tags of places and stops that the public cannot visit.
var exclusionTable = tagTable[SkipReason]{
	{SkipPrivate, matchTag("access", "private", "no")},
	{SkipNotInService, matchTag("shop", "vacant")},
	{SkipNotInService, matchTag("disused", "yes")},
	{SkipNotInService, matchTag("abandoned", "yes")},
	{SkipNotInService, matchTag("proposed", "yes", "station")},
	{SkipNotInService, matchTag("construction", "yes", "station")},
}

type tagMatcher func(osm.Tags) bool

type tagTable[Value ~string] []struct {
	value   Value
	matches tagMatcher
}

// findValue returns the value of the first row that matches tags, or "".
func (t tagTable[Value]) findValue(tags osm.Tags) Value {
	for _, row := range t {
		if row.matches(tags) {
			return row.value
		}
	}
	return ""
}

// matchTag compares the first entry of key's semicolon-separated list with values.
func matchTag(key string, values ...string) tagMatcher {
	return func(tags osm.Tags) bool {
		value, _, _ := strings.Cut(tags.Find(key), ";")
		return slices.Contains(values, value)
	}
}

// matchKey matches every value of key except "no".
func matchKey(key string) tagMatcher {
	return func(tags osm.Tags) bool {
		value := tags.Find(key)
		return value != "" && value != "no"
	}
}

func matchAll(first, second tagMatcher) tagMatcher {
	return func(tags osm.Tags) bool { return first(tags) && second(tags) }
}
