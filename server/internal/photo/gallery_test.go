package photo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func (f fixture) setCover(client *testutil.Client, photo api.Photo) testutil.Response {
	return client.Put("/businesses/"+f.placeID.String()+"/cover", testutil.JSON{"photoId": photo.ID})
}

func TestGalleryListsTheCoverThenTheNewest(t *testing.T) {
	f := startFixture(t)
	oldest, cover, newest := f.uploadReviewPhoto(), f.owner.UploadPhoto(f.placeID, nil), f.uploadReviewPhoto()
	path, expected := "/places/"+f.placeID.String()+"/photos", []api.Photo{cover, newest, oldest}

	assert.Equal(t, expected, testutil.ListItemByItem[api.Photo](f.Visitor, path))
	assert.Equal(t, api.PhotoList{Items: expected}, testutil.Decode[api.PhotoList](f.Visitor.Get(path+"?limit=3"), http.StatusOK))
}

func TestCoverIsTheChoiceThenTheOwnersFirstPhotoThenTheNewest(t *testing.T) {
	f := startFixture(t)
	chosen, olderReviewPhoto := f.uploadReviewPhoto(), f.uploadReviewPhoto()
	firstOwnerPhoto, secondOwnerPhoto := f.owner.UploadPhoto(f.placeID, nil), f.owner.UploadPhoto(f.placeID, nil)
	newerReviewPhoto := f.uploadReviewPhoto()
	moderator := f.CreateModerator()

	f.setCover(f.owner, chosen).RequireStatus(http.StatusOK)

	for _, expected := range []api.Photo{chosen, firstOwnerPhoto, secondOwnerPhoto, newerReviewPhoto, olderReviewPhoto} {
		assert.Equal(t, &expected.StorageKey, testutil.FindRow[model.Place](f.Server, f.placeID).CoverKey)
		moderator.RemoveContent("photos", expected.ID).RequireStatus(http.StatusNoContent)
	}
	assert.Nil(t, testutil.FindRow[model.Place](f.Server, f.placeID).CoverKey)
}

func TestOnlyTheOwnerCanSetTheCover(t *testing.T) {
	f := startFixture(t)

	f.setCover(f.author, f.uploadReviewPhoto()).RequireStatus(http.StatusForbidden)
}

func TestCoverMustBePhotoOfThePlace(t *testing.T) {
	f := startFixture(t)
	otherPlace, otherOwner := f.CreateOwnedPlace(model.Place{})

	f.setCover(f.owner, otherOwner.UploadPhoto(otherPlace.ID, nil)).RequireStatus(http.StatusNotFound)
}
