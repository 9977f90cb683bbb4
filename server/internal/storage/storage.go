// Package storage keeps images in a directory or an S3 bucket.
package storage

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file://.
	_ "gocloud.dev/blob/s3blob"   // Registers s3://.
	"gocloud.dev/gcerrors"

	"dorobar.app/server/internal/apperror"
	"dorobar.app/server/internal/jobs"
)

// writeTimeout makes an upload fail with a 503 soon after the store stops responding.
// The request's own timeout is long, because it includes receiving the file.
const writeTimeout = 10 * time.Second

// Store is the media store. Its failures wrap apperror.ErrUnavailable.
type Store struct {
	bucket *blob.Bucket
}

// Open opens the store at storageURL, the value of MEDIA_STORAGE_URL.
func Open(ctx context.Context, storageURL string) (*Store, error) {
	parsed, err := url.Parse(storageURL)
	if err != nil {
		return nil, fmt.Errorf("MEDIA_STORAGE_URL: %w", err)
	}
	if parsed.Scheme == "file" {
		// Without no_tmp_dir, writes fail when the directory is on another file system than os.TempDir.
		parsed.RawQuery = "create_dir=true&no_tmp_dir=true&metadata=skip"
	}
	bucket, err := blob.OpenBucket(ctx, parsed.String())
	if err != nil {
		return nil, fmt.Errorf("MEDIA_STORAGE_URL: %w", err)
	}
	return &Store{bucket: bucket}, nil
}

// WriteObject stores a JPEG under key.
func (s *Store) WriteObject(ctx context.Context, key string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	if err := s.bucket.WriteAll(ctx, key, content, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
		return apperror.WrapUnavailable(err)
	}
	return nil
}

// OpenObject returns a reader of key, or apperror.ErrNotFound.
func (s *Store) OpenObject(ctx context.Context, key string) (*blob.Reader, error) {
	reader, err := s.bucket.NewReader(ctx, key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.ErrNotFound
	}
	if err != nil {
		return nil, apperror.WrapUnavailable(err)
	}
	return reader, nil
}

// DeleteImage deletes imageKey and its thumbnail. A missing object is not an error.
func (s *Store) DeleteImage(ctx context.Context, imageKey string) error {
	for _, key := range []string{imageKey, GetThumbnailKey(imageKey)} {
		if err := s.bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return apperror.WrapUnavailable(err)
		}
	}
	return nil
}

// RegisterJobs registers the handler for ScheduleDeletion.
func (s *Store) RegisterJobs(worker *jobs.Worker) {
	worker.RegisterHandler(deleteImageJob, s.DeleteImage)
}

// Close releases the bucket.
func (s *Store) Close() error {
	return s.bucket.Close()
}
