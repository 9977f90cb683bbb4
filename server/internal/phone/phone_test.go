package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dorobar.app/server/internal/phone"
)

func TestNormalizeReturnsTheFirstValidNumberInE164(t *testing.T) {
	for name, value := range map[string]string{
		"Persian digits":             "۰۲۱۵۵۵۰۰۱۴۲",
		"Arabic digits":              "٠٢١٥٥٥٠٠١٤٢",
		"no plus sign":               "982155500142",
		"trailing plus sign":         "982155500142+",
		"international prefix":       "00982155500142",
		"no leading zero":            "2155500142",
		"direction marks":            "\u202a021\u200e 5550 0142\u202c\u200c",
		"hyphen after the area code": "021 - 55500142",
		"semicolon list":             "+98 21 5550 0142;+98 21 5550 0143",
		"hyphen list":                "02155500142 - 02155500143",
		"slash list":                 "02155500142/02155500143",
		"invalid first entry":        "55500143، 02155500142",
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := phone.Normalize(value, "IR")

			require.NoError(t, err)
			assert.Equal(t, "+982155500142", actual)
		})
	}
}

func TestNormalizeKeepsAForeignCountryPrefix(t *testing.T) {
	actual, err := phone.Normalize("+98 21 5550 0142", "MC")

	require.NoError(t, err)
	assert.Equal(t, "+982155500142", actual)
}

func TestNormalizeRejectsIncompleteNumbers(t *testing.T) {
	for _, value := range []string{"", "88776655", "۱۲۳۴۵۶", "+98 21 5550 01420", "9.82156E+11", "none"} {
		_, err := phone.Normalize(value, "IR")

		assert.ErrorIs(t, err, phone.ErrInvalid, value)
	}
}

func TestFormatNationalOmitsTheCountryPrefix(t *testing.T) {
	assert.Equal(t, "021 5550 0142", phone.FormatNational("+982155500142"))
}
