package report

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/user"
)

// contentSQL has one row of Content per target. PostgreSQL pushes a condition
// on target_id down to the primary key of each branch.
const contentSQL = `
	SELECT 'review' AS target_type, id AS target_id, user_id AS author_id, place_id, id AS review_id,
	       NULL::uuid AS recipient_id, text, rating, status = 'removed' AS is_removed
	FROM reviews
	UNION ALL
	SELECT 'photo', id, user_id, place_id, review_id, NULL, NULL, NULL, status = 'removed'
	FROM photos
	UNION ALL
	SELECT 'reply', reviews.id, owner_id, place_id, reviews.id, NULL, owner_reply, NULL, owner_reply IS NULL
	FROM reviews JOIN places ON places.id = place_id AND owner_id IS NOT NULL
	UNION ALL
	SELECT 'message', messages.id, sender_id, place_id, NULL,
	       CASE WHEN is_dropped THEN NULL WHEN sender_id = user_id THEN owner_id ELSE user_id END,
	       body, NULL, messages.status = 'removed'
	FROM messages JOIN threads ON threads.id = thread_id`

// Content is a review, photo, reply or message in the form that reports need.
type Content struct {
	model.ReportTarget
	AuthorID uuid.UUID
	PlaceID  uuid.UUID
	// ReviewID is the review that the content is or belongs to.
	ReviewID *uuid.UUID
	// RecipientID is set for a message that was delivered.
	RecipientID *uuid.UUID
	Text        *string
	Rating      *int
	IsRemoved   bool
}

// lockContent locks the target's author and place, which serializes its reports with
// every change to it, and returns its state under those locks.
func lockContent(tx *gorm.DB, target model.ReportTarget) (Content, model.Place, error) {
	content, err := findContent(tx, target)
	if err != nil {
		return Content{}, model.Place{}, err
	}
	if _, err := user.FindForUpdate(tx, content.AuthorID); err != nil {
		return Content{}, model.Place{}, err
	}
	listing, err := place.FindForUpdate(tx, content.PlaceID)
	if err != nil {
		return Content{}, model.Place{}, err
	}
	content, err = findContent(tx, target)
	return content, listing, err
}

func findContent(tx *gorm.DB, target model.ReportTarget) (Content, error) {
	var content Content
	err := queryContent(tx).Where(matchTarget(target)).Take(&content).Error
	return content, err
}

func queryContent(tx *gorm.DB) *gorm.DB {
	return tx.Table("(?) AS content", gorm.Expr(contentSQL))
}

func matchTarget(target model.ReportTarget) clause.Expr {
	return gorm.Expr("target_type = ? AND target_id = ?", target.TargetType, target.TargetID)
}
