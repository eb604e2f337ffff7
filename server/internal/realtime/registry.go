package realtime

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// Target is a set of rooms. A socket is in the rooms of its user, its session
// and itself, and in the staff room if its user was staff when it connected.
type Target []string

// ToUsers addresses every socket of the given users.
func ToUsers(userIDs ...uuid.UUID) Target {
	return buildTarget("user:", userIDs)
}

// ToSessions addresses every socket of the given sessions.
func ToSessions(sessionIDs ...uuid.UUID) Target {
	return buildTarget("session:", sessionIDs)
}

// ToSocket addresses one socket.
func ToSocket(socketID string) Target {
	return Target{"socket:" + socketID}
}

// ToStaff addresses every socket of every staff user.
func ToStaff() Target {
	return Target{"staff"}
}

func buildTarget(prefix string, ids []uuid.UUID) Target {
	target := make(Target, len(ids))
	for index, id := range ids {
		target[index] = prefix + id.String()
	}
	return target
}

// registry indexes this node's connections by room.
type registry struct {
	mutex       sync.RWMutex
	connections map[*connection]struct{}
	byRoom      map[string][]*connection
}

func newRegistry() *registry {
	return &registry{connections: map[*connection]struct{}{}, byRoom: map[string][]*connection{}}
}

func (r *registry) add(added *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.connections[added] = struct{}{}
	for _, room := range added.rooms {
		r.byRoom[room] = append(r.byRoom[room], added)
	}
}

// remove reports whether the connection was still registered.
func (r *registry) remove(removed *connection) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if _, isRegistered := r.connections[removed]; !isRegistered {
		return false
	}
	delete(r.connections, removed)
	for _, room := range removed.rooms {
		r.byRoom[room] = slices.DeleteFunc(r.byRoom[room], func(member *connection) bool { return member == removed })
		if len(r.byRoom[room]) == 0 {
			delete(r.byRoom, room)
		}
	}
	return true
}

// find returns each connection of target once.
func (r *registry) find(target Target) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var matches []*connection
	for _, room := range target {
		for _, member := range r.byRoom[room] {
			if !slices.Contains(matches, member) {
				matches = append(matches, member)
			}
		}
	}
	return matches
}

func (r *registry) listAll() []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.connections))
}
