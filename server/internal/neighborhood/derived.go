package neighborhood

import (
	"github.com/paulmach/orb"

	"dorobar.app/server/internal/geo"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/textnorm"
)

// SetDerivedColumns fills Bounds and SearchTokens. Call it before every insert or update.
func SetDerivedColumns(neighborhood *model.Neighborhood) {
	bound := orb.Point{neighborhood.Center.Lng, neighborhood.Center.Lat}.Bound()
	if len(neighborhood.Boundary) > 0 {
		bound = neighborhood.Boundary.Bound()
	}
	neighborhood.Bounds = geo.Bounds{West: bound.Left(), South: bound.Bottom(), East: bound.Right(), North: bound.Top()}
	englishName := i18n.English.SelectName(neighborhood.Name, neighborhood.NameEn)
	neighborhood.SearchTokens = textnorm.BuildSearchVector(neighborhood.Name, englishName)
}
