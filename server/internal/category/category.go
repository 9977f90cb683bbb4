// Package category lists the kinds of business.
package category

import (
	"dorobar.app/server/internal/i18n"
)

// ID identifies a category.
type ID string

// Categories.
const (
	Restaurant ID = "restaurant"
	Cafe       ID = "cafe"
	Bakery     ID = "bakery"
	Grocery    ID = "grocery"
	Store      ID = "store"
	Gym        ID = "gym"
	Pool       ID = "pool"
	Salon      ID = "salon"
	Repair     ID = "repair"
	Clinic     ID = "clinic"
	Pharmacy   ID = "pharmacy"
)

// All holds every category in display order.
var All = []ID{Restaurant, Cafe, Bakery, Grocery, Store, Gym, Pool, Salon, Repair, Clinic, Pharmacy}

// IsFood reports whether places of the category have a menu.
func (id ID) IsFood() bool {
	return id == Restaurant || id == Cafe || id == Bakery
}

// IsMedical reports whether visits reveal health information. Such check-ins are never shared.
func (id ID) IsMedical() bool {
	return id == Clinic || id == Pharmacy
}

// GetName returns the category's name in language.
func (id ID) GetName(language i18n.Language) string {
	return language.Translate("category."+string(id), nil)
}
