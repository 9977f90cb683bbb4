package points

// Level is a member's standing, reached at MinPoints.
type Level struct {
	Name      string
	MinPoints int
}

var levels = []Level{{"newcomer", 0}, {"regular", 50}, {"insider", 150}, {"localExpert", 500}}

// GetLevel returns the highest level that totalPoints reaches.
func GetLevel(totalPoints int) Level {
	current := levels[0]
	for _, level := range levels {
		if totalPoints >= level.MinPoints {
			current = level
		}
	}
	return current
}

// getNextLevel returns the lowest level that totalPoints does not reach, or nil at the highest level.
func getNextLevel(totalPoints int) *Level {
	for _, level := range levels {
		if totalPoints < level.MinPoints {
			return &level
		}
	}
	return nil
}
