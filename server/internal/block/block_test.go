package block_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func getBlockPath(target *testutil.Client) string {
	return "/me/blocks/" + target.User.ID.String()
}

func listBlocks(viewer *testutil.Client, query string) api.BlockList {
	return testutil.Decode[api.BlockList](viewer.Get("/me/blocks"+query), http.StatusOK)
}

func TestBlockListHasEachUserOnceNewestFirst(t *testing.T) {
	server := testutil.StartServer(t)
	blocker, first, second := server.CreateMember(), server.CreateMember(), server.CreateMember()
	for _, target := range []*testutil.Client{first, second, first} {
		blocker.Put(getBlockPath(target), nil).RequireStatus(http.StatusNoContent)
	}

	firstPage := listBlocks(blocker, "?limit=1")
	secondPage := listBlocks(blocker, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, second.User.ID, firstPage.Items[0].UserID)
	assert.Equal(t, first.User.ID, secondPage.Items[0].UserID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestBlockWithPlaceIDShowsTheBusinessName(t *testing.T) {
	server := testutil.StartServer(t)
	business, owner := server.CreateOwnedPlace(model.Place{Name: "کافه نارنج", NameEn: new("Cafe Narenj")})
	blocker := server.CreateMember()

	blocker.Put(getBlockPath(owner)+"?placeId="+business.ID.String(), nil).RequireStatus(http.StatusNoContent)

	blocks := listBlocks(blocker, "").Items
	require.Len(t, blocks, 1)
	assert.Equal(t, business.Name, blocks[0].Name)
	assert.Equal(t, business.NameEn, blocks[0].NameEn)
}

func TestBlockUserDropsTheirMessages(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()
	conversation.Owner.Put(getBlockPath(conversation.Member), nil).RequireStatus(http.StatusNoContent)

	conversation.SendMessage(conversation.Member, "Hello")

	assert.Empty(t, conversation.ListMessages(conversation.Owner))
}

func TestUnblockRemovesOnlyTheCallersBlock(t *testing.T) {
	server := testutil.StartServer(t)
	first, second := server.CreateMember(), server.CreateMember()
	first.Put(getBlockPath(second), nil).RequireStatus(http.StatusNoContent)
	second.Put(getBlockPath(first), nil).RequireStatus(http.StatusNoContent)

	first.Delete(getBlockPath(second)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listBlocks(first, "").Items)
	assert.Len(t, listBlocks(second, "").Items, 1)
}

func TestBlockUserRefuses(t *testing.T) {
	server := testutil.StartServer(t)
	blocker := server.CreateMember()
	pendingPlace, owner := server.CreateOwnedPlace(model.Place{Status: model.PlacePending})

	t.Run("the caller", func(*testing.T) {
		blocker.Put(getBlockPath(blocker), nil).RequireError(http.StatusUnprocessableEntity, "self_block")
	})
	t.Run("an unknown user", func(*testing.T) {
		blocker.Put("/me/blocks/"+uuid.NewString(), nil).RequireStatus(http.StatusNotFound)
	})
	t.Run("a place of another owner", func(*testing.T) {
		otherPlace, _ := server.CreateOwnedPlace(model.Place{})

		blocker.Put(getBlockPath(owner)+"?placeId="+otherPlace.ID.String(), nil).RequireError(http.StatusBadRequest, "block_place_mismatch")
	})
	t.Run("a place that is not approved", func(*testing.T) {
		blocker.Put(getBlockPath(owner)+"?placeId="+pendingPlace.ID.String(), nil).RequireStatus(http.StatusNotFound)
	})
}
