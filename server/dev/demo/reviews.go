package demo

type reviewEntry struct {
	Author  string
	Rating  int
	DaysAgo float64 `yaml:"daysAgo"`
	Text    string
	Photos  []string
	Reply   string
}
