package webpage

import (
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/place"
)

// placeView is the data of the place page and its poster.
type placeView struct {
	place.Detail
	Name             string
	CategoryName     string
	NeighborhoodName string
	CityName         string
	Path             string
	URL              string
	CoverURL         string
	OpenState        openStateView
	HoursRows        []hoursRow
	// ReopensOn is set during a temporary closure.
	ReopensOn        *time.Time
	Menu             menuView
	Reviews          []reviewView
	NextReviewCursor *string
}

func (h *Handler) servePlace(c *gin.Context) {
	data, view, err := h.loadPlacePage(c, "place")
	if err != nil {
		h.renderError(c, err)
		return
	}
	menuStartIndex, _ := strconv.Atoi(c.Query("menuStart")) // Any invalid value selects the first page.
	view.Menu = newMenuView(view.MenuItems, menuStartIndex)
	reviews, err := h.listReviews(c.Request.Context(), view.Place.ID, c.Query("cursor"))
	if err != nil {
		h.renderError(c, err)
		return
	}
	for _, row := range reviews.Items {
		view.Reviews = append(view.Reviews, newReviewView(row, view.Place.Timezone))
	}
	view.NextReviewCursor = reviews.NextCursor
	h.renderPage(c, http.StatusOK, data)
}

// loadPlacePage returns a page about the place of the request's slug, and that page's Content.
func (h *Handler) loadPlacePage(c *gin.Context, name string) (page, *placeView, error) {
	detail, err := h.Places.GetPublicDetail(c.Request.Context(), c.Param("slug"))
	if err != nil {
		return page{}, nil, err
	}
	data := h.newPage(c, name)
	format := formatter{data.Language}
	view := h.newPlaceView(detail, format)
	data.Title, data.Content = view.Name, view
	data.Description = format.translate("place.description", "Category", view.CategoryName, "Neighborhood", view.NeighborhoodName, "City", view.CityName)
	return data, view, nil
}

func (h *Handler) newPlaceView(detail place.Detail, format formatter) *placeView {
	row, area, now := detail.Place, detail.Place.Neighborhood, h.Clock.Now()
	localTime := row.Timezone.GetTime(now)
	state := hours.GetOpenState(row.Hours, localTime, row.IsTemporarilyClosed(now))
	view := &placeView{
		Detail:           detail,
		Name:             format.language.SelectName(row.Name, row.NameEn),
		CategoryName:     row.CategoryID.GetName(format.language),
		NeighborhoodName: format.language.SelectName(area.Name, area.NameEn),
		CityName:         area.City.Name,
		Path:             getPlacePath(row.Slug),
		URL:              h.PublicURL + getPlacePath(row.Slug),
		OpenState:        format.describeOpenState(state),
		HoursRows:        format.buildHoursRows(row.Hours, localTime),
	}
	if format.language == i18n.Persian && area.City.NameFa != nil {
		view.CityName = *area.City.NameFa
	}
	if row.CoverKey != nil {
		view.CoverURL = h.PublicURL + "/media/" + *row.CoverKey
	}
	if state.Status == hours.TemporarilyClosed {
		view.ReopensOn = row.ReopensOn
	}
	return view
}

func getPlacePath(slug string) string {
	return "/b/" + url.PathEscape(slug)
}
