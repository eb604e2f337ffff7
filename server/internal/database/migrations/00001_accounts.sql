-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Data keys, each encrypted with a master key from the configuration.
CREATE TABLE encryption_keys (
    id          integer PRIMARY KEY,
    wrapped_key bytea NOT NULL,
    created_at  timestamptz NOT NULL
);

-- A deleted user stays as a tombstone without an identity, so foreign keys hold.
CREATE TABLE users (
    id                  uuid PRIMARY KEY,
    auth_provider       text NOT NULL CHECK (auth_provider IN ('google', 'apple')),
    auth_id             text,
    role                text CHECK (role IN ('patient', 'doctor')),
    is_role_locked      boolean NOT NULL DEFAULT false,
    is_staff            boolean NOT NULL DEFAULT false,
    locale              text NOT NULL CHECK (locale IN ('ar', 'en')),
    apple_refresh_token bytea,
    created_at          timestamptz NOT NULL,
    deleted_at          timestamptz,
    CONSTRAINT users_identity_key UNIQUE (auth_provider, auth_id),
    CONSTRAINT users_tombstone_check CHECK ((auth_id IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users,
    token_hash   bytea NOT NULL UNIQUE,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_last_used_at_idx ON sessions (last_used_at);

CREATE TABLE patient_profiles (
    user_id         uuid PRIMARY KEY REFERENCES users,
    full_name       bytea NOT NULL,
    birth_date      bytea NOT NULL,
    sex             bytea NOT NULL,
    phone           bytea NOT NULL,
    consent_version text NOT NULL,
    consented_at    timestamptz NOT NULL
);

-- expires_at is null while a feature refers to the image.
CREATE TABLE uploads (
    id         uuid PRIMARY KEY,
    path       text NOT NULL UNIQUE,
    owner_id   uuid NOT NULL REFERENCES users,
    purpose    text NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz
);
CREATE INDEX uploads_unclaimed_owner_id_idx ON uploads (owner_id) WHERE expires_at IS NOT NULL;
CREATE INDEX uploads_expires_at_idx ON uploads (expires_at) WHERE expires_at IS NOT NULL;

-- actor_id is null for an operator's command.
CREATE TABLE audit_entries (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    actor_id   uuid REFERENCES users,
    action     text NOT NULL,
    subject_id uuid NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_subject_idx ON audit_entries (subject_id, action, actor_id, created_at);

-- +goose StatementBegin
CREATE FUNCTION reject_audit_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_entries is append-only: % is not allowed', TG_OP;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER audit_entries_append_only
    BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_entry_change();

-- +goose Down
DROP TABLE audit_entries, uploads, patient_profiles, sessions, users, encryption_keys;
DROP FUNCTION reject_audit_entry_change;
