-- +goose Up

-- A row holds identifiers only: the app words each kind in the user's language.
CREATE TABLE notifications (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users (id),
    kind           text NOT NULL,
    appointment_id uuid,
    outcome_id     uuid,
    thread_id      uuid,
    created_at     timestamptz NOT NULL,
    read_at        timestamptz
);

CREATE INDEX notifications_inbox_idx ON notifications (user_id, created_at DESC, id DESC);

-- Limits a user to one unread notification per thread. Rows without a thread never conflict.
CREATE UNIQUE INDEX notifications_unread_key ON notifications (user_id, thread_id)
    WHERE read_at IS NULL;

-- A token belongs to a session, so signing out unregisters the device.
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users (id),
    token      text NOT NULL
);

CREATE INDEX push_tokens_user_id_idx ON push_tokens (user_id);

-- +goose Down
DROP TABLE push_tokens;
DROP TABLE notifications;
