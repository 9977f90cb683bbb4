package testutil

import (
	"bytes"
	"image/color"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/api"
)

// ReviewText is a review text of valid length.
const ReviewText = "Fresh bread and friendly staff."

// EncodeJPEG returns a single-color JPEG of the given size in pixels.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, imaging.New(width, height, color.NRGBA{R: 200, G: 120, B: 40, A: 255}), nil))
	return content.Bytes()
}

// PostReview sends a review of placeID with ReviewText.
func (c *Client) PostReview(placeID uuid.UUID, rating int) Response {
	return c.Post("/reviews", JSON{"placeId": placeID, "rating": rating, "text": ReviewText})
}

// CreateReview is PostReview for a request that must succeed.
func (c *Client) CreateReview(placeID uuid.UUID, rating int) api.Review {
	return Decode[api.Review](c.PostReview(placeID, rating), http.StatusCreated)
}

// PostReply sends text as the reply to reviewID.
func (c *Client) PostReply(reviewID uuid.UUID, text string) Response {
	return c.Post("/reviews/"+reviewID.String()+"/reply", JSON{"text": text})
}

// PostPhoto sends a small JPEG for reviewID, or as the owner's photo when reviewID is nil.
func (c *Client) PostPhoto(placeID uuid.UUID, reviewID *uuid.UUID) Response {
	fields := map[string]string{"placeId": placeID.String()}
	if reviewID != nil {
		fields["reviewId"] = reviewID.String()
	}
	return c.SendFile(http.MethodPost, "/photos", EncodeJPEG(c.server.t, 64, 48), fields)
}

// UploadPhoto is PostPhoto for a request that must succeed.
func (c *Client) UploadPhoto(placeID uuid.UUID, reviewID *uuid.UUID) api.Photo {
	return Decode[api.Photo](c.PostPhoto(placeID, reviewID), http.StatusCreated)
}

// RemovalReason is the reason that RemoveContent sends.
const RemovalReason = "Breaks the community rules"

// RemoveContent sends a moderator's removal. collection is reviews, photos, replies or messages.
func (c *Client) RemoveContent(collection string, id uuid.UUID) Response {
	return c.Post("/moderation/"+collection+"/"+id.String()+"/remove", JSON{"reason": RemovalReason})
}
