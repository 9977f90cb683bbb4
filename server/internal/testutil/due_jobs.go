package testutil

import (
	"time"

	"github.com/stretchr/testify/require"
)

// WaitForDueJobs waits until the worker of StartWorker has completed every job that is due.
func (s *Server) WaitForDueJobs() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var jobCount int64
		err := s.DB.Table("jobs").Where("run_at <= ? OR attempt_count > 0", s.Clock.Now()).Count(&jobCount).Error
		return err == nil && jobCount == 0
	}, 30*time.Second, 20*time.Millisecond, "due jobs were not completed")
}
