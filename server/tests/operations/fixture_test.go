package operations_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

var roleNames = [...]string{"visitor", "member", "other owner", "owner", "moderator"}

// fixture holds one caller of each role. owner has business, and otherOwner has an unrelated one.
// member is the author of the content that the methods create.
type fixture struct {
	*testutil.Server
	t          *testing.T
	member     *testutil.Client
	otherOwner *testutil.Client
	owner      *testutil.Client
	moderator  *testutil.Client
	business   model.Place
}

func createFixture(t *testing.T, server *testutil.Server) fixture {
	f := fixture{Server: server.WithTest(t), t: t}
	f.member, f.moderator = f.CreateMember(), f.CreateModerator()
	f.business, f.owner = f.CreateOwnedPlace(model.Place{})
	_, f.otherOwner = f.CreateOwnedPlace(model.Place{})
	return f
}

// listCallers returns the callers in the order of roleNames.
func (f fixture) listCallers() [len(roleNames)]*testutil.Client {
	return [...]*testutil.Client{f.Visitor, f.member, f.otherOwner, f.owner, f.moderator}
}

// The methods that return a string return the ID of a resource.

func (f fixture) getBusinessID() string     { return f.business.ID.String() }
func (f fixture) getNeighborhoodID() string { return f.Neighborhood.ID.String() }

func (f fixture) createUnownedPlace() string {
	return f.CreatePlace(model.Place{}).ID.String()
}

func (f fixture) createPendingBusiness() string {
	return f.CreatePlace(model.Place{OwnerID: &f.owner.User.ID, Status: model.PlacePending}).ID.String()
}

func (f fixture) createHiddenBusiness() string {
	return f.CreatePlace(model.Place{OwnerID: &f.owner.User.ID, Status: model.PlaceHidden}).ID.String()
}

func (f fixture) createClosedBusiness() string {
	return f.CreatePlace(model.Place{OwnerID: &f.owner.User.ID, ReopensOn: new(testutil.StartTime.AddDate(0, 1, 0))}).ID.String()
}

func (f fixture) createSavedPlace() string {
	placeID := f.createUnownedPlace()
	f.member.Put("/me/saved-places/"+placeID, nil).RequireStatus(http.StatusNoContent)
	return placeID
}

func (f fixture) createBlockedMember() string {
	memberID := f.createOtherMember()
	f.member.Put("/me/blocks/"+memberID, nil).RequireStatus(http.StatusNoContent)
	return memberID
}

func (f fixture) createOtherMember() string {
	return f.CreateMember().User.ID.String()
}

func (f fixture) createSuspendedMember() string {
	return f.CreateUser(model.User{SuspendedAt: &testutil.StartTime}).User.ID.String()
}

func (f fixture) createReview() string {
	return f.member.CreateReview(f.business.ID, 4).ID.String()
}

func (f fixture) createAnsweredReview() string {
	reviewID := f.member.CreateReview(f.business.ID, 4).ID
	f.owner.PostReply(reviewID, "Thank you").RequireStatus(http.StatusOK)
	return reviewID.String()
}

func (f fixture) createPhoto() string {
	return createReviewWithPhoto(f.member, f.business).ID.String()
}

func (f fixture) createCheckIn() string {
	return f.member.CreateCheckIn(f.business).ID.String()
}

func (f fixture) createThread() string {
	return f.sendMessage(f.business).ThreadID.String()
}

func (f fixture) createAnsweredThread() string {
	threadID := f.createThread()
	f.owner.Post("/threads/"+threadID+"/messages", messageBody).RequireStatus(http.StatusCreated)
	return threadID
}

func (f fixture) createBlockedThread() string {
	threadID := f.createThread()
	f.member.Put("/threads/"+threadID+"/block", nil).RequireStatus(http.StatusNoContent)
	return threadID
}

func (f fixture) createMessage() string {
	return f.sendMessage(f.business).ID.String()
}

func (f fixture) createClaim() string {
	response := f.member.Post("/places/"+f.createUnownedPlace()+"/claims", claimBody)
	return testutil.Decode[api.Claim](response, http.StatusCreated).ID.String()
}

func (f fixture) createCorrection() string {
	response := f.member.Post("/places/"+f.createUnownedPlace()+"/corrections", correctionBody)
	return testutil.Decode[api.Correction](response, http.StatusCreated).ID.String()
}

func (f fixture) createReportedReview() string {
	reviewID := createReviewWithPhoto(f.member, f.CreatePlace(model.Place{})).ReviewID.String()
	f.otherOwner.Post("/reports", buildReportBody(reviewID)).RequireStatus(http.StatusCreated)
	return reviewID
}

// sendMessage opens the member's thread with business when it is missing.
func (f fixture) sendMessage(business model.Place) api.Message {
	thread, _, err := f.Services.Messaging.OpenThread(f.t.Context(), f.member.User.ID, business.ID)
	require.NoError(f.t, err)
	return testutil.Decode[api.Message](f.member.Post("/threads/"+thread.ID.String()+"/messages", messageBody), http.StatusCreated)
}

func createReviewWithPhoto(author *testutil.Client, place model.Place) api.Photo {
	return author.UploadPhoto(place.ID, new(author.CreateReview(place.ID, 4).ID))
}
