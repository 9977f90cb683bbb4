package httpapi

import (
	"io"
	"mime/multipart"
	"net/url"

	"github.com/google/uuid"

	"dorobar.app/server/internal/photo"
)

const maxFileBytes = 10 * bytesPerMegabyte

// readUploadForm returns the content of the "file" part and the other fields.
func readUploadForm(reader *multipart.Reader) ([]byte, url.Values, error) {
	// The body is limited to maxUploadBytes, so ReadForm writes no temporary file.
	form, err := reader.ReadForm(maxUploadBytes)
	if err != nil {
		return nil, nil, convertBodyReadError(err)
	}
	files := form.File["file"]
	switch {
	case len(files) == 0:
		return nil, nil, schemaViolations{{field: "file", rule: "required"}}
	case len(files) > 1:
		return nil, nil, schemaViolations{{field: "file", rule: "invalid"}}
	case files[0].Size > maxFileBytes:
		return nil, nil, newBodyTooLargeError(maxFileBytes)
	}
	file, err := files[0].Open()
	if err != nil {
		return nil, nil, err
	}
	defer file.Close()
	content, err := io.ReadAll(file)
	return content, form.Value, err
}

func readPhotoUpload(reader *multipart.Reader) (photo.Upload, error) {
	content, fields, err := readUploadForm(reader)
	if err != nil {
		return photo.Upload{}, err
	}
	placeID, err := parseIDField(fields, "placeId")
	if err != nil || !fields.Has("reviewId") {
		return photo.Upload{PlaceID: placeID, Content: content}, err
	}
	reviewID, err := parseIDField(fields, "reviewId")
	return photo.Upload{PlaceID: placeID, ReviewID: &reviewID, Content: content}, err
}

func parseIDField(fields url.Values, name string) (uuid.UUID, error) {
	if !fields.Has(name) {
		return uuid.Nil, schemaViolations{{field: name, rule: "required"}}
	}
	id, err := uuid.Parse(fields.Get(name))
	if err != nil {
		return uuid.Nil, schemaViolations{{field: name, rule: "invalid"}}
	}
	return id, nil
}
