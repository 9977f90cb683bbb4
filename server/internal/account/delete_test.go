package account_test

import (
	"cmp"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/testutil"
)

func deleteAccount(member *testutil.Client) {
	member.Delete("/me").RequireStatus(http.StatusNoContent)
}

func createThread(server *testutil.Server, member *testutil.Client, business model.Place) model.Thread {
	return testutil.InsertRow(server, model.Thread{PlaceID: business.ID, UserID: member.User.ID, OwnerID: *business.OwnerID})
}

func createMessage(server *testutil.Server, thread model.Thread, sender *testutil.Client, message model.Message) {
	message.ThreadID, message.SenderID, message.Status = thread.ID, sender.User.ID, cmp.Or(message.Status, model.ContentVisible)
	testutil.InsertRow(server, message)
}

// createEveryRecordKind gives member a record of every kind, most of them involving otherMember.
func createEveryRecordKind(server *testutil.Server, member, otherMember *testutil.Client) {
	userID := member.User.ID
	ownPlace := server.CreatePlace(model.Place{OwnerID: &userID}, model.MenuItem{Name: "Tea", Price: 500_000})
	otherReview := otherMember.CreateReview(ownPlace.ID, 2)
	member.Post("/reviews/"+otherReview.ID.String()+"/reply", testutil.JSON{"text": "Reply by Sara"}).RequireStatus(http.StatusOK)
	member.Post("/reports", testutil.JSON{"targetType": "review", "targetId": otherReview.ID, "reason": "Report by Sara"}).
		RequireStatus(http.StatusCreated)

	otherPlace := server.CreatePlace(model.Place{Name: "Cafe Narenj", OwnerID: &otherMember.User.ID})
	member.UploadPhoto(otherPlace.ID, new(member.WithHeader("Idempotency-Key", uuid.NewString()).CreateReview(otherPlace.ID, 4).ID))
	member.CreateCheckIn(otherPlace)
	createMessage(server, createThread(server, member, otherPlace), member, model.Message{Body: "Message by Sara"})
	testutil.InsertRow(server, model.SavedPlace{UserID: userID, PlaceID: otherPlace.ID})
	testutil.InsertRow(server, model.Claim{UserID: userID, PlaceID: otherPlace.ID, Note: "Claim by Sara", Status: model.DecisionPending})
	testutil.InsertRow(server, model.Block{BlockerID: userID, BlockedID: otherMember.User.ID, PlaceID: &otherPlace.ID})
	member.Post("/places/"+otherPlace.ID.String()+"/corrections", testutil.JSON{"kind": "closed", "note": "Correction by Sara"}).
		RequireStatus(http.StatusCreated)
	member.RequestCode(member.User.Email)
}

func TestDeletionLeavesNoTraceInAnyTable(t *testing.T) {
	server := testutil.StartServer(t)
	member := server.CreateUser(model.User{Email: "sara@dorobar.test", DisplayName: "Sara", SharesCheckIns: true})
	otherMember := server.CreateMember()
	createEveryRecordKind(server, member, otherMember)

	deleteAccount(member)

	var databaseDump string
	require.NoError(t, server.DB.Raw("SELECT schema_to_xml('public', false, false, '')::text").Scan(&databaseDump).Error)
	assert.NotRegexp(t, "(?i)sara|"+member.User.ID.String(), databaseDump)
	assert.Contains(t, databaseDump, otherMember.User.Email)
}

func TestDeletionRevokesEverySession(t *testing.T) {
	server := testutil.StartServer(t)
	firstDevice := server.CreateMember()
	secondDevice := server.Visitor.SignIn(firstDevice.User.Email)

	event := server.CaptureEvent(func() { deleteAccount(firstDevice) })

	secondDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.Event{Type: realtime.SessionsChanged, UserID: firstDevice.User.ID}, event)
}

func TestDeletionRecomputesRatings(t *testing.T) {
	server := testutil.StartServer(t)
	member, placeID := server.CreateMember(), server.CreatePlace(model.Place{}).ID
	member.CreateReview(placeID, 1)
	server.CreateMember().CreateReview(placeID, 5)

	deleteAccount(member)

	ratedPlace := testutil.FindRow[model.Place](server, placeID)
	assert.Equal(t, 1, ratedPlace.RatingCount)
	assert.EqualValues(t, 5, ratedPlace.RatingAvg)
}

func TestDeletionDeletesAvatarAndPhotoFiles(t *testing.T) {
	mediaDirectory := t.TempDir()
	server := testutil.StartServerWith(t, map[string]string{"MEDIA_STORAGE_URL": "file://" + mediaDirectory})
	business, owner := server.CreateOwnedPlace(model.Place{Status: model.PlacePending})
	require.FileExists(t, filepath.Join(mediaDirectory, owner.UploadPhoto(business.ID, nil).StorageKey))
	owner.SendFile(http.MethodPut, "/me/avatar", testutil.EncodeJPEG(t, 64, 64), nil).RequireStatus(http.StatusOK)
	server.StartWorker()

	deleteAccount(owner)

	server.WaitForDueJobs()
	files, err := os.ReadDir(mediaDirectory)
	require.NoError(t, err)
	assert.Empty(t, files)
}

func TestDeletionKeepsOnlyOnceApprovedBusinessesUnclaimed(t *testing.T) {
	server := testutil.StartServer(t)
	owner := server.CreateUser(model.User{Role: model.RoleOwner})
	for _, status := range []model.PlaceStatus{model.PlaceApproved, model.PlaceHidden, model.PlacePending, model.PlaceRejected} {
		server.CreatePlace(model.Place{Name: string(status), Status: status, OwnerID: &owner.User.ID})
	}
	otherBusiness, _ := server.CreateOwnedPlace(model.Place{Name: "other", Status: model.PlacePending})

	deleteAccount(owner)

	ownerIDsByName := map[string]*uuid.UUID{}
	for _, business := range testutil.ListRows[model.Place](server) {
		ownerIDsByName[business.Name] = business.OwnerID
	}
	assert.Equal(t, map[string]*uuid.UUID{"approved": nil, "hidden": nil, "other": otherBusiness.OwnerID}, ownerIDsByName)
}

func TestSignInAfterDeletionCreatesNewAccount(t *testing.T) {
	server := testutil.StartServer(t)
	moderator := server.CreateModerator()
	deleteAccount(moderator)

	member := server.Visitor.SignIn(moderator.User.Email)

	assert.NotEqual(t, moderator.User.ID, member.User.ID)
	assert.Equal(t, model.RoleMember, member.User.Role)
}
