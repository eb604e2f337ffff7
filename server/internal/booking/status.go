package booking

import (
	"slices"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

// Status is the stage of an appointment's lifecycle.
type Status = api.AppointmentStatus

// The statuses of an appointment.
const (
	StatusPendingPayment   = api.AppointmentStatusPendingPayment
	StatusPaymentSubmitted = api.AppointmentStatusPaymentSubmitted
	StatusConfirmed        = api.AppointmentStatusConfirmed
	StatusInProgress       = api.AppointmentStatusInProgress
	StatusCompleted        = api.AppointmentStatusCompleted
	StatusCancelled        = api.AppointmentStatusCancelled
	StatusNoShow           = api.AppointmentStatusNoShow
	StatusExpired          = api.AppointmentStatusExpired
)

// transitions lists every permitted change of status. A status with no entry is final.
var transitions = map[Status][]Status{
	StatusPendingPayment:   {StatusPaymentSubmitted, StatusCancelled, StatusExpired},
	StatusPaymentSubmitted: {StatusConfirmed, StatusPendingPayment, StatusCancelled, StatusExpired},
	StatusConfirmed:        {StatusInProgress, StatusCancelled},
	StatusInProgress:       {StatusCompleted, StatusNoShow, StatusCancelled},
}

// SQL conditions on appointments.status. They are literals, not parameters, so
// that a prepared statement can use the partial indexes.
const (
	activeCondition    = "appointments.status IN ('pending_payment', 'payment_submitted', 'confirmed', 'in_progress')"
	upcomingCondition  = "appointments.status IN ('pending_payment', 'payment_submitted', 'confirmed')"
	occupyingCondition = "appointments.status NOT IN ('cancelled', 'expired')"
)

// CanTransition reports whether an appointment may change from one status to the other.
func CanTransition(from, to Status) bool {
	return slices.Contains(transitions[from], to)
}

// IsActive reports whether the appointment is upcoming or running.
func (a Appointment) IsActive() bool {
	return len(transitions[a.Status]) > 0
}

// isUpcoming reports whether the appointment is active and nobody has joined.
func (a Appointment) isUpcoming() bool {
	return a.IsActive() && a.Status != StatusInProgress
}

// isReleased reports whether the appointment has given up its slot.
func (a Appointment) isReleased() bool {
	return a.Status == StatusCancelled || a.Status == StatusExpired
}

func (a Appointment) newStaleStateError(action string) error {
	return apperror.New(api.ErrorCodeStaleState, "cannot %s appointment %s in status %s", action, a.ID, a.Status)
}
