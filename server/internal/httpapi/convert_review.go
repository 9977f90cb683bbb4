package httpapi

import (
	"dorobar.app/server/api"
	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/storage"
)

// toReview needs row.User and the visible row.Photos to be loaded; see review.PreloadContent.
func (s *Server) toReview(row model.Review) api.Review {
	return api.Review{
		ID:            row.ID,
		PlaceID:       row.PlaceID,
		UserID:        row.UserID,
		Rating:        row.Rating,
		Text:          row.Text,
		Status:        api.ContentStatus(row.Status),
		RemovalReason: row.RemovalReason,
		OwnerReply:    row.OwnerReply,
		ReplyAt:       row.ReplyAt,
		IsVisited:     row.IsVisited,
		CreatedAt:     row.CreatedAt,
		UpdatedAt:     row.UpdatedAt,
		Author:        s.toMember(*row.User),
		Photos:        mapItems(row.Photos, s.toPhoto),
	}
}

// toReviewDetail also needs row.Place to be loaded.
func (s *Server) toReviewDetail(row model.Review) api.ReviewDetail {
	return api.ReviewDetail{Review: s.toReview(row), Place: s.toPlace(*row.Place)}
}

func (s *Server) toPhoto(row model.Photo) api.Photo {
	return api.Photo{
		ID:           row.ID,
		PlaceID:      row.PlaceID,
		ReviewID:     row.ReviewID,
		UserID:       row.UserID,
		StorageKey:   row.StorageKey,
		URL:          s.getMediaURL(row.StorageKey),
		ThumbnailURL: s.getMediaURL(storage.GetThumbnailKey(row.StorageKey)),
		Width:        row.Width,
		Height:       row.Height,
		CreatedAt:    row.CreatedAt,
	}
}

func (s *Server) getMediaURL(storageKey string) string {
	return s.Settings.PublicURL + "/media/" + storageKey
}
