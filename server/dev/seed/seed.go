// Package seed fills the dev server's database with sample people and visits.
// Every name, number and document in it is invented. It writes through the real
// services, so the samples obey the same rules as real data.
package seed

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"tammeni.app/server/internal/clock/clocktest"
	"tammeni.app/server/internal/server"
)

const day = 24 * time.Hour

type seeder struct {
	services *server.Services
	clock    *clocktest.Clock
	// now is the clock's reading when Run began.
	now time.Time

	mutex sync.Mutex
	// userIDs maps a sign-in subject, such as "patient-1", to its user.
	userIDs map[string]uuid.UUID
}

// Run creates the samples if the database has no user, and on every call gives
// patient-1 and doctor-1 a confirmed appointment that can be joined at once. It moves
// serverClock into the past and back, so it must return before periodic jobs are
// scheduled and requests are served.
func Run(ctx context.Context, services *server.Services, serverClock *clocktest.Clock) error {
	// An interrupted first run would leave a database that looks seeded.
	ctx = context.WithoutCancel(ctx)
	s := &seeder{services: services, clock: serverClock, now: serverClock.Now(), userIDs: map[string]uuid.UUID{}}

	startedAt := time.Now()
	err := s.createSamples(ctx)
	s.clock.Set(s.now.Add(time.Since(startedAt)))
	if err != nil {
		return fmt.Errorf("seed sample data: %w", err)
	}
	// The free slots were last computed while the clock was in the past.
	return s.services.DB.RunPeriodicJobs(ctx)
}

func (s *seeder) createSamples(ctx context.Context) error {
	if err := s.loadUserIDs(ctx); err != nil {
		return err
	}
	steps := []func(context.Context) error{s.ensureJoinableAppointment}
	if len(s.userIDs) == 0 {
		steps = append([]func(context.Context) error{s.createPeople, s.createPastVisits, s.createUpcomingAppointments, s.createConversation}, steps...)
	}
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) loadUserIDs(ctx context.Context) error {
	var users []struct {
		ID     uuid.UUID
		AuthID string
	}
	if err := s.services.DB.Autocommit(ctx).Table("users").Find(&users, "auth_provider = 'google' AND auth_id IS NOT NULL").Error; err != nil {
		return fmt.Errorf("list users: %w", err)
	}
	for _, user := range users {
		s.userIDs[user.AuthID] = user.ID
	}
	return nil
}

// getUserID returns uuid.Nil for a subject without an account.
func (s *seeder) getUserID(subject string) uuid.UUID {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.userIDs[subject]
}
