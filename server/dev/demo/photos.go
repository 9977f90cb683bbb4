package demo

import (
	"context"
	"embed"
	"fmt"
	"os"
	"path/filepath"
	"sync"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/photo"
)

//go:embed pictures/*.jpg
var pictureFiles embed.FS

var readPhotoNames = sync.OnceValues(func() (map[string]string, error) {
	return readData[map[string]string]("photos")
})

// uploadPhotos uploads each named picture to the place or review of upload, and returns the last photo.
func (s *seeder) uploadPhotos(ctx context.Context, uploader model.User, upload photo.Upload, names []string) (last model.Photo, err error) {
	for _, name := range names {
		if upload.Content, err = s.readPicture(name); err != nil {
			return last, err
		}
		if last, err = s.services.Photos.UploadPhoto(ctx, uploader, upload); err != nil {
			return last, fmt.Errorf("upload picture %s: %w", name, err)
		}
	}
	return last, nil
}

// readPicture returns the illustration name, or the photo of its subject in DataDirectory.
func (s *seeder) readPicture(name string) ([]byte, error) {
	photoNames, err := readPhotoNames()
	if err != nil {
		return nil, err
	}
	if photoName, ok := photoNames[name]; ok && s.DataDirectory != "" {
		return os.ReadFile(filepath.Join(s.DataDirectory, "photos", photoName+".jpg"))
	}
	return pictureFiles.ReadFile("pictures/" + name + ".jpg")
}
