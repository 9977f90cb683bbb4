package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

// fixture is a server with one owned place and one review of it.
type fixture struct {
	*testutil.Server
	t        *testing.T
	placeID  uuid.UUID
	reviewID uuid.UUID
	owner    *testutil.Client
	author   *testutil.Client
}

func startFixture(t *testing.T) fixture {
	f := fixture{Server: testutil.StartServer(t), t: t}
	listing, owner := f.CreateOwnedPlace(model.Place{})
	f.placeID, f.owner, f.author = listing.ID, owner, f.CreateMember()
	f.reviewID = f.author.CreateReview(f.placeID, 4).ID
	return f
}

func (f fixture) uploadReviewPhoto() api.Photo {
	return f.author.UploadPhoto(f.placeID, &f.reviewID)
}

func (f fixture) postContent(client *testutil.Client, content []byte) testutil.Response {
	return client.SendFile(http.MethodPost, "/photos", content, map[string]string{"placeId": f.placeID.String(), "reviewId": f.reviewID.String()})
}

func (f fixture) uploadContent(content []byte) api.Photo {
	return testutil.Decode[api.Photo](f.postContent(f.author, content), http.StatusCreated)
}

func (f fixture) downloadImage(url string) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(f.Visitor.Get(url).Body))
	require.NoError(f.t, err)
	return decoded
}

func (f fixture) getPoints(client *testutil.Client) int {
	return testutil.FindRow[model.User](f.Server, client.User.ID).Points
}

func (f fixture) getMediaDirectory() string {
	return strings.TrimPrefix(f.Environment["MEDIA_STORAGE_URL"], "file://")
}

func (f fixture) listMediaFiles() (names []string) {
	entries, err := os.ReadDir(f.getMediaDirectory())
	require.NoError(f.t, err)
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

// processJobs runs the scheduled jobs, delayed ones included.
func (f fixture) processJobs() {
	f.Clock.Advance(time.Hour)
	f.StartWorker()
	f.WaitForDueJobs()
}

func deletePhoto(client *testutil.Client, photo api.Photo) testutil.Response {
	return client.Delete("/photos/" + photo.ID.String())
}
