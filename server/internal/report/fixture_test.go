package report_test

import (
	"net/http"
	"testing"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const (
	replyText   = "Thank you!"
	messageText = "Are you open?"
)

var collections = map[model.ReportTargetType]string{
	model.TargetReview: "reviews", model.TargetPhoto: "photos", model.TargetReply: "replies", model.TargetMessage: "messages",
}

// fixture has one target of each type. The conversation's Owner wrote the reply, and its Member the others.
type fixture struct {
	*testutil.Server
	testutil.Conversation
	moderator                     *testutil.Client
	review, photo, reply, message model.ReportTarget
}

func startFixture(t *testing.T) fixture {
	f := fixture{Server: testutil.StartServer(t)}
	f.Conversation, f.moderator = f.CreateConversation(), f.CreateModerator()
	reviewID := f.Member.CreateReview(f.Place.ID, 1).ID
	f.Owner.PostReply(reviewID, replyText).RequireStatus(http.StatusOK)
	f.review = model.ReportTarget{TargetType: model.TargetReview, TargetID: reviewID}
	f.reply = model.ReportTarget{TargetType: model.TargetReply, TargetID: reviewID}
	f.photo = model.ReportTarget{TargetType: model.TargetPhoto, TargetID: f.Member.UploadPhoto(f.Place.ID, &reviewID).ID}
	f.message = model.ReportTarget{TargetType: model.TargetMessage, TargetID: f.SendMessage(f.Member, messageText).ID}
	return f
}

// startReportedFixture also reports the review, photo, reply and message once each, in that order.
func startReportedFixture(t *testing.T) fixture {
	f := startFixture(t)
	createReport(f.Owner, f.review)
	createReport(f.Owner, f.photo)
	createReport(f.Member, f.reply)
	createReport(f.Owner, f.message)
	return f
}

func (f fixture) listGroups() []api.ReportGroup {
	return testutil.Decode[api.ReportGroupList](f.moderator.Get("/moderation/reports"), http.StatusOK).Items
}

func (f fixture) listQueuedTargets() (targets []model.ReportTarget) {
	for _, group := range testutil.ListItemByItem[api.ReportGroup](f.moderator, "/moderation/reports") {
		targets = append(targets, model.ReportTarget{TargetType: model.ReportTargetType(group.TargetType), TargetID: group.TargetID})
	}
	return targets
}

func (f fixture) removeTarget(target model.ReportTarget) testutil.Response {
	return f.moderator.RemoveContent(collections[target.TargetType], target.TargetID)
}

func (f fixture) findMember() model.User {
	return testutil.FindRow[model.User](f.Server, f.Member.User.ID)
}

func buildReportBody(target model.ReportTarget) testutil.JSON {
	return testutil.JSON{"targetType": target.TargetType, "targetId": target.TargetID, "reason": "Spam"}
}

func postReport(reporter *testutil.Client, target model.ReportTarget) testutil.Response {
	return reporter.Post("/reports", buildReportBody(target))
}

func createReport(reporter *testutil.Client, target model.ReportTarget) api.Report {
	return testutil.Decode[api.Report](postReport(reporter, target), http.StatusCreated)
}

func dismissReports(moderator *testutil.Client, target model.ReportTarget) testutil.Response {
	return moderator.Post("/moderation/reports/dismiss", buildReportBody(target))
}
