package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/review"
)

func TestDeletionRestoresThePlaceAndThePoints(t *testing.T) {
	f := startFixture(t)
	expectedPlace, expectedAuthor := f.getPlace(), f.findAuthor()
	created := f.author.CreateReview(f.placeID, 4)
	uploaded := f.author.UploadPhoto(f.placeID, &created.ID)

	f.author.Delete(getReviewPath(created)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expectedPlace, f.getPlace())
	assert.Equal(t, expectedAuthor, f.findAuthor())
	f.Visitor.Get(uploaded.URL).RequireStatus(http.StatusNotFound)
}

func TestWithdrawalDeletesTheReviewAndReversesItsPoints(t *testing.T) {
	f := startFixture(t)
	f.author.CreateReview(f.placeID, 5)

	require.NoError(t, review.WithdrawReview(f.DB, f.author.User.ID, f.placeID, f.Clock.Now()))

	assert.Zero(t, f.getPlace().RatingCount)
	assert.Zero(t, f.findAuthor().Points)
}

func TestWithdrawalKeepsRemovedReview(t *testing.T) {
	f := startFixture(t)
	created := f.createRemovedReview()

	require.NoError(t, review.WithdrawReview(f.DB, f.author.User.ID, f.placeID, f.Clock.Now()))

	assert.Equal(t, api.ContentStatusRemoved, getReview(f.author, created).Status)
}

func TestDeletingMemberContentRestoresThePlace(t *testing.T) {
	f := startFixture(t)
	f.CreateMember().CreateReview(f.placeID, 5)
	expectedPlace := f.getPlace()
	created := f.author.CreateReview(f.placeID, 1)
	f.author.UploadPhoto(f.placeID, &created.ID)

	require.NoError(t, review.DeleteUserContent(f.DB, f.author.User.ID, f.Clock.Now()))

	assert.Equal(t, expectedPlace, f.getPlace())
}

func TestDeletingOwnerContentDeletesRepliesAndPhotos(t *testing.T) {
	f := startFixture(t)
	created := f.author.CreateReview(f.placeID, 4)
	expectedPlace := f.getPlace()
	f.owner.PostReply(created.ID, "Thank you!").RequireStatus(http.StatusOK)
	f.owner.UploadPhoto(f.placeID, nil)

	require.NoError(t, review.DeleteUserContent(f.DB, f.owner.User.ID, f.Clock.Now()))

	assert.Equal(t, expectedPlace, f.getPlace())
	assert.Nil(t, getReview(f.Visitor, created).OwnerReply)
}
