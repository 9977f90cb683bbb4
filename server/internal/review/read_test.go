package review_test

import (
	"encoding/base64"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func listReviewIDs(client *testutil.Client, path string) (ids []uuid.UUID) {
	for _, item := range testutil.ListItemByItem[api.Review](client, path) {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestFiltersSelectAndOrderReviewsAcrossPages(t *testing.T) {
	f := startFixture(t)
	postCheckIn(f.author, f.placeID).RequireStatus(http.StatusCreated)
	photographer := f.CreateMember()
	visited := f.author.CreateReview(f.placeID, 2)
	withPhoto := photographer.CreateReview(f.placeID, 1)
	photographer.UploadPhoto(f.placeID, &withPhoto.ID)
	plain := f.CreateMember().CreateReview(f.placeID, 5)
	answered := f.CreateMember().CreateReview(f.placeID, 2)
	f.owner.PostReply(answered.ID, "Thank you!").RequireStatus(http.StatusOK)

	for filter, expected := range map[string][]uuid.UUID{
		"newest":          {answered.ID, plain.ID, withPhoto.ID, visited.ID},
		"visited":         {visited.ID},
		"withPhotos":      {withPhoto.ID},
		"lowest":          {withPhoto.ID, answered.ID, visited.ID, plain.ID},
		"unansweredFirst": {plain.ID, withPhoto.ID, visited.ID, answered.ID},
	} {
		assert.Equal(t, expected, listReviewIDs(f.Visitor, f.getListPath()+"?filter="+filter), filter)
	}
}

func TestPhotoFilterOmitsReviewWhosePhotoWasDeleted(t *testing.T) {
	f := startFixture(t)
	created := f.author.CreateReview(f.placeID, 4)
	uploaded := f.author.UploadPhoto(f.placeID, &created.ID)

	f.author.Delete("/photos/" + uploaded.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listReviewIDs(f.Visitor, f.getListPath()+"?filter=withPhotos"))
}

func TestInvalidRankCursorIsRefused(t *testing.T) {
	f := startFixture(t)
	timeKey := `"time":"2027-01-01T00:00:00Z","id":"` + uuid.NewString() + `"`

	for _, content := range []string{"corrupt", "null", `{"rank":1}`, "{" + timeKey + "}", `{"rank":99999999999,` + timeKey + "}"} {
		cursor := base64.RawURLEncoding.EncodeToString([]byte(content))
		f.Visitor.Get(f.getListPath()+"?filter=lowest&cursor="+cursor).RequireError(http.StatusBadRequest, "invalid_cursor")
	}
}

func TestBlockedAuthorIsHiddenOnlyFromTheBlocker(t *testing.T) {
	f := startFixture(t)
	created := f.author.CreateReview(f.placeID, 4)
	blocker := f.CreateMember()

	testutil.InsertRow(f.Server, model.Block{BlockerID: blocker.User.ID, BlockedID: f.author.User.ID})

	assert.Empty(t, listReviewIDs(blocker, f.getListPath()))
	blocker.Get(getReviewPath(created)).RequireStatus(http.StatusNotFound)
	assert.Len(t, listReviewIDs(f.owner, f.getListPath()), 1)
}

func TestRemovedReviewIsHiddenFromOtherUsers(t *testing.T) {
	f := startFixture(t)
	removed := f.createRemovedReview()

	for _, client := range []*testutil.Client{f.Visitor, f.owner} {
		assert.Empty(t, listReviewIDs(client, f.getListPath()))
		client.Get(getReviewPath(removed)).RequireStatus(http.StatusNotFound)
	}
}

func TestOwnReviewsIncludeRemovedOneWithItsReason(t *testing.T) {
	f := startFixture(t)
	f.CreateMember().CreateReview(f.placeID, 3)
	f.createRemovedReview()

	items := testutil.ListItemByItem[api.ReviewDetail](f.author, "/me/reviews")

	require.Len(t, items, 1)
	assert.Equal(t, new(testutil.RemovalReason), items[0].RemovalReason)
	assert.Equal(t, f.placeID, items[0].Place.ID)
}

func TestReviewsOfHiddenPlaceExistOnlyForOwnerAndModerators(t *testing.T) {
	f := startFixture(t)
	created := f.author.CreateReview(f.placeID, 4)

	require.NoError(t, f.DB.Updates(model.Place{ID: f.placeID, Status: model.PlaceHidden}).Error)

	for client, expectedStatus := range map[*testutil.Client]int{
		f.Visitor: http.StatusNotFound, f.author: http.StatusNotFound, f.owner: http.StatusOK, f.CreateModerator(): http.StatusOK,
	} {
		client.Get(f.getListPath()).RequireStatus(expectedStatus)
		client.Get(getReviewPath(created)).RequireStatus(expectedStatus)
	}
	f.author.Put(getReviewPath(created), editBody).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listReviewIDs(f.author, "/me/reviews"))
}
