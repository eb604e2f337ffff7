-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- With these, a search or a fee that few doctors match does not read every doctor.
-- Doctors change rarely, so the GIN index keeps no pending list for searches to scan.
CREATE INDEX doctors_verified_search_text_idx ON doctors USING gin (search_text gin_trgm_ops)
    WITH (fastupdate = off) WHERE status = 'verified';
CREATE INDEX doctors_verified_fee_idx ON doctors (fee_egp) WHERE status = 'verified';

-- +goose Down
DROP INDEX doctors_verified_fee_idx;
DROP INDEX doctors_verified_search_text_idx;
