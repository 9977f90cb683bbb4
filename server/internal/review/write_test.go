package review_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestReviewWithTwoPhotosEarnsTwentyPoints(t *testing.T) {
	f := startFixture(t)

	created := f.author.CreateReview(f.placeID, 4)
	photos := []api.Photo{f.author.UploadPhoto(f.placeID, &created.ID), f.author.UploadPhoto(f.placeID, &created.ID)}

	assert.Equal(t, 20, f.findAuthor().Points)
	assert.Equal(t, 1, created.Author.ReviewCount)
	assert.Equal(t, photos, getReview(f.Visitor, created).Photos)
}

func TestReviewsSetTheRatingSummary(t *testing.T) {
	f := startFixture(t)

	for _, rating := range []int{5, 5, 4, 1} {
		f.CreateMember().CreateReview(f.placeID, rating)
	}

	assert.Equal(t, api.RatingSummary{Average: 3.75, Count: 4, Histogram: []int{1, 0, 0, 1, 2}}, f.getPlace().RatingSummary)
}

func TestSecondReviewReturnsTheFirstID(t *testing.T) {
	f := startFixture(t)
	first := f.author.CreateReview(f.placeID, 4)

	failure := f.author.PostReview(f.placeID, 5).RequireError(http.StatusConflict, "review_exists")

	assert.Equal(t, &first.ID, failure.ReviewID)
}

func TestConcurrentSubmissionsCreateOneReview(t *testing.T) {
	f := startFixture(t)
	statuses := make([]int, 3)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = f.author.PostReview(f.placeID, 4).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, statuses)
	assert.Equal(t, 10, f.findAuthor().Points)
}

func TestReplayedSubmissionReturnsTheFirstResult(t *testing.T) {
	f := startFixture(t)
	client := f.author.WithHeader("Idempotency-Key", uuid.NewString())
	first := client.CreateReview(f.placeID, 4)

	assert.Equal(t, first, client.CreateReview(f.placeID, 4))
	assert.Equal(t, 10, f.findAuthor().Points)
}

func TestReplayedSubmissionDoesNotRestoreDeletedReview(t *testing.T) {
	f := startFixture(t)
	client := f.author.WithHeader("Idempotency-Key", uuid.NewString())
	first := client.CreateReview(f.placeID, 4)
	f.author.Delete(getReviewPath(first)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, first.ID, client.CreateReview(f.placeID, 4).ID)
	assert.Empty(t, testutil.ListRows[model.Review](f.Server))
}

func TestOwnerCannotReviewOwnPlace(t *testing.T) {
	f := startFixture(t)

	f.owner.PostReview(f.placeID, 5).RequireError(http.StatusUnprocessableEntity, "own_place_review")
}

func TestUnapprovedPlaceCannotBeReviewed(t *testing.T) {
	server := testutil.StartServer(t)
	pending := server.CreatePlace(model.Place{Status: model.PlacePending})

	server.CreateMember().PostReview(pending.ID, 5).RequireStatus(http.StatusNotFound)
	server.CreateModerator().PostReview(pending.ID, 5).RequireStatus(http.StatusNotFound)
}

func TestTextLengthCountsCodePointsAfterTrimming(t *testing.T) {
	f := startFixture(t)

	for text, expectedStatus := range map[string]int{
		strings.Repeat("ن", 19) + "  ": http.StatusBadRequest,
		strings.Repeat("ن", 20):        http.StatusCreated,
		strings.Repeat("😀", 2000):      http.StatusCreated,
		strings.Repeat("a", 2001):      http.StatusBadRequest,
	} {
		f.CreateMember().Post("/reviews", testutil.JSON{"placeId": f.placeID, "rating": 3, "text": text}).RequireStatus(expectedStatus)
	}
}

func TestReviewIsVisitedOnlyAfterItsAuthorCheckedIn(t *testing.T) {
	f := startFixture(t)
	postCheckIn(f.author, f.placeID).RequireStatus(http.StatusCreated)

	assert.True(t, f.author.CreateReview(f.placeID, 4).IsVisited)
	assert.False(t, f.CreateMember().CreateReview(f.placeID, 4).IsVisited)
}

func TestReviewNotifiesTheOwner(t *testing.T) {
	f := startFixture(t)

	f.author.CreateReview(f.placeID, 4)

	assert.Equal(t, []model.NotificationEvent{model.EventReviewReceived}, f.ListNotificationEvents(f.owner.User.ID))
}

func TestReviewByBlockedMemberDoesNotNotifyTheOwner(t *testing.T) {
	f := startFixture(t)
	testutil.InsertRow(f.Server, model.Block{BlockerID: f.owner.User.ID, BlockedID: f.author.User.ID})

	f.author.CreateReview(f.placeID, 4)

	assert.Empty(t, f.ListNotificationEvents(f.owner.User.ID))
}

func TestEditUpdatesTheRatingWithoutPoints(t *testing.T) {
	f := startFixture(t)
	created := f.author.CreateReview(f.placeID, 4)

	edited := testutil.Decode[api.Review](f.author.Put(getReviewPath(created), editBody), http.StatusOK)

	assert.Equal(t, editBody["text"], edited.Text)
	assert.True(t, edited.UpdatedAt.After(created.UpdatedAt))
	assert.Equal(t, api.RatingSummary{Average: 2, Count: 1, Histogram: []int{0, 1, 0, 0, 0}}, f.getPlace().RatingSummary)
	assert.Equal(t, 10, f.findAuthor().Points)
}

func TestOnlyTheAuthorCanChangeReview(t *testing.T) {
	f := startFixture(t)
	path := getReviewPath(f.author.CreateReview(f.placeID, 4))

	for _, client := range []*testutil.Client{f.CreateMember(), f.owner, f.CreateModerator()} {
		client.Put(path, editBody).RequireStatus(http.StatusForbidden)
		client.Delete(path).RequireStatus(http.StatusForbidden)
	}
}

func TestRemovedReviewCannotBeEditedDeletedOrPostedAgain(t *testing.T) {
	f := startFixture(t)
	created := f.createRemovedReview()

	f.author.Put(getReviewPath(created), editBody).RequireError(http.StatusUnprocessableEntity, "review_removed")
	f.author.Delete(getReviewPath(created)).RequireError(http.StatusUnprocessableEntity, "review_removed")
	f.author.PostReview(f.placeID, 4).RequireError(http.StatusUnprocessableEntity, "review_removed")
}
