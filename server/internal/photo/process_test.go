package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/testutil"
)

const (
	maxFileBytes = 10 << 20
	gpsDatum     = "WGS-84"
)

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, source, format))
	return content.Bytes()
}

// encodePNGHeader returns a PNG that declares its size and has no pixel data.
func encodePNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = append(binary.BigEndian.AppendUint32(chunk, height), 8, 0, 0, 0, 0)
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk)))
}

// insertEXIF adds a GPS tag and orientation 6 (rotate 90° clockwise) to a JPEG.
func insertEXIF(content []byte) []byte {
	const payload = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x02" + // IFD0 has two entries.
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation.
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" + // Offset of the GPS IFD.
		"\x00\x01\x00\x12\x00\x02\x00\x00\x00\x07\x00\x00\x00\x38\x00\x00\x00\x00" + gpsDatum + "\x00" // GPSMapDatum.
	return slices.Concat(content[:2], []byte{0xff, 0xe1, 0, byte(len(payload) + 2)}, []byte(payload), content[2:])
}

func getLuminance(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

func TestImageIsScaledDownAndNeverUp(t *testing.T) {
	f := startFixture(t)

	for _, testCase := range []struct{ source, expected, expectedThumbnail image.Point }{
		{image.Pt(2000, 1000), image.Pt(1600, 800), image.Pt(480, 240)},
		{image.Pt(300, 600), image.Pt(300, 600), image.Pt(240, 480)},
		{image.Pt(64, 48), image.Pt(64, 48), image.Pt(64, 48)},
		{image.Pt(9000, 1), image.Pt(1600, 1), image.Pt(480, 1)},
	} {
		uploaded := f.uploadContent(testutil.EncodeJPEG(t, testCase.source.X, testCase.source.Y))

		assert.Equal(t, testCase.expected, image.Pt(uploaded.Width, uploaded.Height))
		assert.Equal(t, testCase.expected, f.downloadImage(uploaded.URL).Bounds().Size())
		assert.Equal(t, testCase.expectedThumbnail, f.downloadImage(uploaded.ThumbnailURL).Bounds().Size())
	}
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	f := startFixture(t)
	blackLeftHalf := imaging.Paste(imaging.New(64, 32, color.White), imaging.New(32, 32, color.Black), image.Point{})

	served := f.downloadImage(f.uploadContent(insertEXIF(encodeImage(t, blackLeftHalf, imaging.JPEG))).URL)

	assert.Equal(t, image.Pt(32, 64), served.Bounds().Size())
	assert.InDelta(t, 0, getLuminance(served, 16, 8), 4)
	assert.InDelta(t, 255, getLuminance(served, 16, 56), 4)
}

func TestServedPhotoAndAvatarHaveNoEXIF(t *testing.T) {
	f := startFixture(t)
	content := insertEXIF(testutil.EncodeJPEG(t, 64, 48))

	uploaded, avatarURL := f.uploadContent(content), setAvatar(f.author, content)

	for _, url := range []string{uploaded.URL, uploaded.ThumbnailURL, avatarURL} {
		response := f.Visitor.Get(url)
		response.RequireStatus(http.StatusOK)
		assert.NotContains(t, string(response.Body), "Exif")
		assert.NotContains(t, string(response.Body), gpsDatum)
	}
}

func TestTransparencyBecomesWhite(t *testing.T) {
	f := startFixture(t)

	uploaded := f.uploadContent(encodeImage(t, imaging.New(16, 16, color.Transparent), imaging.PNG))

	assert.InDelta(t, 255, getLuminance(f.downloadImage(uploaded.URL), 8, 8), 1)
}

func TestFileSizeLimitIsExactlyTenMebibytes(t *testing.T) {
	f := startFixture(t)
	padded := make([]byte, maxFileBytes+1)
	copy(padded, testutil.EncodeJPEG(t, 64, 48))

	f.postContent(f.author, padded[:maxFileBytes]).RequireStatus(http.StatusCreated)
	f.postContent(f.author, padded).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestInvalidFileIsRefusedAndTheReviewIsKept(t *testing.T) {
	f := startFixture(t)
	source := imaging.New(256, 256, color.Black)
	jpegContent, pngContent := encodeImage(t, source, imaging.JPEG), encodeImage(t, source, imaging.PNG)

	for name, testCase := range map[string]struct {
		content        []byte
		expectedStatus int
		expectedCode   string
	}{
		"empty":                 {nil, http.StatusUnsupportedMediaType, "unsupported_image"},
		"SVG":                   {[]byte("<svg></svg>"), http.StatusUnsupportedMediaType, "unsupported_image"},
		"GIF":                   {encodeImage(t, source, imaging.GIF), http.StatusUnsupportedMediaType, "unsupported_image"},
		"BMP":                   {encodeImage(t, source, imaging.BMP), http.StatusUnsupportedMediaType, "unsupported_image"},
		"TIFF":                  {encodeImage(t, source, imaging.TIFF), http.StatusUnsupportedMediaType, "unsupported_image"},
		"truncated JPEG header": {jpegContent[:20], http.StatusBadRequest, "corrupt_image"},
		"truncated JPEG data":   {jpegContent[:len(jpegContent)-200], http.StatusBadRequest, "corrupt_image"},
		"truncated PNG":         {pngContent[:len(pngContent)/2], http.StatusBadRequest, "corrupt_image"},
		"over 50 megapixels":    {encodePNGHeader(10_000, 5_001), http.StatusRequestEntityTooLarge, "image_too_large"},
		"extreme width":         {encodePNGHeader(40_000_000, 1), http.StatusRequestEntityTooLarge, "image_too_large"},
	} {
		t.Log(name)
		f.postContent(f.author, testCase.content).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}

	assert.Empty(t, f.listMediaFiles())
	f.Visitor.Get("/reviews/" + f.reviewID.String()).RequireStatus(http.StatusOK)
}
