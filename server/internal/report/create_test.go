package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/model"
)

func TestRepeatedReportReturnsTheFirst(t *testing.T) {
	f := startFixture(t)
	first := createReport(f.Owner, f.review)

	assert.Equal(t, first, createReport(f.Owner, f.review))
}

func TestRepeatedReportDoesNotReopenDismissedTarget(t *testing.T) {
	f := startReportedFixture(t)
	dismissReports(f.moderator, f.review).RequireStatus(http.StatusNoContent)

	createReport(f.Owner, f.review)

	assert.NotContains(t, f.listQueuedTargets(), f.review)
}

func TestOwnContentCannotBeReported(t *testing.T) {
	f := startFixture(t)

	for _, target := range []model.ReportTarget{f.review, f.photo, f.message} {
		postReport(f.Member, target).RequireError(http.StatusUnprocessableEntity, "own_content_report")
	}
	postReport(f.Owner, f.reply).RequireError(http.StatusUnprocessableEntity, "own_content_report")
}

func TestTargetOfAnotherTypeIsNotFound(t *testing.T) {
	f := startFixture(t)

	postReport(f.Owner, model.ReportTarget{TargetType: model.TargetPhoto, TargetID: f.review.TargetID}).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheRecipientCanReportMessage(t *testing.T) {
	f := startFixture(t)

	postReport(f.CreateMember(), f.message).RequireStatus(http.StatusNotFound)
	postReport(f.moderator, f.message).RequireStatus(http.StatusNotFound)
}

func TestDroppedMessageCannotBeReported(t *testing.T) {
	f := startFixture(t)
	f.BlockPeer(f.Owner)
	dropped := f.SendMessage(f.Member, messageText)

	postReport(f.Owner, model.ReportTarget{TargetType: model.TargetMessage, TargetID: dropped.ID}).RequireStatus(http.StatusNotFound)
}

func TestContentOfHiddenPlaceCannotBeReported(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.DB.Updates(model.Place{ID: f.Place.ID, Status: model.PlaceHidden}).Error)

	postReport(f.CreateMember(), f.review).RequireStatus(http.StatusNotFound)
}

func TestRemovedContentCannotBeReported(t *testing.T) {
	f := startFixture(t)
	f.removeTarget(f.review).RequireStatus(http.StatusNoContent)

	for _, target := range []model.ReportTarget{f.review, f.photo, f.reply} {
		postReport(f.CreateMember(), target).RequireStatus(http.StatusNotFound)
	}
}

func TestReplyThatReplacesRemovedOneCanBeReported(t *testing.T) {
	f := startReportedFixture(t)
	f.removeTarget(f.reply).RequireStatus(http.StatusNoContent)
	f.Owner.PostReply(f.reply.TargetID, replyText).RequireStatus(http.StatusOK)

	createReport(f.Member, f.reply)

	assert.Contains(t, f.listQueuedTargets(), f.reply)
}
