package call_test

import (
	"crypto/hmac"
	"crypto/sha1"
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/config"
	"tammeni.app/server/internal/servertest"
)

func TestJoinSetsTheAppointmentInProgress(t *testing.T) {
	t.Parallel()
	v := newVisit(t)

	access := servertest.Decode[api.CallAccess](v.postJoin(v.patient))

	require.Equal(t, api.AppointmentStatusInProgress, access.Appointment.Status)
	require.Equal(t, v.appointment.CallChannel, access.CallChannel)
}

func TestJoinRefusesAnyoneButTheTwoParticipants(t *testing.T) {
	t.Parallel()
	v := newVisit(t)

	for _, stranger := range []*servertest.Client{v.NewPatient(), v.NewVerifiedDoctor(), v.NewStaff()} {
		v.postJoin(stranger).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestJoinRefusesBeforeTheWindowOpens(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	v.Clock.Set(v.appointment.JoinOpensAt.Add(-time.Second))

	v.postJoin(v.patient).RequireError(http.StatusConflict, api.ErrorCodeJoinNotOpen)
}

func TestJoinIssuesTURNCredentialsForTwoHours(t *testing.T) {
	t.Parallel()
	turn := config.TURN{URLs: []string{"turn:127.0.0.1:3478"}, STUNURLs: []string{"stun:127.0.0.1:3478"}, Secret: "test-secret"}
	v := newVisit(t, func(serverConfig *config.Config) { serverConfig.TURN = turn })

	access := servertest.Decode[api.CallAccess](v.postJoin(v.patient))

	username := fmt.Sprintf("%d:%s", v.Clock.Now().Add(2*time.Hour).Unix(), access.ConnectionID)
	mac := hmac.New(sha1.New, []byte(turn.Secret))
	mac.Write([]byte(username))
	require.Equal(t, []api.IceServer{
		{Urls: turn.STUNURLs},
		{Urls: turn.URLs, Username: username, Credential: base64.StdEncoding.EncodeToString(mac.Sum(nil))},
	}, access.IceServers)
}

func TestJoinOffersNoIceServerByDefault(t *testing.T) {
	t.Parallel()
	v := newVisit(t)

	require.Empty(t, servertest.Decode[api.CallAccess](v.postJoin(v.patient)).IceServers)
}

func TestJoinNotifiesTheOtherSideOnce(t *testing.T) {
	t.Parallel()
	v := newVisit(t)

	v.join(v.patient)
	v.join(v.patient)

	require.Equal(t, 1, countWaitingNotifications(v.doctor))
}

func TestJoinDoesNotNotifyASideThatIsInTheCall(t *testing.T) {
	t.Parallel()
	v := newVisit(t)

	v.enter(v.doctor)
	v.join(v.patient)

	require.Zero(t, countWaitingNotifications(v.doctor))
}

func TestJoinFromASecondDeviceReplacesTheFirst(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	first := v.enter(v.patient)

	v.join(v.patient.NewSession())

	require.Equal(t, first.connection, servertest.WaitForEvent[api.CallConnection](first.Socket, "call:replaced"))
	first.sendUpdate(activeVideo).RequireError(api.ErrorCodeCallReplaced)
}

func TestConnectionCheckReturns64KiBWithoutJoining(t *testing.T) {
	t.Parallel()
	v := newVisit(t)

	response := v.patient.Get("/connection-check").RequireStatus(http.StatusOK)

	require.Len(t, response.Body, 64<<10)
	require.Equal(t, api.AppointmentStatusConfirmed, v.getAppointment(v.patient).Status)
}

func TestOldConnectionsAreDeleted(t *testing.T) {
	t.Parallel()
	v := newVisit(t)
	v.join(v.patient)
	v.Clock.Advance(49 * time.Hour)

	v.RunPeriodicJobs()

	require.Zero(t, v.CountRows("call_connections"))
}

func countWaitingNotifications(client *servertest.Client) int {
	count := 0
	for _, notification := range servertest.Decode[api.NotificationList](client.Get("/notifications")).Items {
		if notification.Kind == api.NotificationKindCallWaiting {
			count++
		}
	}
	return count
}
