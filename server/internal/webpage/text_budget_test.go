package webpage_test

import (
	"fmt"
	"html"
	"math/rand/v2"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/hours"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/storage"
	"dorobar.app/server/internal/testutil"
)

const maxPageBytes = 20_000

// textLengths holds the character counts of each menu item and review of a place.
type textLengths struct{ itemName, itemDescription, review, reply int }

// generateText returns random Persian letters, which compress worse than prose.
func generateText(random *rand.Rand, length int) string {
	letters := []rune("ابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی")
	text := make([]rune, length)
	for index := range text {
		text[index] = letters[random.IntN(len(letters))]
	}
	return string(text)
}

// createLargestPlace returns a place at the API's limits for names, address, hours and menu items.
func createLargestPlace(server *testutil.Server, random *rand.Rand, lengths textLengths) (model.Place, *testutil.Client) {
	owner := server.CreateMember()
	row := model.Place{
		Name: generateText(random, 120), Address: generateText(random, 300), Phone: new("+982155500142"), OwnerID: &owner.User.ID,
	}
	for index := range 28 {
		formatTime := func(hour int) string { return fmt.Sprintf("%02d:%02d", hour, random.IntN(60)) }
		row.Hours = append(row.Hours, hours.Interval{Weekday: index / 4, Opens: formatTime(index % 4 * 6), Closes: formatTime(index%4*6 + 4)})
	}
	menuItems := make([]model.MenuItem, 200)
	for index := range menuItems {
		menuItems[index] = model.MenuItem{
			Name: generateText(random, lengths.itemName), Description: new(generateText(random, lengths.itemDescription)), Price: random.Int64N(1e15),
		}
	}
	return server.CreatePlace(row, menuItems...), owner
}

// createLargestReview adds an answered review with five photos, by a member who has an avatar and a check-in.
func createLargestReview(server *testutil.Server, row model.Place, owner *testutil.Client, random *rand.Rand, lengths textLengths) {
	author := server.CreateUser(model.User{DisplayName: generateText(random, 40), AvatarKey: new(storage.NewImageKey())})
	author.CreateCheckIn(row)
	response := author.Post("/reviews", testutil.JSON{"placeId": row.ID, "rating": 1 + random.IntN(5), "text": generateText(random, lengths.review)})
	reviewID := testutil.Decode[api.Review](response, http.StatusCreated).ID
	owner.PostReply(reviewID, generateText(random, lengths.reply)).RequireStatus(http.StatusOK)
	for range 5 {
		author.UploadPhoto(row.ID, &reviewID)
	}
}

func measureCompressedPage(server *testutil.Server, pagePath string) (byteCount int) {
	client := server.Visitor.WithHeader("Accept-Encoding", "gzip")
	for _, match := range regexp.MustCompile(`rel="stylesheet" href="([^"]+)"`).FindAllStringSubmatch(getPage(server.Visitor, pagePath), -1) {
		byteCount += len(getPage(client, match[1]))
	}
	return byteCount + len(getPage(client, pagePath))
}

func TestLargestPlacePageWithStyleSheetsIsUnder20KB(t *testing.T) {
	server, random := testutil.StartServer(t), rand.New(rand.NewPCG(1, 2))
	for _, kind := range []model.TransitKind{model.TransitBus, model.TransitBus, model.TransitBus, model.TransitMetro, model.TransitMetro} {
		name := generateText(random, 120)
		testutil.InsertRow(server, model.TransitStop{CityID: server.City.ID, SourceKey: name, Kind: kind, Name: name, Location: testutil.Origin})
	}

	// Each case fills maxSectionLength: with the fewest items, with the most reviews, and with the most menu items.
	for _, lengths := range []textLengths{
		{itemName: 80, itemDescription: 200, review: 2000, reply: 1000},
		{itemName: 80, itemDescription: 190, review: 100, reply: 45},
		{itemName: 1, itemDescription: 1, review: 100, reply: 45},
	} {
		row, owner := createLargestPlace(server, random, lengths)
		for range 6 {
			createLargestReview(server, row, owner, random, lengths)
		}
		for range 10 {
			owner.UploadPhoto(row.ID, nil)
		}

		byteCount := measureCompressedPage(server, "/b/"+row.Slug+"?lang=fa")

		t.Logf("%+v: %d bytes", lengths, byteCount)
		assert.Less(t, byteCount, maxPageBytes, "%+v", lengths)
	}
}

// followLinks returns the page at pagePath and those that its links labeled linkText lead to.
func followLinks(client *testutil.Client, pagePath, linkText string) []string {
	body := getPage(client, pagePath)
	link := regexp.MustCompile(`href="([^"]+)"[^>]*>` + linkText + "<").FindStringSubmatch(body)
	if link == nil {
		return []string{body}
	}
	return append([]string{body}, followLinks(client, html.UnescapeString(link[1]), linkText)...)
}

func TestPagesOfLongMenuShowEachItemOnce(t *testing.T) {
	server := testutil.StartServer(t)
	var menuItems []model.MenuItem
	var expected []string
	for index := range 200 {
		expected = append(expected, fmt.Sprint("Dish number ", index))
		menuItems = append(menuItems, model.MenuItem{Name: expected[index]})
	}

	pages := followLinks(server.Visitor, "/b/"+server.CreatePlace(model.Place{}, menuItems...).Slug, "More of the menu")

	assert.Greater(t, len(pages), 1)
	assert.Equal(t, expected, regexp.MustCompile(`Dish number \d+`).FindAllString(strings.Join(pages, ""), -1))
}

func TestInvalidMenuStartShowsFirstPage(t *testing.T) {
	server := testutil.StartServer(t)
	row := server.CreatePlace(model.Place{}, model.MenuItem{Name: "Tahchin"})

	for _, start := range []string{"-1", "1", "text", "99999999999999999999"} {
		assert.Contains(t, getPage(server.Visitor, "/b/"+row.Slug+"?menuStart="+start), "Tahchin", start)
	}
}

func TestPagesOfLongestReviewsShowEachReviewOnce(t *testing.T) {
	server := testutil.StartServer(t)
	row := server.CreatePlace(model.Place{})
	for index := range 3 {
		createReview(server, row, strings.Repeat("a", 2000), fmt.Sprint("Reply ", index, strings.Repeat(".", 993)))
	}

	pages := followLinks(server.Visitor, "/b/"+row.Slug, "Older reviews")

	assert.Len(t, pages, 3)
	assert.Equal(t, []string{"Reply 2", "Reply 1", "Reply 0"}, regexp.MustCompile(`Reply \d`).FindAllString(strings.Join(pages, ""), -1))
}
