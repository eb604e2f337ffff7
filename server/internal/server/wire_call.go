package server

type callServices struct{}

type callHandlers struct{}

func (s *Services) wireCall() callHandlers {
	return callHandlers{}
}
