package server

type directoryServices struct{}

type directoryHandlers struct{}

func (s *Services) wireDirectory() directoryHandlers {
	return directoryHandlers{}
}
