package photo_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/review"
	"dorobar.app/server/internal/storage"
	"dorobar.app/server/internal/testutil"
)

func setAvatar(client *testutil.Client, content []byte) (avatarURL string) {
	return *testutil.Decode[api.User](client.SendFile(http.MethodPut, "/me/avatar", content, nil), http.StatusOK).AvatarURL
}

func TestMediaIsCacheableOnlyOnTheDeviceForTenMinutes(t *testing.T) {
	f := startFixture(t)

	response := f.Visitor.Get(f.uploadReviewPhoto().URL)

	assert.Equal(t, "private, max-age=600", response.Header.Get("Cache-Control"))
}

func TestDeletedOrRemovedPhotoIsNotFoundBeforeItsFilesAreDeleted(t *testing.T) {
	f := startFixture(t)
	deleted, removed := f.uploadReviewPhoto(), f.uploadReviewPhoto()

	deletePhoto(f.author, deleted).RequireStatus(http.StatusNoContent)
	f.CreateModerator().RemoveContent("photos", removed.ID).RequireStatus(http.StatusNoContent)

	require.Len(t, f.listMediaFiles(), 4)
	for _, url := range []string{deleted.URL, deleted.ThumbnailURL, removed.URL, removed.ThumbnailURL} {
		f.author.Get(url).RequireStatus(http.StatusNotFound)
	}
}

func TestPhotosOfPendingPlaceExistOnlyForOwnerAndModerators(t *testing.T) {
	f := startFixture(t)
	pending, pendingOwner := f.CreateOwnedPlace(model.Place{Status: model.PlacePending})
	moderator := f.CreateModerator()

	uploaded := pendingOwner.UploadPhoto(pending.ID, nil)

	for _, url := range []string{uploaded.URL, uploaded.ThumbnailURL, "/places/" + pending.ID.String() + "/photos"} {
		f.Visitor.Get(url).RequireStatus(http.StatusNotFound)
		f.owner.Get(url).RequireStatus(http.StatusNotFound)
		pendingOwner.Get(url).RequireStatus(http.StatusOK)
		moderator.Get(url).RequireStatus(http.StatusOK)
	}
}

func TestReplayedUploadLeavesOnlyTheReferencedFiles(t *testing.T) {
	f := startFixture(t)
	client := f.owner.WithHeader("Idempotency-Key", uuid.NewString())
	uploaded := client.UploadPhoto(f.placeID, nil)
	client.UploadPhoto(f.placeID, nil)

	f.processJobs()

	assert.ElementsMatch(t, []string{uploaded.StorageKey, storage.GetThumbnailKey(uploaded.StorageKey)}, f.listMediaFiles())
}

func TestFilesOfUploadWhoseTransactionFailedAreDeleted(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.DB.Exec("ALTER TABLE photos ADD CHECK (false)").Error)
	f.owner.PostPhoto(f.placeID, nil).RequireStatus(http.StatusInternalServerError)
	require.Len(t, f.listMediaFiles(), 2)

	f.processJobs()

	assert.Empty(t, f.listMediaFiles())
}

func TestEveryKindOfDeletionDeletesTheFiles(t *testing.T) {
	f := startFixture(t)
	deleted, removed := f.uploadReviewPhoto(), f.uploadReviewPhoto()
	f.uploadReviewPhoto()
	f.owner.UploadPhoto(f.placeID, nil)
	setAvatar(f.author, testutil.EncodeJPEG(t, 8, 8))
	// Without the uploads' reference checks, only the deletions below can delete a file.
	require.NoError(t, f.DB.Exec("DELETE FROM jobs").Error)

	deletePhoto(f.author, deleted).RequireStatus(http.StatusNoContent)
	f.CreateModerator().RemoveContent("photos", removed.ID).RequireStatus(http.StatusNoContent)
	f.author.Delete("/reviews/" + f.reviewID.String()).RequireStatus(http.StatusNoContent)
	f.author.Delete("/me/avatar").RequireStatus(http.StatusOK)
	require.NoError(t, review.DeleteUserContent(f.DB, f.owner.User.ID, f.Clock.Now()))
	f.processJobs()

	assert.Empty(t, f.listMediaFiles())
}

func TestNewAvatarReplacesThePreviousOne(t *testing.T) {
	f := startFixture(t)
	previousURL := setAvatar(f.author, testutil.EncodeJPEG(t, 8, 8))

	currentURL := setAvatar(f.author, testutil.EncodeJPEG(t, 8, 8))
	f.processJobs()

	f.Visitor.Get(previousURL).RequireStatus(http.StatusNotFound)
	f.Visitor.Get(currentURL).RequireStatus(http.StatusOK)
}

func TestDeletedAvatarIsNotFound(t *testing.T) {
	f := startFixture(t)
	avatarURL := setAvatar(f.author, testutil.EncodeJPEG(t, 8, 8))

	updated := testutil.Decode[api.User](f.author.Delete("/me/avatar"), http.StatusOK)

	assert.Nil(t, updated.AvatarURL)
	f.Visitor.Get(avatarURL).RequireStatus(http.StatusNotFound)
}
