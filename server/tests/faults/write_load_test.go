// Package faults_test interrupts the server and its dependencies, and checks that it loses nothing and recovers.
package faults_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/testutil"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond

	senderCount = 4
	// warmUpMessageCount is the number of messages that each sender has stored before the fault.
	warmUpMessageCount = 5
	// statusNoResponse is the status of a request whose connection failed.
	statusNoResponse = 0
)

// sender writes to one thread as the app's queue does. The body of each message is its idempotency key.
type sender struct {
	conversation     testutil.Conversation
	acknowledgedKeys []string
	// failedKey is the key of the last message, which the server may or may not have stored.
	failedKey    string
	failedStatus int
}

// interruptWrites calls injectFault while several senders write to serverURL, and returns once each has failed.
func interruptWrites(server *testutil.Server, serverURL string, injectFault func()) []*sender {
	var senders []*sender
	var warmUp, running sync.WaitGroup
	for range senderCount {
		senders = append(senders, &sender{conversation: server.CreateConversation()})
	}
	for _, current := range senders {
		warmUp.Add(1)
		running.Go(func() { current.sendUntilFailure(serverURL, sync.OnceFunc(warmUp.Done)) })
	}
	warmUp.Wait()
	injectFault()
	running.Wait()
	return senders
}

func (s *sender) sendUntilFailure(serverURL string, endWarmUp func()) {
	defer endWarmUp()
	for {
		key := uuid.NewString()
		if status := s.postMessage(serverURL, key); status != http.StatusCreated {
			s.failedKey, s.failedStatus = key, status
			return
		}
		s.acknowledgedKeys = append(s.acknowledgedKeys, key)
		if len(s.acknowledgedKeys) == warmUpMessageCount {
			endWarmUp()
		}
	}
}

// postMessage does not use testutil.Client, which fails the test when a connection fails.
func (s *sender) postMessage(serverURL, key string) (status int) {
	body := strings.NewReader(fmt.Sprintf(`{"body": %q}`, key))
	request, err := http.NewRequest(http.MethodPost, serverURL+s.conversation.Path+"/messages", body)
	if err != nil {
		return statusNoResponse
	}
	request.Header.Set("Authorization", "Bearer "+s.conversation.Member.Token)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", key)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return statusNoResponse
	}
	defer response.Body.Close()
	return response.StatusCode
}

// retryFailedMessage repeats the message until it is accepted. A pooled connection from before the fault can fail once.
func (s *sender) retryFailedMessage(t *testing.T, serverURL string) {
	require.Eventually(t, func() bool { return s.postMessage(serverURL, s.failedKey) == http.StatusCreated }, waitTimeout, pollInterval)
}

func (s *sender) assertEachMessageIsStoredOnce(t *testing.T, db *gorm.DB) {
	require.GreaterOrEqual(t, len(s.acknowledgedKeys), warmUpMessageCount)
	var bodies []string
	var thread model.Thread
	require.NoError(t, db.Model(&model.Message{}).Where("thread_id = ?", s.conversation.ID).Order("sequence").Pluck("body", &bodies).Error)
	require.NoError(t, db.Take(&thread, "id = ?", s.conversation.ID).Error)

	assert.Equal(t, append(s.acknowledgedKeys, s.failedKey), bodies)
	assert.Equal(t, len(bodies), thread.UnreadForOwner)
}
