package httpapi

import (
	"net/url"

	"github.com/oapi-codegen/runtime/types"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/phone"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/storage"
)

func (s *Server) toPlace(row model.Place) api.Place {
	now := s.Clock.Now()
	result := api.Place{
		ID:             row.ID,
		Name:           row.Name,
		NameEn:         row.NameEn,
		CategoryID:     api.CategoryID(row.CategoryID),
		Lat:            row.Location.Lat,
		Lng:            row.Location.Lng,
		Address:        row.Address,
		Phone:          row.Phone,
		NeighborhoodID: row.NeighborhoodID,
		OwnerID:        row.OwnerID,
		Status:         api.PlaceStatus(row.Status),
		StatusReason:   row.StatusReason,
		Slug:           row.Slug,
		RatingAvg:      row.RatingAvg,
		RatingCount:    row.RatingCount,
		CreatedAt:      row.CreatedAt,
		Hours:          mapItems(row.Hours, toOpeningHours),
		UtcOffset:      row.Timezone.FormatOffset(now),
	}
	if row.IsTemporarilyClosed(now) {
		result.ReopensOn = &types.Date{Time: *row.ReopensOn}
	}
	if row.CoverKey != nil {
		result.ThumbnailURL = new(s.getMediaURL(storage.GetThumbnailKey(*row.CoverKey)))
	}
	return result
}

func (s *Server) toPlaceDetail(detail place.Detail, language i18n.Language) api.PlaceDetail {
	row := detail.Place
	result := api.PlaceDetail{
		Place:         s.toPlace(row),
		Neighborhood:  toNeighborhood(*row.Neighborhood, language),
		Source:        api.PlaceSource(row.Source),
		MenuItems:     mapItems(detail.MenuItems, toMenuItem),
		MenuUpdatedAt: row.MenuUpdatedAt,
		TransitStops:  mapItems(detail.TransitStops, toTransitStop),
		RatingSummary: api.RatingSummary{Average: row.RatingAvg, Count: row.RatingCount, Histogram: row.RatingHistogram[:]},
		Photos:        mapItems(detail.Photos, s.toPhoto),
		PhotoCount:    row.PhotoCount,
	}
	if row.Phone != nil {
		result.FormattedPhone = new(phone.FormatNational(*row.Phone))
	}
	if row.Status == model.PlaceApproved {
		result.PageURL = new(s.Settings.PublicURL + "/b/" + url.PathEscape(row.Slug))
	}
	if viewer := detail.Viewer; viewer != nil {
		result.Viewer = &api.PlaceViewer{
			IsOwner:         viewer.IsOwner,
			IsSaved:         viewer.IsSaved,
			HasPendingClaim: viewer.HasPendingClaim,
			ReviewID:        viewer.ReviewID,
		}
	}
	return result
}

// toNeighborhood needs row.City to be loaded.
func toNeighborhood(row model.Neighborhood, language i18n.Language) api.Neighborhood {
	cityName := row.City.Name
	if language == i18n.Persian {
		cityName = getOrDefault(row.City.NameFa, cityName)
	}
	return api.Neighborhood{
		ID:        row.ID,
		Name:      row.Name,
		NameEn:    row.NameEn,
		City:      cityName,
		CenterLat: row.Center.Lat,
		CenterLng: row.Center.Lng,
	}
}

func toOpeningHours(interval hours.Interval) api.OpeningHours {
	return api.OpeningHours{Weekday: interval.Weekday, Opens: interval.Opens, Closes: interval.Closes, Closed: interval.Closed}
}

func toMenuItem(row model.MenuItem) api.MenuItem {
	return api.MenuItem{ID: row.ID, Name: row.Name, Price: row.Price, Description: row.Description}
}

func toTransitStop(stop place.NearbyStop) api.TransitStop {
	return api.TransitStop{
		ID:             stop.ID,
		Name:           stop.Name,
		NameEn:         stop.NameEn,
		Kind:           api.TransitKind(stop.Kind),
		Lat:            stop.Location.Lat,
		Lng:            stop.Location.Lng,
		DistanceMeters: stop.DistanceMeters,
	}
}
