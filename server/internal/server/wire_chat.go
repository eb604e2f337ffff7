package server

import (
	"tammeni.app/server/internal/chat"
	"tammeni.app/server/internal/notification"
)

type chatServices struct {
	Notifications *notification.Service
	Chat          *chat.Service
}

type (
	notificationHandler = notification.Handler
	chatHandler         = chat.Handler
)

type chatHandlers struct {
	*notificationHandler
	*chatHandler
}

func (s *Services) wireNotifications(options Options) {
	var gateway notification.PushGateway = notification.NewSocketGateway(s.DB, s.Hub)
	if options.WrapPushGateway != nil {
		gateway = options.WrapPushGateway(gateway)
	}
	s.Notifications = notification.NewService(s.DB, s.Hub, gateway)
}

func (s *Services) wireChat() chatHandlers {
	s.Chat = chat.NewService(chat.Dependencies{
		DB: s.DB, Hub: s.Hub, Keyring: s.Keyring, Notifications: s.Notifications, Patients: s.Patients, Uploads: s.Uploads,
	})
	handler := chat.NewHandler(s.Chat)
	handler.RegisterSocketEvents(s.Hub)
	return chatHandlers{notificationHandler: notification.NewHandler(s.Notifications), chatHandler: handler}
}
