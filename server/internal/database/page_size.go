package database

const defaultPageSize = 20

// GetPageSize returns the value of a list's optional limit parameter, or the default.
func GetPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}
