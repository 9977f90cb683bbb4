package notification

import (
	"strconv"
	"strings"

	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/model"
)

const (
	threadURL          = "dorobar://threads/{threadId}"
	placeURL           = "dorobar://places/{placeId}"
	businessURL        = "dorobar://businesses/{placeId}"
	businessReviewsURL = "dorobar://businesses/{placeId}/reviews"
	ownBusinessesURL   = "dorobar://profile?section=businesses"
	ownReviewsURL      = "dorobar://profile?section=reviews"
)

// The text of an event is the i18n messages "notification.<event>.title" and ".body".
var formatByEvent = map[model.NotificationEvent]struct {
	kind        model.PushKind
	urlTemplate string
}{
	model.EventMessageReceived:    {model.PushMessage, threadURL},
	model.EventReviewReceived:     {model.PushReview, businessReviewsURL},
	model.EventReplyReceived:      {model.PushReply, placeURL},
	model.EventPlaceApproved:      {model.PushModeration, businessURL},
	model.EventPlaceRejected:      {model.PushModeration, businessURL},
	model.EventPlaceHidden:        {model.PushModeration, businessURL},
	model.EventPlaceRestored:      {model.PushModeration, businessURL},
	model.EventClaimApproved:      {model.PushModeration, businessURL},
	model.EventClaimRejected:      {model.PushModeration, ownBusinessesURL},
	model.EventCorrectionApplied:  {model.PushModeration, placeURL},
	model.EventCorrectionRejected: {model.PushModeration, placeURL},
	model.EventReviewRemoved:      {model.PushModeration, ownReviewsURL},
	model.EventPhotoRemoved:       {model.PushModeration, placeURL},
	model.EventReplyRemoved:       {model.PushModeration, businessReviewsURL},
}

// renderPush renders a row loaded by listDeliverable, in its user's language.
func renderPush(row model.Notification) model.Push {
	language, format, params := row.User.Language, formatByEvent[row.Event], buildParams(row)
	push := model.Push{
		NotificationID: row.ID,
		Kind:           format.kind,
		Title:          language.Translate("notification."+string(row.Event)+".title", params),
		Body:           language.Translate("notification."+string(row.Event)+".body", params),
		URL:            strings.Replace(format.urlTemplate, "{placeId}", row.PlaceID.String(), 1),
		CreatedAt:      row.CreatedAt,
	}
	if row.Reason != nil {
		push.Body = language.Translate("notification.withReason", i18n.Params{"Body": push.Body, "Reason": *row.Reason})
	}
	if row.Message != nil {
		thread := row.Message.Thread
		push.ThreadID = &thread.ID
		push.URL = strings.Replace(push.URL, "{threadId}", thread.ID.String(), 1)
		// A member sees only the business's name; an owner also sees who wrote.
		if row.UserID == thread.OwnerID {
			params["Sender"] = thread.User.DisplayName
			push.Title = language.Translate("notification.senderAtPlace", params)
		}
	}
	return push
}

func buildParams(row model.Notification) i18n.Params {
	language := row.User.Language
	params := i18n.Params{"Place": language.SelectName(row.Place.Name, row.Place.NameEn)}
	if row.Message != nil {
		params["Text"] = row.Message.Body
	}
	if review := row.Review; review != nil {
		params["Author"] = review.User.DisplayName
		params["Rating"] = language.LocalizeDigits(strconv.Itoa(review.Rating))
		params["Text"] = review.Text
		if review.OwnerReply != nil {
			params["Reply"] = *review.OwnerReply
		}
	}
	return params
}
