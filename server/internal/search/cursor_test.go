package search

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/paging"
)

func FuzzDecodeCursor(f *testing.F) {
	for _, content := range []string{
		`{"rating":1667,"chord":12.5,"id":"0b0f7c1e-5d0a-4c56-9a3e-0d6f1f0c2b11","radius":3000,"q":"نادری"}`,
		`{"chord":1e999}`, `{"radius":-1}`, `null`, `[]`, "\x00\xff",
	} {
		f.Add([]byte(content))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		for _, encoded := range []string{string(content), base64.RawURLEncoding.EncodeToString(content)} {
			decoded, err := decodeCursor(encoded, Criteria{})
			if err != nil {
				require.ErrorIs(t, err, paging.ErrInvalidCursor)
				continue
			}
			require.Positive(t, decoded.RadiusMeters)
			require.LessOrEqual(t, decoded.RadiusMeters, maxRadiusMeters)
			require.NotZero(t, decoded.ID)
		}
	})
}
