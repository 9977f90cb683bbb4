package textnorm

import (
	"unicode"
)

const blankBraillePattern = '\u2800'

// IsInvisible reports whether character draws nothing by itself.
func IsInvisible(character rune) bool {
	return character == blankBraillePattern ||
		unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf, unicode.Mn, unicode.Other_Default_Ignorable_Code_Point)
}
