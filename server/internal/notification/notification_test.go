package notification_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/auth"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/notification"
	"tammeni.app/server/internal/realtime"
	"tammeni.app/server/internal/servertest"
)

func startServer(t *testing.T) (*servertest.Server, *servertest.Client) {
	t.Helper()
	server := servertest.New(t)
	return server, server.NewUser(auth.RolePatient)
}

func notifyUser(server *servertest.Server, user *servertest.Client, kind api.NotificationKind) {
	server.Transact(func(tx *database.Tx) error {
		return server.Services.Notifications.Notify(tx, notification.Input{UserID: user.UserID, Kind: kind})
	})
}

func registerDevice(user *servertest.Client) {
	user.Put("/me/push-token", api.PushTokenRequest{Token: "device-token"}).RequireStatus(http.StatusNoContent)
}

func TestInboxPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	notifyUser(server, user, api.NotificationKindRefundDue)
	server.Clock.Advance(time.Minute)
	notifyUser(server, user, api.NotificationKindRefundSent)

	first := servertest.Decode[api.NotificationList](user.Get("/notifications?limit=1"))
	second := servertest.Decode[api.NotificationList](user.Get("/notifications?limit=1&cursor=" + *first.NextCursor))

	require.Equal(t, api.NotificationKindRefundSent, first.Items[0].Kind)
	require.Equal(t, api.NotificationKindRefundDue, second.Items[0].Kind)
	require.Nil(t, second.NextCursor)
}

func TestInboxHoldsOnlyTheCallersNotifications(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	notifyUser(server, user, api.NotificationKindRefundDue)

	require.Empty(t, server.NewUser(auth.RolePatient).ListNotifications().Items)
}

func TestMarkRead(t *testing.T) {
	t.Parallel()
	tests := map[string]struct {
		selectIDs           func(newestID uuid.UUID) *[]uuid.UUID
		expectedUnreadCount int
	}{
		"one id":        {func(newestID uuid.UUID) *[]uuid.UUID { return &[]uuid.UUID{newestID} }, 1},
		"an empty list": {func(uuid.UUID) *[]uuid.UUID { return &[]uuid.UUID{} }, 2},
		"no list":       {func(uuid.UUID) *[]uuid.UUID { return nil }, 0},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, user := startServer(t)
			notifyUser(server, user, api.NotificationKindRefundDue)
			notifyUser(server, user, api.NotificationKindRefundSent)
			request := api.NotificationReadRequest{Ids: test.selectIDs(user.ListNotifications().Items[0].ID)}

			user.Post("/notifications/read", request).RequireStatus(http.StatusNoContent)

			require.Equal(t, test.expectedUnreadCount, user.ListNotifications().UnreadCount)
		})
	}
}

func TestMarkReadIgnoresAnotherUsersNotification(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)
	notifyUser(server, owner, api.NotificationKindRefundDue)
	request := api.NotificationReadRequest{Ids: &[]uuid.UUID{owner.ListNotifications().Items[0].ID}}

	server.NewUser(auth.RolePatient).Post("/notifications/read", request).RequireStatus(http.StatusNoContent)

	require.Equal(t, 1, owner.ListNotifications().UnreadCount)
}

func TestRolledBackTransactionNotifiesNobody(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	errRollback := errors.New("roll back")

	err := server.DB.Transaction(t.Context(), func(tx *database.Tx) error {
		input := notification.Input{UserID: user.UserID, Kind: api.NotificationKindRefundDue}
		require.NoError(t, server.Services.Notifications.Notify(tx, input))
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	require.Empty(t, user.ListNotifications().Items)
	require.Zero(t, server.CountRows("river_job"))
}

func TestDeletedUserIsNotNotified(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	user.Delete("/me").RequireStatus(http.StatusNoContent)

	notifyUser(server, user, api.NotificationKindRefundSent)

	require.Zero(t, server.CountRows("notifications"))
}

func TestRegisteredDeviceReceivesThePushOnAnyNode(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	registerDevice(user)
	socket := user.WithNode(server.StartNode()).ConnectSocket()

	notifyUser(server, user, api.NotificationKindPaymentConfirmed)

	push := servertest.WaitForEvent[api.Notification](socket, notification.EventNew)
	require.Equal(t, user.ListNotifications().Items[0].ID, push.ID)
}

func TestUnregisteredDeviceReceivesNoPush(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	registerDevice(user.NewSession())
	registerDevice(user)
	user.Delete("/me/push-token").RequireStatus(http.StatusNoContent)
	socket := user.ConnectSocket()

	notifyUser(server, user, api.NotificationKindPaymentConfirmed)
	server.WaitForJobs()

	require.Empty(t, socket.ListPendingEvents(notification.EventNew))
}

func TestDeviceWithoutTokenIsToldThatItsInboxChanged(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	socket := user.ConnectSocket()

	notifyUser(server, user, api.NotificationKindPaymentConfirmed)

	event := servertest.WaitForEvent[api.ResourceChangedEvent](socket, realtime.EventResourceChanged)
	require.Equal(t, []api.Resource{api.ResourceNotifications}, event.Resources)
}

func TestOfflineDeviceIsNotAGatewayError(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	registerDevice(user)

	notifyUser(server, user, api.NotificationKindPaymentConfirmed)
	server.WaitForJobs()

	require.NotContains(t, server.GetLogs(), "job failed")
}

func TestFailedSendArrivesOnceAfterTheGatewayRecovers(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	registerDevice(user)
	socket := user.ConnectSocket()
	server.Push.SetFailing(true)
	notifyUser(server, user, api.NotificationKindPaymentConfirmed)
	server.WaitUntil("a send has failed", func() bool { return server.Push.GetFailureCount() > 0 })

	server.Push.SetFailing(false)
	server.WaitForJobs()

	require.Len(t, socket.ListPendingEvents(notification.EventNew), 1)
}

func TestSignOutDeletesThePushToken(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	registerDevice(user)

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	require.Zero(t, server.CountRows("push_tokens"))
}

func TestBlankPushTokenIsRefused(t *testing.T) {
	t.Parallel()
	_, user := startServer(t)

	user.Put("/me/push-token", api.PushTokenRequest{Token: " "}).RequireFieldError("token", api.FieldErrorCodeRequired)
}
