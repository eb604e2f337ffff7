package server

type bookingServices struct{}

type bookingHandlers struct{}

func (s *Services) wireBooking() bookingHandlers {
	return bookingHandlers{}
}
