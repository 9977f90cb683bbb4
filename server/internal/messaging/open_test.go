package messaging_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func openThread(client *testutil.Client, placeID uuid.UUID) testutil.Response {
	return client.Post("/threads", testutil.JSON{"placeId": placeID})
}

func TestOpenThreadReturnsTheExistingThread(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()

	thread := testutil.Decode[api.Thread](openThread(conversation.Member, conversation.Place.ID), http.StatusOK)

	assert.Equal(t, conversation.ID, thread.ID)
	assert.Equal(t, api.ThreadRoleMember, thread.Role)
}

func TestConcurrentRequestsOpenOneThread(t *testing.T) {
	server := testutil.StartServer(t)
	business, _ := server.CreateOwnedPlace(model.Place{})
	member := server.CreateMember()

	statuses := make([]int, 3)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = openThread(member, business.ID).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK, http.StatusOK}, statuses)
	assert.Len(t, testutil.ListRows[model.Thread](server), 1)
}

func TestOpenThreadRefuses(t *testing.T) {
	server := testutil.StartServer(t)
	ownPlace, owner := server.CreateOwnedPlace(model.Place{})

	t.Run("the caller's own business", func(*testing.T) {
		openThread(owner, ownPlace.ID).RequireError(http.StatusUnprocessableEntity, "thread_own_place")
	})
	t.Run("a place without an owner", func(*testing.T) {
		openThread(owner, server.CreatePlace(model.Place{}).ID).RequireError(http.StatusUnprocessableEntity, "thread_place_unclaimed")
	})
	for _, status := range []model.PlaceStatus{model.PlacePending, model.PlaceRejected, model.PlaceHidden} {
		t.Run("a "+string(status)+" place, even for a moderator", func(*testing.T) {
			business, _ := server.CreateOwnedPlace(model.Place{Status: status})

			openThread(server.CreateModerator(), business.ID).RequireStatus(http.StatusNotFound)
		})
	}
}
