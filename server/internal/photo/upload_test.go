package photo_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"os"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// encodeFieldFirstForm returns an owner's upload whose file is the last part.
func (f fixture) encodeFieldFirstForm() (contentType string, content []byte) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(f.t, form.WriteField("placeId", f.placeID.String()))
	_, err := form.CreateFormFile("file", "photo.txt")
	require.NoError(f.t, err)
	body.Write(testutil.EncodeJPEG(f.t, 64, 48))
	require.NoError(f.t, form.Close())
	return form.FormDataContentType(), body.Bytes()
}

func TestFileCanFollowTheFields(t *testing.T) {
	f := startFixture(t)
	contentType, content := f.encodeFieldFirstForm()

	f.owner.SendBytes(http.MethodPost, "/photos", contentType, content).RequireStatus(http.StatusCreated)
}

func TestTruncatedFormIsRefused(t *testing.T) {
	f := startFixture(t)
	contentType, content := f.encodeFieldFirstForm()

	f.owner.SendBytes(http.MethodPost, "/photos", contentType, content[:len(content)-200]).RequireError(http.StatusBadRequest, "malformed_request")
}

func TestInvalidFormFieldIsNamed(t *testing.T) {
	f := startFixture(t)

	for expectedField, fields := range map[string]map[string]string{
		"placeId":  {"reviewId": f.reviewID.String()},
		"reviewId": {"placeId": f.placeID.String(), "reviewId": "1"},
	} {
		response := f.author.SendFile(http.MethodPost, "/photos", testutil.EncodeJPEG(t, 8, 8), fields)
		assert.Contains(t, *response.RequireError(http.StatusBadRequest, "invalid_input").Fields, expectedField)
	}
}

func TestAnotherMembersReviewIsRefusedBeforeDecoding(t *testing.T) {
	f := startFixture(t)

	f.postContent(f.CreateMember(), []byte("not an image")).RequireStatus(http.StatusForbidden)
}

func TestReviewMustBelongToThePlace(t *testing.T) {
	f := startFixture(t)

	f.author.PostPhoto(f.CreatePlace(model.Place{}).ID, &f.reviewID).RequireStatus(http.StatusNotFound)
}

func TestPhotoWithoutReviewNeedsTheOwner(t *testing.T) {
	f := startFixture(t)

	f.author.PostPhoto(f.placeID, nil).RequireStatus(http.StatusForbidden)
}

func TestOwnerPhotoEarnsNoPoints(t *testing.T) {
	f := startFixture(t)

	f.owner.UploadPhoto(f.placeID, nil)

	assert.Zero(t, f.getPoints(f.owner))
}

func TestOwnerHasAtMostThirtyPhotos(t *testing.T) {
	f := startFixture(t)
	for range 30 {
		f.owner.UploadPhoto(f.placeID, nil)
	}

	failure := f.owner.PostPhoto(f.placeID, nil).RequireError(http.StatusUnprocessableEntity, "owner_photo_limit")

	assert.Contains(t, failure.Message, "30")
}

func TestConcurrentUploadsStoreAtMostFivePhotos(t *testing.T) {
	f := startFixture(t)
	statuses := make([]int, 8)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = f.author.PostPhoto(f.placeID, &f.reviewID).Status })
	}
	requests.Wait()

	expected := append(slices.Repeat([]int{http.StatusCreated}, 5), slices.Repeat([]int{http.StatusUnprocessableEntity}, 3)...)
	assert.ElementsMatch(t, expected, statuses)
	assert.Equal(t, 35, f.getPoints(f.author))
}

func TestRemovedPhotoCountsTowardTheLimit(t *testing.T) {
	f := startFixture(t)
	for range 4 {
		f.uploadReviewPhoto()
	}
	f.CreateModerator().RemoveContent("photos", f.uploadReviewPhoto().ID).RequireStatus(http.StatusNoContent)

	f.author.PostPhoto(f.placeID, &f.reviewID).RequireError(http.StatusUnprocessableEntity, "review_photo_limit")
}

func TestReplayOfTheFifthPhotoReturnsTheFirstResult(t *testing.T) {
	f := startFixture(t)
	client := f.author.WithHeader("Idempotency-Key", uuid.NewString())
	for range 4 {
		f.uploadReviewPhoto()
	}
	fifth := client.UploadPhoto(f.placeID, &f.reviewID)

	assert.Equal(t, fifth, client.UploadPhoto(f.placeID, &f.reviewID))
	assert.Equal(t, 35, f.getPoints(f.author))
}

func TestMediaStoreFailureStoresNoRow(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, os.Remove(f.getMediaDirectory()))
	require.NoError(t, os.WriteFile(f.getMediaDirectory(), nil, 0o600))

	f.author.PostPhoto(f.placeID, &f.reviewID).RequireError(http.StatusServiceUnavailable, "unavailable")

	assert.Empty(t, testutil.ListRows[model.Photo](f.Server))
}

func TestDeletingPhotoReversesItsPointsOnce(t *testing.T) {
	f := startFixture(t)
	f.uploadReviewPhoto()
	uploaded := f.uploadReviewPhoto()

	deletePhoto(f.author, uploaded).RequireStatus(http.StatusNoContent)
	deletePhoto(f.author, uploaded).RequireStatus(http.StatusNotFound)

	assert.Equal(t, 15, f.getPoints(f.author))
	assert.Len(t, testutil.ListRows[model.Photo](f.Server), 1)
}

func TestOnlyTheUploaderCanDeletePhoto(t *testing.T) {
	f := startFixture(t)
	uploaded := f.uploadReviewPhoto()

	deletePhoto(f.owner, uploaded).RequireStatus(http.StatusForbidden)
	deletePhoto(f.CreateMember(), uploaded).RequireStatus(http.StatusForbidden)
}
