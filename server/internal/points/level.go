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
