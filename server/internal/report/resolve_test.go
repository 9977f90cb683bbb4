package report_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

func (f fixture) removeEveryTarget() {
	for _, target := range []model.ReportTarget{f.message, f.reply, f.photo, f.review} {
		f.removeTarget(target).RequireStatus(http.StatusNoContent)
	}
}

func TestRemovingReviewUpdatesTheRating(t *testing.T) {
	f := startFixture(t)
	f.CreateMember().CreateReview(f.Place.ID, 5)

	f.removeTarget(f.review).RequireStatus(http.StatusNoContent)

	detail := testutil.Decode[api.PlaceDetail](f.Visitor.Get("/places/"+f.Place.ID.String()), http.StatusOK)
	assert.Equal(t, api.RatingSummary{Average: 5, Count: 1, Histogram: []int{0, 0, 0, 0, 1}}, detail.RatingSummary)
}

func TestRemovingPhotoAndThenItsReviewReversesEachAwardOnce(t *testing.T) {
	f := startFixture(t)
	f.Member.UploadPhoto(f.Place.ID, &f.review.TargetID)
	f.Member.CreateReview(f.CreatePlace(model.Place{}).ID, 3)

	f.removeTarget(f.photo).RequireStatus(http.StatusNoContent)
	f.removeTarget(f.review).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 10, f.findMember().Points)
}

func TestRemovingReviewResolvesTheReportsOfItsPhotoAndReply(t *testing.T) {
	f := startReportedFixture(t)

	f.removeTarget(f.review).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []model.ReportTarget{f.message}, f.listQueuedTargets())
}

func TestUpheldReportCountIsTheNumberOfReportedRemovals(t *testing.T) {
	f := startFixture(t)
	createReport(f.Owner, f.photo)
	createReport(f.CreateMember(), f.photo)
	createReport(f.Owner, f.message)

	f.removeEveryTarget()

	assert.Equal(t, 2, f.findMember().UpheldReportCount)
}

func TestRemovedReplyLeavesTheReviewVisible(t *testing.T) {
	f := startFixture(t)

	f.removeTarget(f.reply).RequireStatus(http.StatusNoContent)

	assert.Nil(t, testutil.Decode[api.Review](f.Visitor.Get("/reviews/"+f.review.TargetID.String()), http.StatusOK).OwnerReply)
}

func TestRemovedMessageHasNoBody(t *testing.T) {
	f := startReportedFixture(t)

	f.removeTarget(f.message).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.ListMessages(f.Owner)[0].Body)
}

func TestRemovalNotifiesTheAuthorWithTheReason(t *testing.T) {
	f := startFixture(t)

	f.removeEveryTarget()

	recipientIDs := map[model.NotificationEvent]uuid.UUID{}
	for _, notification := range testutil.ListRows[model.Notification](f.Server) {
		if notification.Reason != nil && *notification.Reason == testutil.RemovalReason {
			recipientIDs[notification.Event] = notification.UserID
		}
	}
	assert.Equal(t, map[model.NotificationEvent]uuid.UUID{
		model.EventReviewRemoved: f.Member.User.ID, model.EventPhotoRemoved: f.Member.User.ID, model.EventReplyRemoved: f.Owner.User.ID,
	}, recipientIDs)
}

func TestEveryDecisionIsAudited(t *testing.T) {
	f := startReportedFixture(t)

	dismissReports(f.moderator, f.review).RequireStatus(http.StatusNoContent)
	f.removeEveryTarget()

	assert.ElementsMatch(t, []model.AuditAction{
		model.AuditReportsDismissed, model.AuditMessageRemoved, model.AuditReplyRemoved, model.AuditPhotoRemoved, model.AuditReviewRemoved,
	}, f.ListAuditActions())
}

func TestDecisionAfterRemovalIsRefused(t *testing.T) {
	f := startReportedFixture(t)
	f.removeEveryTarget()

	for _, target := range []model.ReportTarget{f.review, f.photo, f.reply, f.message} {
		f.removeTarget(target).RequireError(http.StatusConflict, "already_decided")
		dismissReports(f.moderator, target).RequireError(http.StatusConflict, "already_decided")
	}
}

func TestReplayedRemovalSucceedsWithoutSecondEffect(t *testing.T) {
	f := startFixture(t)
	f.moderator = f.moderator.WithHeader("Idempotency-Key", uuid.NewString())

	f.removeTarget(f.review).RequireStatus(http.StatusNoContent)
	f.removeTarget(f.review).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.ListAuditActions(), 1)
}

func TestDismissalClosesOnlyItsTargetAndKeepsTheContent(t *testing.T) {
	f := startReportedFixture(t)

	dismissReports(f.moderator, f.review).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []model.ReportTarget{f.photo, f.reply, f.message}, f.listQueuedTargets())
	f.Visitor.Get("/reviews/" + f.review.TargetID.String()).RequireStatus(http.StatusOK)
}

func TestConcurrentDismissalAndRemovalHaveOneOutcome(t *testing.T) {
	f := startReportedFixture(t)
	otherModerator := f.CreateModerator()
	statuses := make([]int, 2)

	var requests sync.WaitGroup
	requests.Go(func() { statuses[0] = dismissReports(otherModerator, f.review).Status })
	requests.Go(func() { statuses[1] = f.removeTarget(f.review).Status })
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, statuses)
	assert.Len(t, f.ListAuditActions(), 1)
}

func TestAnotherModeratorsDismissalRefusesRemovalForTenMinutes(t *testing.T) {
	f := startReportedFixture(t)
	dismissReports(f.CreateModerator(), f.review).RequireStatus(http.StatusNoContent)

	f.removeTarget(f.review).RequireError(http.StatusConflict, "already_decided")
	f.Clock.Advance(10 * time.Minute)
	f.removeTarget(f.review).RequireStatus(http.StatusNoContent)
}

func TestConcurrentRemovalsHaveOneEffect(t *testing.T) {
	f := startReportedFixture(t)
	path := "/moderation/photos/" + f.photo.TargetID.String() + "/remove"

	f.DecideConcurrently(path, path, path)

	assert.Equal(t, 10, f.findMember().Points)
}
