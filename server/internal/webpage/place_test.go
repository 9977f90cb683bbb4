package webpage_test

import (
	"encoding/json"
	"fmt"
	"html"
	"image/color"
	"image/png"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/boombuler/barcode/qr"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/category"
	"dorobar.app/server/internal/database"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func getPage(client *testutil.Client, pagePath string) string {
	response := client.Get(pagePath)
	response.RequireStatus(http.StatusOK)
	return string(response.Body)
}

func findSubmatch(t *testing.T, pattern, body string) string {
	t.Helper()
	match := regexp.MustCompile(pattern).FindStringSubmatch(body)
	require.NotNil(t, match, "no match for %s", pattern)
	return match[1]
}

func parseStructuredData(t *testing.T, body string) (data map[string]any) {
	t.Helper()
	require.NoError(t, json.Unmarshal([]byte(findSubmatch(t, `(?s)ld\+json">(.*?)</script>`, body)), &data))
	return data
}

func createReview(server *testutil.Server, row model.Place, text, reply string) {
	response := server.CreateMember().Post("/reviews", testutil.JSON{"placeId": row.ID, "rating": 4, "text": text})
	created := testutil.Decode[api.Review](response, http.StatusCreated)
	server.DB.Model(&model.Review{ID: created.ID}).Updates(model.Review{OwnerReply: &reply, ReplyAt: &created.CreatedAt})
}

func TestPlacePage(t *testing.T) {
	server := testutil.StartServer(t)
	row := server.CreatePlace(model.Place{
		Name: "نارنج", NameEn: new("Narenj"), CategoryID: category.Restaurant, Phone: new("+982155500142"), CoverKey: new("cover.jpg"),
		Hours: hours.Week{{Weekday: 0, Opens: "09:00", Closes: "23:30"}, {Weekday: 1, Opens: "09:00", Closes: "23:30"}},
	}, model.MenuItem{Name: "Tahchin", Price: 4_200_000})
	createReview(server, row, "Generous portions and quick service.", "Thank you!")
	testutil.InsertRow(server, model.TransitStop{CityID: server.City.ID, Kind: model.TransitMetro, Name: "Jahad", Location: testutil.MoveNorth(1240)})
	pageURL := server.URL + "/b/narenj"

	t.Run("shows the details and links in English", func(t *testing.T) {
		body := html.UnescapeString(getPage(server.Visitor, pageURL))

		for _, expected := range []string{
			"until 23:30", "Saturday – Sunday", "4,200,000", "rial", "Generous portions and quick service.", "Thank you!", "9 January 2027", "1.2 km",
			`href="tel:+982155500142"`, "destination=35.7575,51.41", "dorobar://places/" + row.ID.String(),
			`rel="canonical" href="` + pageURL + `"`, `"og:image" content="` + server.URL + `/media/cover.jpg"`,
		} {
			assert.Contains(t, body, expected)
		}
	})
	t.Run("uses Persian digits, toman and Jalali dates in Persian", func(t *testing.T) {
		body := getPage(server.Visitor.WithHeader("Accept-Language", "fa-IR"), pageURL)

		for _, expected := range []string{`<html lang="fa" dir="rtl">`, "تا ۲۳:۳۰", ">۴۲۰٬۰۰۰<", "تومان", "۱۹ دی ۱۴۰۵", "۴٫۰"} {
			assert.Contains(t, body, expected)
		}
	})
	t.Run("prefers the lang parameter to Accept-Language", func(t *testing.T) {
		assert.Contains(t, getPage(server.Visitor.WithHeader("Accept-Language", "fa"), pageURL+"?lang=en"), `<html lang="en" dir="ltr">`)
	})
	t.Run("has structured data", func(t *testing.T) {
		assert.Subset(t, parseStructuredData(t, getPage(server.Visitor, pageURL)), map[string]any{
			"@type": "Restaurant", "name": "Narenj", "url": pageURL, "telephone": "+982155500142",
			"aggregateRating": map[string]any{"@type": "AggregateRating", "ratingValue": 4.0, "reviewCount": 1.0},
		})
	})
	t.Run("allows no scripts", func(t *testing.T) {
		assert.Contains(t, server.Visitor.Get(pageURL).Header.Get("Content-Security-Policy"), "default-src 'none'")
	})
	t.Run("rejects a corrupt cursor", func(*testing.T) {
		server.Visitor.Get(pageURL + "?cursor=corrupt").RequireStatus(http.StatusBadRequest)
	})
}

func TestImportedPlaceWithoutDetailsRendersInEveryCategory(t *testing.T) {
	server := testutil.StartServer(t)
	for _, categoryID := range category.All {
		row := server.CreatePlace(model.Place{Name: "آفتاب", CategoryID: categoryID, Source: model.SourceOSM})

		body := getPage(server.Visitor, "/b/"+row.Slug)

		assert.Regexp(t, "(?s)Hours not listed.*No reviews yet.*OpenStreetMap contributors", body)
		assert.NotContains(t, body, "tel:")
	}
}

func TestPlacePageDescribesOpenStateOnSaturdayNoon(t *testing.T) {
	server := testutil.StartServer(t)
	for expected, row := range map[string]model.Place{
		"Closes soon</strong> · 12:30":                          {Hours: hours.Week{{Weekday: 0, Opens: "09:00", Closes: "12:30"}}},
		"Open</strong> · until Sunday 12:00":                    {Hours: hours.Week{{Weekday: 0, Opens: "12:00", Closes: "12:00"}}},
		"Closed</strong> · opens 16:00":                         {Hours: hours.Week{{Weekday: 0, Opens: "16:00", Closes: "21:00"}}},
		"Closed</strong> · opens tomorrow 08:00":                {Hours: hours.Week{{Weekday: 1, Opens: "08:00", Closes: "10:00"}}},
		"Closed</strong> · opens Saturday 08:00":                {Hours: hours.Week{{Weekday: 0, Opens: "08:00", Closes: "10:00"}}},
		"Temporarily closed</strong> · reopens 12 January 2027": {ReopensOn: new(testutil.StartTime.AddDate(0, 0, 3))},
	} {
		assert.Contains(t, getPage(server.Visitor, "/b/"+server.CreatePlace(row).Slug), expected)
	}
}

func TestMarkupStaysTextInPageAndStructuredData(t *testing.T) {
	const markup = `"></title></script><b onclick='x'>&amp;<!--`
	server := testutil.StartServer(t)
	row := server.CreatePlace(model.Place{Name: markup, Address: markup}, model.MenuItem{Name: "menu" + markup, Description: new(markup)})
	createReview(server, row, "review"+markup, "reply"+markup)

	body := getPage(server.Visitor, "/b/"+row.Slug)

	assert.NotContains(t, body+getPage(server.Visitor, "/b/"+row.Slug+"/qr"), "<b ")
	for _, prefix := range []string{"<h1><bdi>", "menu", "review", "reply"} {
		assert.Contains(t, body, prefix+html.EscapeString(markup))
	}
	data := parseStructuredData(t, body)
	assert.Equal(t, markup, data["name"])
	assert.Subset(t, data["review"].([]any)[0], map[string]any{"reviewBody": "review" + markup})
}

func TestNextLinkLeadsToOlderReviews(t *testing.T) {
	server := testutil.StartServer(t)
	row := server.CreatePlace(model.Place{})
	for index := range 6 {
		createReview(server, row, fmt.Sprintf("Review number %d of this cafe.", index), "Thanks")
	}

	firstPage := getPage(server.Visitor, "/b/"+row.Slug)
	secondPage := getPage(server.Visitor, html.UnescapeString(findSubmatch(t, `href="([^"]+)" rel="next"`, firstPage)))

	assert.NotContains(t, firstPage, "Review number 0")
	assert.Contains(t, secondPage, "Review number 0")
}

func TestUnapprovedPlaceHasNotFoundPage(t *testing.T) {
	server := testutil.StartServer(t)
	pendingPath := "/b/" + server.CreatePlace(model.Place{Status: model.PlacePending}).Slug
	for _, pagePath := range []string{"/b/unknown", pendingPath, pendingPath + "/qr", pendingPath + "/qr.png"} {
		response := server.Visitor.Get(pagePath)

		response.RequireStatus(http.StatusNotFound)
		assert.Contains(t, string(response.Body), "<h1>Page not found</h1>")
	}
}

func TestDatabaseFailureHasUnavailablePage(t *testing.T) {
	server := testutil.StartServer(t)
	require.NoError(t, database.Close(server.DB))

	response := server.Visitor.Get("/b/narenj")

	response.RequireStatus(http.StatusServiceUnavailable)
	assert.Contains(t, string(response.Body), "Try again")
}

func TestQRCodeEncodesPageURLInsideQuietZone(t *testing.T) {
	const quietZoneModules = 4
	server := testutil.StartServer(t)
	pageURL := server.URL + "/b/" + url.PathEscape(server.CreatePlace(model.Place{Name: "نارنج"}).Slug)
	expected, err := qr.Encode(pageURL, qr.M, qr.Auto)
	require.NoError(t, err)

	actual, err := png.Decode(strings.NewReader(getPage(server.Visitor, pageURL+"/qr.png")))

	require.NoError(t, err)
	moduleCount := expected.Bounds().Dx()
	modulePixels := actual.Bounds().Dx() / (moduleCount + 2*quietZoneModules)
	for index := range moduleCount * moduleCount {
		x, y := index%moduleCount, index/moduleCount
		pixel := actual.At((x+quietZoneModules)*modulePixels, (y+quietZoneModules)*modulePixels)
		require.Equal(t, color.GrayModel.Convert(expected.At(x, y)), color.GrayModel.Convert(pixel), "module %d,%d", x, y)
	}
}
