package faults_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/storage"
	"dorobar.app/server/internal/testutil"
)

const bucketName = "media"

// s3Fixture is a server whose media store is an S3-compatible server, with one owned place.
type s3Fixture struct {
	*testutil.Server
	backend   *s3mem.Backend
	isFailing *atomic.Bool
	place     model.Place
	owner     *testutil.Client
}

func startS3Fixture(t *testing.T) s3Fixture {
	for name, value := range map[string]string{
		"AWS_ACCESS_KEY_ID":           "test",
		"AWS_SECRET_ACCESS_KEY":       "test",
		"AWS_EC2_METADATA_DISABLED":   "true",
		"AWS_PROFILE":                 "",
		"AWS_CONFIG_FILE":             os.DevNull,
		"AWS_SHARED_CREDENTIALS_FILE": os.DevNull,
	} {
		t.Setenv(name, value)
	}
	f := s3Fixture{backend: s3mem.New(), isFailing: new(atomic.Bool)}
	require.NoError(t, f.backend.CreateBucket(bucketName))
	s3Handler := gofakes3.New(f.backend).Server()
	s3Server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if f.isFailing.Load() {
			writer.WriteHeader(http.StatusInsufficientStorage) // The AWS SDK would retry a 500 or 503 for several seconds.
			return
		}
		s3Handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(s3Server.Close)
	f.Server = testutil.StartServerWith(t, map[string]string{
		"MEDIA_STORAGE_URL": "s3://" + bucketName + "?region=test&use_path_style=true&endpoint=" + s3Server.URL,
	})
	f.place, f.owner = f.CreateOwnedPlace(model.Place{})
	return f
}

func (f s3Fixture) listObjectKeys(t *testing.T) (keys []string) {
	objects, err := f.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys
}

func TestPhotoUploadedToOneReplicaIsServedByAnother(t *testing.T) {
	for storeName, server := range map[string]*testutil.Server{"directory": testutil.StartServer(t), "S3": startS3Fixture(t).Server} {
		replica := server.StartReplica()
		place, owner := server.CreateOwnedPlace(model.Place{})
		uploaded := owner.UploadPhoto(place.ID, nil)

		response := replica.Visitor.Get("/media/" + uploaded.StorageKey)

		decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
		require.NoError(t, err, storeName)
		assert.Equal(t, image.Pt(uploaded.Width, uploaded.Height), decoded.Bounds().Size(), storeName)
	}
}

func TestUploadRetriedAfterS3OutageIsStoredOnce(t *testing.T) {
	f := startS3Fixture(t)
	uploader := f.owner.WithHeader("Idempotency-Key", uuid.NewString())
	f.isFailing.Store(true)
	uploader.PostPhoto(f.place.ID, nil).RequireError(http.StatusServiceUnavailable, "unavailable")

	f.isFailing.Store(false)
	uploaded := uploader.UploadPhoto(f.place.ID, nil)

	assert.Len(t, testutil.ListRows[model.Photo](f.Server), 1)
	assert.ElementsMatch(t, []string{uploaded.StorageKey, storage.GetThumbnailKey(uploaded.StorageKey)}, f.listObjectKeys(t))
}

func TestS3OutageFailsImagesButNotTheirPlace(t *testing.T) {
	f := startS3Fixture(t)
	uploaded := f.owner.UploadPhoto(f.place.ID, nil)

	f.isFailing.Store(true)

	f.Visitor.Get(uploaded.URL).RequireError(http.StatusServiceUnavailable, "unavailable")
	f.Visitor.Get("/places/" + f.place.ID.String()).RequireStatus(http.StatusOK)
}

func TestObjectsOfPhotoDeletedDuringS3OutageAreDeletedAfterIt(t *testing.T) {
	f := startS3Fixture(t)
	uploaded := f.owner.UploadPhoto(f.place.ID, nil)
	f.isFailing.Store(true)
	f.StartWorker()
	f.owner.Delete("/photos/" + uploaded.ID.String()).RequireStatus(http.StatusNoContent)
	f.WaitForLog("job failed")

	f.isFailing.Store(false)
	f.Clock.Advance(time.Minute)
	f.WaitForDueJobs()

	assert.Empty(t, f.listObjectKeys(t))
}

func TestMissingS3ObjectIsNotFound(t *testing.T) {
	f := startS3Fixture(t)
	uploaded := f.owner.UploadPhoto(f.place.ID, nil)

	_, err := f.backend.DeleteObject(bucketName, uploaded.StorageKey)

	require.NoError(t, err)
	f.Visitor.Get(uploaded.URL).RequireError(http.StatusNotFound, "not_found")
}
