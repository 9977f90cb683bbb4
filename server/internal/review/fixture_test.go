package review_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

var editBody = testutil.JSON{"rating": 2, "text": "The second visit was disappointing."}

// fixture is a server with one owned place and one member.
type fixture struct {
	*testutil.Server
	placeID uuid.UUID
	owner   *testutil.Client
	author  *testutil.Client
}

func startFixture(t *testing.T) fixture {
	server := testutil.StartServer(t)
	listing, owner := server.CreateOwnedPlace(model.Place{})
	return fixture{Server: server, placeID: listing.ID, owner: owner, author: server.CreateMember()}
}

func (f fixture) createRemovedReview() api.Review {
	created := f.author.CreateReview(f.placeID, 4)
	f.CreateModerator().RemoveContent("reviews", created.ID).RequireStatus(http.StatusNoContent)
	return created
}

func (f fixture) createAnsweredReview() api.Review {
	created := f.author.CreateReview(f.placeID, 4)
	return testutil.Decode[api.Review](f.owner.PostReply(created.ID, "Thank you!"), http.StatusOK)
}

func (f fixture) findAuthor() model.User {
	return testutil.FindRow[model.User](f.Server, f.author.User.ID)
}

func (f fixture) getPlace() api.PlaceDetail {
	return testutil.Decode[api.PlaceDetail](f.Visitor.Get("/places/"+f.placeID.String()), http.StatusOK)
}

func (f fixture) getListPath() string {
	return "/places/" + f.placeID.String() + "/reviews"
}

func getReviewPath(review api.Review) string {
	return "/reviews/" + review.ID.String()
}

func getReview(client *testutil.Client, review api.Review) api.ReviewDetail {
	return testutil.Decode[api.ReviewDetail](client.Get(getReviewPath(review)), http.StatusOK)
}

func postCheckIn(client *testutil.Client, placeID uuid.UUID) testutil.Response {
	return client.Post("/checkins", testutil.JSON{"placeId": placeID, "lat": testutil.Origin.Lat, "lng": testutil.Origin.Lng})
}
