package realtime

import (
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"
)

const maxBufferedEventCount = 128

// Causes with which the hub cancels a subscription.
var (
	ErrSlowSubscriber = errors.New("subscriber's event buffer is full")
	ErrHubStopped     = errors.New("hub stopped")
)

type subscriber struct {
	userID    uuid.UUID
	events    chan *Event
	cancel    context.CancelCauseFunc
	isDropped bool
}

// enqueueEvent never blocks. After an overflow it enqueues nothing, so the events have no gap.
func (s *subscriber) enqueueEvent(event *Event) {
	if s.isDropped {
		return
	}
	select {
	case s.events <- event:
	default:
		s.isDropped = true
		s.cancel(ErrSlowSubscriber)
	}
}

// registry holds the subscribers of this replica.
type registry struct {
	mutex         sync.Mutex
	byUserID      map[uuid.UUID][]*subscriber
	hasSubscribed bool
	isStopped     bool
	active        sync.WaitGroup
}

func newRegistry() *registry {
	return &registry{byUserID: map[uuid.UUID][]*subscriber{}}
}

// add returns false after stop.
func (r *registry) add(entry *subscriber) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isStopped {
		return false
	}
	r.active.Add(1)
	r.byUserID[entry.userID] = append(r.byUserID[entry.userID], entry)
	if r.hasSubscribed {
		entry.enqueueEvent(&Event{Type: Subscribed})
	}
	return true
}

func (r *registry) remove(entry *subscriber) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.byUserID[entry.userID] = slices.DeleteFunc(r.byUserID[entry.userID], func(other *subscriber) bool { return other == entry })
	if len(r.byUserID[entry.userID]) == 0 {
		delete(r.byUserID, entry.userID)
	}
	r.active.Done()
}

func (r *registry) dispatchEvent(event *Event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, entry := range r.byUserID[event.UserID] {
		entry.enqueueEvent(event)
	}
}

func (r *registry) broadcastSubscribed() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.hasSubscribed = true
	r.forEach(func(entry *subscriber) { entry.enqueueEvent(&Event{Type: Subscribed}) })
}

// stop cancels every subscriber and waits until each one is removed.
func (r *registry) stop() {
	r.mutex.Lock()
	r.isStopped = true
	r.forEach(func(entry *subscriber) { entry.cancel(ErrHubStopped) })
	r.mutex.Unlock()
	r.active.Wait()
}

// forEach needs the caller to hold mutex.
func (r *registry) forEach(visit func(*subscriber)) {
	for _, entries := range r.byUserID {
		for _, entry := range entries {
			visit(entry)
		}
	}
}
