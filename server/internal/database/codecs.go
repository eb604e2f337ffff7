package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"tammeni.app/server/internal/clock"
)

// arrayTypeNames are the array parameters that the server and River send.
var arrayTypeNames = []string{"_bytea", "_int2", "_int4", "_int8", "_jsonb", "_text", "_timestamptz", "_uuid"}

// registerCodecs makes the connection scan instants in Cairo time, and encode identifiers and arrays directly.
func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: clock.Cairo}})
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	// pq's arrays are already text, which pgx would otherwise parse and encode again as binary.
	for _, name := range arrayTypeNames {
		arrayType, _ := types.TypeForName(name)
		types.RegisterType(&pgtype.Type{Name: name, OID: arrayType.OID, Codec: &pgtype.TextFormatOnlyCodec{Codec: arrayType.Codec}})
	}
	return nil
}

// uuidCodec adds uuid.UUID to pgx's codec, which would otherwise format each value as text and parse it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

// PlanEncode implements pgtype.Codec.
func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidEncodePlan{}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

type uuidEncodePlan struct{}

// Encode implements pgtype.EncodePlan. pgx passes it only the type that it was planned for.
func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	id, _ := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}
