package server

import "tammeni.app/server/internal/call"

type callServices struct {
	Calls *call.Service
}

type callHandlers struct {
	*call.Handler
}

func (s *Services) wireCall() callHandlers {
	s.Calls = call.NewService(s.DB, s.Hub, s.Bookings, s.Config.TURN)
	return callHandlers{call.NewHandler(s.Calls)}
}
