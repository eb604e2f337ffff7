package call_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/servertest"
)

func TestEnteringTellsTheWaitingSide(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	doctor := v.enter(v.doctor)

	patient := v.enter(v.patient)

	participant := doctor.waitForParticipant()
	require.Equal(t, patient.connection.ConnectionID, participant.ConnectionID)
	require.Equal(t, api.CallPresencePresent, participant.Presence)
}

func TestUpdateReturnsTheOtherSidesMediaState(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	doctor, patient := v.enter(v.doctor), v.enter(v.patient)
	expected := api.CallMediaState{IsMuted: true, IsAudioOnly: true, VideoState: api.CallVideoStateDisabled}

	patient.sendUpdate(expected).RequireSuccess()

	require.Equal(t, expected, doctor.getOtherParticipant().MediaState)
}

func TestAChangeReachesTheOtherSideWithAHigherVersion(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	doctor, patient := v.enter(v.doctor), v.enter(v.patient)
	entered := doctor.waitForParticipant()

	patient.sendUpdate(api.CallMediaState{VideoState: api.CallVideoStatePaused}).RequireSuccess()

	changed := doctor.waitForParticipant()
	require.Equal(t, api.CallVideoStatePaused, changed.MediaState.VideoState)
	require.Greater(t, changed.Version, entered.Version)
}

func TestTheAppointmentShowsWhoIsWaiting(t *testing.T) {
	t.Parallel()
	v := newVisit(t)

	v.enter(v.patient)

	require.True(t, v.getAppointment(v.doctor).IsOtherSideInCall)
	require.False(t, v.getAppointment(v.patient).IsOtherSideInCall)
}

func TestPresenceExpiresWithoutAHeartbeat(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	doctor := v.enter(v.doctor)
	v.enter(v.patient)

	v.Clock.Advance(30 * time.Second)

	require.Equal(t, api.CallPresenceAbsent, doctor.getOtherParticipant().Presence)
	require.False(t, v.getAppointment(v.doctor).IsOtherSideInCall)
}

func TestLeavingEndsPresenceButNotTheAppointment(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	patient, doctor := v.enter(v.patient), v.enter(v.doctor)

	patient.Emit("call:leave", patient.connection).RequireSuccess()

	require.Equal(t, api.CallPresenceLeft, doctor.waitForParticipant().Presence)
	appointment := v.getAppointment(v.doctor)
	require.False(t, appointment.IsOtherSideInCall)
	require.Equal(t, api.AppointmentStatusInProgress, appointment.Status)
}

func TestAConnectionThatLeftCannotResume(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	patient := v.enter(v.patient)

	patient.Emit("call:leave", patient.connection).RequireSuccess()

	patient.sendUpdate(activeVideo).RequireError(api.ErrorCodeNotInCall)
}

func TestASignalIsRelayedUnchangedAcrossNodes(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	doctor, patient := v.enter(v.doctor), v.enter(v.patient.WithNode(v.StartNode()))
	offer := doctor.newSignal(api.CallSignalTypeOffer, patient)
	offer.Sdp = new(strings.Repeat("a=line\r\n", 2000))

	doctor.Emit("call:signal", offer).RequireSuccess()

	require.Equal(t, offer, servertest.WaitForEvent[api.CallSignal](patient.Socket, "call:signal"))
}

func TestAMalformedSignalIsRefusedAndTheCallContinues(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	doctor, patient := v.enter(v.doctor), v.enter(v.patient)
	withoutSDP := doctor.newSignal(api.CallSignalTypeOffer, patient)
	withoutSDP.Sdp = nil
	oversized := doctor.newSignal(api.CallSignalTypeOffer, patient)
	oversized.Sdp = new(strings.Repeat("a", 32769))

	for _, payload := range []any{
		"text",
		map[string]any{},
		withoutSDP,
		oversized,
		doctor.newSignal("unknown", patient),
		doctor.newSignal(api.CallSignalTypeCandidate, patient),
		doctor.newSignal(api.CallSignalTypeAnswer, patient),
	} {
		doctor.Emit("call:signal", payload).RequireError(api.ErrorCodeInvalidRequest)
	}

	require.Empty(t, patient.ListPendingEvents("call:signal"))
	require.Equal(t, api.CallPresencePresent, doctor.getOtherParticipant().Presence)
}

func TestAStrangerCannotUseTheChannel(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	doctor, patient := v.enter(v.doctor), v.enter(v.patient)

	stranger := device{Socket: v.NewPatient().ConnectSocket(), connection: patient.connection}

	stranger.sendUpdate(activeVideo).RequireError(api.ErrorCodeNotFound)
	stranger.Emit("call:signal", stranger.newSignal(api.CallSignalTypeAnswer, doctor)).RequireError(api.ErrorCodeNotFound)
	stranger.Emit("call:leave", stranger.connection).RequireError(api.ErrorCodeNotFound)
}

func TestAParticipantCannotSignalBeforeJoining(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	doctor := v.enter(v.doctor)

	patient := device{Socket: v.patient.ConnectSocket(), connection: doctor.connection}

	patient.Emit("call:signal", patient.newSignal(api.CallSignalTypeAnswer, doctor)).RequireError(api.ErrorCodeNotInCall)
}

func TestTheClockNeverCutsALiveCall(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	patient := v.enter(v.patient)

	for range 90 {
		v.Clock.Advance(time.Minute)
		patient.sendUpdate(activeVideo).RequireSuccess()
	}
}

func TestASilentDeviceResumesUntilTheRejoinDeadline(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	patient, doctor := v.enter(v.patient), v.enter(v.doctor)

	v.Clock.Set(v.appointment.EndsAt.Add(15 * time.Minute))
	patient.sendUpdate(activeVideo).RequireSuccess()

	v.Clock.Advance(time.Second)
	doctor.sendUpdate(activeVideo).RequireError(api.ErrorCodeJoinClosed)
}

func TestCompletingTheVisitEndsTheCall(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	patient := v.enter(v.patient)
	v.enter(v.doctor)

	v.doctor.PostAppointmentAction(v.appointment.ID, "complete", nil).RequireStatus(http.StatusOK)

	patient.sendUpdate(activeVideo).RequireError(api.ErrorCodeCallEnded)
}

func TestRevokingTheDoctorEndsTheCall(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	patient, doctor := v.enter(v.patient), v.enter(v.doctor)

	v.RevokeDoctor(v.doctor)

	doctor.sendUpdate(activeVideo).RequireError(api.ErrorCodeCallEnded)
	patient.sendUpdate(activeVideo).RequireError(api.ErrorCodeCallEnded)
}
