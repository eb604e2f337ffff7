-- +goose Up

-- The device through which each participant is in an appointment's call.
-- A new join overwrites the row, which replaces the previous device.
CREATE TABLE call_connections (
    appointment_id uuid NOT NULL REFERENCES appointments,
    user_id        uuid NOT NULL REFERENCES users,
    connection_id  uuid NOT NULL,
    state          text NOT NULL CHECK (state IN ('joined', 'entered', 'left')),
    version        integer NOT NULL DEFAULT 1,
    is_muted       boolean NOT NULL DEFAULT false,
    is_audio_only  boolean NOT NULL DEFAULT false,
    video_state    text NOT NULL DEFAULT 'disabled',
    last_seen_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, appointment_id)
);

-- +goose Down
DROP TABLE call_connections;
