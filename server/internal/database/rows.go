package database

import "gorm.io/gorm"

// CollectRows runs query and scans each row into the pointers that listTargets returns for it,
// in column order. It spares a long or wide list the reflection of GORM's scan by column name.
func CollectRows[Row any](query *gorm.DB, listTargets func(row *Row) []any) ([]*Row, error) {
	result, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer result.Close()

	var rows []*Row
	for result.Next() {
		row := new(Row)
		if err := result.Scan(listTargets(row)...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, result.Err()
}
