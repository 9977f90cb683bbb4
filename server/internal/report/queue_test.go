package report_test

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

func TestQueueListsEachTargetOnceByItsOldestReport(t *testing.T) {
	f := startReportedFixture(t)

	createReport(f.CreateMember(), f.review)

	assert.Equal(t, []model.ReportTarget{f.review, f.photo, f.reply, f.message}, f.listQueuedTargets())
}

func TestGroupShowsTheReportedContent(t *testing.T) {
	f := startReportedFixture(t)
	type summary struct {
		authorID   uuid.UUID
		text       *string
		rating     *int
		photoCount int
	}

	var actual []summary
	for _, group := range f.listGroups() {
		assert.Equal(t, f.Place.ID, group.Place.ID)
		actual = append(actual, summary{group.Author.ID, group.Text, group.Rating, len(group.Photos)})
	}

	assert.Equal(t, []summary{
		{f.Member.User.ID, new(testutil.ReviewText), new(1), 1},
		{f.Member.User.ID, nil, nil, 1},
		{f.Owner.User.ID, new(replyText), nil, 0},
		{f.Member.User.ID, new(messageText), nil, 0},
	}, actual)
}

func TestGroupCountsAllReportsAndListsTheTwentyOldest(t *testing.T) {
	f := startFixture(t)
	var reports []api.Report
	for range 21 {
		reports = append(reports, createReport(f.CreateMember(), f.review))
	}

	groups := f.listGroups()

	require.Len(t, groups, 1)
	assert.Equal(t, 21, groups[0].ReportCount)
	assert.Equal(t, reports[:20], groups[0].Reports)
}

func TestQueueIsEmptyWithoutReports(t *testing.T) {
	assert.Empty(t, startFixture(t).listGroups())
}

func TestDeletedReviewLeavesTheQueueWithItsPhotoAndReply(t *testing.T) {
	f := startReportedFixture(t)

	f.Member.Delete("/reviews/" + f.review.TargetID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []model.ReportTarget{f.message}, f.listQueuedTargets())
}

func TestDeletedReplyLeavesTheQueue(t *testing.T) {
	f := startReportedFixture(t)

	f.Owner.Delete("/reviews/" + f.reply.TargetID.String() + "/reply").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []model.ReportTarget{f.review, f.photo, f.message}, f.listQueuedTargets())
}

func TestDeletingTheAuthorDeletesTheReportsOfTheirContent(t *testing.T) {
	f := startReportedFixture(t)

	require.NoError(t, f.DB.Delete(&f.Member.User).Error)

	assert.Empty(t, testutil.ListRows[model.Report](f.Server))
}
