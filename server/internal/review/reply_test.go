package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func TestReplyShowsUnderTheReviewForVisitors(t *testing.T) {
	f := startFixture(t)
	created := f.author.CreateReview(f.placeID, 4)

	f.owner.PostReply(created.ID, "Thank you!").RequireStatus(http.StatusOK)

	actual := getReview(f.Visitor, created)
	assert.Equal(t, new("Thank you!"), actual.OwnerReply)
	assert.Equal(t, created.UpdatedAt, actual.UpdatedAt)
}

func TestEditedReplyReplacesTheTextWithoutSecondNotification(t *testing.T) {
	f := startFixture(t)
	created := f.createAnsweredReview()

	f.owner.PostReply(created.ID, "Come again!").RequireStatus(http.StatusOK)

	assert.Equal(t, new("Come again!"), getReview(f.Visitor, created).OwnerReply)
	assert.Equal(t, []model.NotificationEvent{model.EventReplyReceived}, f.ListNotificationEvents(f.author.User.ID))
}

func TestReplyByBlockedOwnerDoesNotNotifyTheAuthor(t *testing.T) {
	f := startFixture(t)
	testutil.InsertRow(f.Server, model.Block{BlockerID: f.author.User.ID, BlockedID: f.owner.User.ID})

	f.createAnsweredReview()

	assert.Empty(t, f.ListNotificationEvents(f.author.User.ID))
}

func TestOnlyThePlaceOwnerCanChangeReply(t *testing.T) {
	f := startFixture(t)
	created := f.createAnsweredReview()
	_, otherOwner := f.CreateOwnedPlace(model.Place{})

	for _, client := range []*testutil.Client{f.author, otherOwner, f.CreateModerator()} {
		client.PostReply(created.ID, "Thanks").RequireStatus(http.StatusForbidden)
		client.Delete(getReviewPath(created) + "/reply").RequireStatus(http.StatusForbidden)
	}
}

func TestRemovedReviewCannotBeAnswered(t *testing.T) {
	f := startFixture(t)

	f.owner.PostReply(f.createRemovedReview().ID, "Thanks").RequireStatus(http.StatusNotFound)
}

func TestDeletingReplyAlsoDeletesItsPendingNotification(t *testing.T) {
	f := startFixture(t)
	created := f.createAnsweredReview()

	f.owner.Delete(getReviewPath(created) + "/reply").RequireStatus(http.StatusNoContent)

	assert.Nil(t, getReview(f.Visitor, created).OwnerReply)
	assert.Empty(t, f.ListNotificationEvents(f.author.User.ID))
}
