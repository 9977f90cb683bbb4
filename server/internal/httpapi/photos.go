package httpapi

import (
	"context"

	"dorobar.app/server/api"
)

// mediaCacheControl bounds how long a device that has loaded an image can show it after its removal.
// Shared caches must not store it: they would serve it after its removal, or without the token that it needs.
const mediaCacheControl = "private, max-age=600"

func (s *Server) ListPlacePhotos(ctx context.Context, request api.ListPlacePhotosRequestObject) (api.ListPlacePhotosResponseObject, error) {
	page, err := s.Photos.ListPlacePhotos(ctx, request.ID, getViewer(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListPlacePhotos200JSONResponse{Items: mapItems(page.Items, s.toPhoto), NextCursor: page.NextCursor}, nil
}

func (s *Server) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	upload, err := readPhotoUpload(request.Body)
	if err != nil {
		return nil, err
	}
	row, err := s.Photos.UploadPhoto(ctx, getUser(ctx), upload)
	if err != nil {
		return nil, err
	}
	return api.UploadPhoto201JSONResponse(s.toPhoto(row)), nil
}

func (s *Server) DeletePhoto(ctx context.Context, request api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	return api.DeletePhoto204Response{}, s.Photos.DeletePhoto(ctx, getUser(ctx).ID, request.ID)
}

func (s *Server) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	reader, err := s.Photos.OpenMedia(ctx, request.Key, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetMedia200ImageJpegResponse{
		Body:          reader,
		ContentLength: reader.Size(),
		Headers:       api.GetMedia200ResponseHeaders{CacheControl: mediaCacheControl},
	}, nil
}

func (s *Server) SetCover(ctx context.Context, request api.SetCoverRequestObject) (api.SetCoverResponseObject, error) {
	if err := s.Photos.SetCover(ctx, getUser(ctx).ID, request.ID, request.Body.PhotoID); err != nil {
		return nil, err
	}
	detail, err := s.Places.GetDetail(ctx, request.ID, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.SetCover200JSONResponse(s.toPlaceDetail(detail, getLanguage(ctx))), nil
}

func (s *Server) SetAvatar(ctx context.Context, request api.SetAvatarRequestObject) (api.SetAvatarResponseObject, error) {
	content, _, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	row, err := s.Photos.SetAvatar(ctx, getUser(ctx).ID, content)
	if err != nil {
		return nil, err
	}
	return api.SetAvatar200JSONResponse(s.toUser(row, getLanguage(ctx))), nil
}

func (s *Server) DeleteAvatar(ctx context.Context, _ api.DeleteAvatarRequestObject) (api.DeleteAvatarResponseObject, error) {
	row, err := s.Photos.DeleteAvatar(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.DeleteAvatar200JSONResponse(s.toUser(row, getLanguage(ctx))), nil
}
