package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const reviewText = "Great coffee and a quiet garden."

// insertRepliedReview inserts the member's review, the owner's reply and the notification of each.
func insertRepliedReview(server *testutil.Server, conversation testutil.Conversation) model.Review {
	placeID, memberID := conversation.Place.ID, conversation.Member.User.ID
	review := testutil.InsertRow(server, model.Review{
		PlaceID: placeID, UserID: memberID, NeighborhoodID: server.Neighborhood.ID, Rating: 4, Text: reviewText,
		Status: model.ContentVisible, OwnerReply: new("Thank you!"), ReplyAt: new(server.Clock.Now()),
	})
	testutil.InsertRow(server, []model.Notification{
		{UserID: conversation.Owner.User.ID, Event: model.EventReviewReceived, PlaceID: placeID, ReviewID: &review.ID},
		{UserID: memberID, Event: model.EventReplyReceived, PlaceID: placeID, ReviewID: &review.ID},
	})
	return review
}

func requireOnlyNotification(t *testing.T, client *testutil.Client, expected api.Notification) {
	t.Helper()
	actual := receivePending(client)
	require.Len(t, actual, 1)
	expected.ID, expected.CreatedAt = actual[0].ID, actual[0].CreatedAt
	require.Equal(t, expected, actual[0])
}

func TestReviewAndReplyNotificationsQuoteTheText(t *testing.T) {
	server := testutil.StartServer(t)
	conversation := server.CreateConversation()
	placeID := conversation.Place.ID.String()

	insertRepliedReview(server, conversation)

	requireOnlyNotification(t, conversation.Owner, api.Notification{
		Kind: api.NotificationKindReview, Title: "New review of Cafe Narenj",
		Body: "Sara rated it 4 out of 5: " + reviewText, URL: "dorobar://businesses/" + placeID + "/reviews",
	})
	requireOnlyNotification(t, conversation.Member, api.Notification{
		Kind: api.NotificationKindReply, Title: "Cafe Narenj replied to your review",
		Body: "Thank you!", URL: "dorobar://places/" + placeID,
	})
}

func TestMessageFromOwnerNamesOnlyTheBusiness(t *testing.T) {
	conversation := testutil.StartServer(t).CreateConversation()

	conversation.SendMessage(conversation.Owner, "Welcome")

	assert.Equal(t, "Cafe Narenj", receivePending(conversation.Member)[0].Title)
}

func TestModerationNotificationsHaveTextReasonAndLinkInEachLanguage(t *testing.T) {
	server := testutil.StartServer(t)
	business := server.CreatePlace(model.Place{Name: "کافه نارنج", NameEn: new("Cafe Narenj")})
	businessURL, placeURL := "dorobar://businesses/"+business.ID.String(), "dorobar://places/"+business.ID.String()
	expectedBodies := map[i18n.Language]string{i18n.English: `^[A-Z].+\. Reason: spam$`, i18n.Persian: `^\p{Arabic}.+\. دلیل: spam$`}

	for event, expectedURL := range map[model.NotificationEvent]string{
		model.EventPlaceApproved:      businessURL,
		model.EventPlaceRejected:      businessURL,
		model.EventPlaceHidden:        businessURL,
		model.EventPlaceRestored:      businessURL,
		model.EventClaimApproved:      businessURL,
		model.EventClaimRejected:      "dorobar://profile?section=businesses",
		model.EventCorrectionApplied:  placeURL,
		model.EventCorrectionRejected: placeURL,
		model.EventReviewRemoved:      "dorobar://profile?section=reviews",
		model.EventPhotoRemoved:       placeURL,
		model.EventReplyRemoved:       businessURL + "/reviews",
	} {
		for language, expectedBody := range expectedBodies {
			t.Run(string(event)+"/"+string(language), func(t *testing.T) {
				recipient := server.CreateUser(model.User{Language: language})
				testutil.InsertRow(server, model.Notification{UserID: recipient.User.ID, Event: event, PlaceID: business.ID, Reason: new("spam")})

				actual := receivePending(recipient)[0]

				assert.Equal(t, api.NotificationKindModeration, actual.Kind)
				assert.Contains(t, actual.Title, language.SelectName(business.Name, business.NameEn))
				assert.Regexp(t, expectedBody, actual.Body)
				assert.Equal(t, expectedURL, actual.URL)
			})
		}
	}
}

func TestNotificationIsWithheld(t *testing.T) {
	server := testutil.StartServer(t)
	createNotifiedConversation := func() testutil.Conversation {
		conversation := server.CreateConversation()
		conversation.SendMessage(conversation.Member, "Hello")
		conversation.SendMessage(conversation.Owner, "Welcome")
		insertRepliedReview(server, conversation)
		return conversation
	}

	t.Run("when its text was removed", func(t *testing.T) {
		conversation := createNotifiedConversation()

		require.NoError(t, server.DB.Exec("UPDATE messages SET status = 'removed' WHERE thread_id = ?", conversation.ID).Error)
		require.NoError(t, server.DB.Exec("UPDATE reviews SET status = 'removed', removal_reason = 'spam' WHERE place_id = ?", conversation.Place.ID).Error)

		assert.Empty(t, receivePending(conversation.Member))
		assert.Empty(t, receivePending(conversation.Owner))
	})
	t.Run("when the reply was deleted", func(t *testing.T) {
		conversation := server.CreateConversation()
		review := insertRepliedReview(server, conversation)

		require.NoError(t, server.DB.Model(&review).Updates(map[string]any{"owner_reply": nil, "reply_at": nil}).Error)

		assert.Empty(t, receivePending(conversation.Member))
	})
	t.Run("when its author is blocked", func(t *testing.T) {
		conversation := createNotifiedConversation()

		conversation.BlockPeer(conversation.Member)
		conversation.BlockPeer(conversation.Owner)

		assert.Empty(t, receivePending(conversation.Member))
		assert.Empty(t, receivePending(conversation.Owner))
	})
	t.Run("from the member while the place is hidden", func(t *testing.T) {
		conversation := createNotifiedConversation()

		require.NoError(t, server.DB.Model(&conversation.Place).Update("status", model.PlaceHidden).Error)

		assert.Empty(t, receivePending(conversation.Member))
		assert.Len(t, receivePending(conversation.Owner), 2)
	})
}
