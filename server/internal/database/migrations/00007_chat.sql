-- +goose Up

-- Each message updates its thread. No index covers an updated column and pages keep free space,
-- so that update is heap-only.
CREATE TABLE threads (
    id                           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    patient_id                   uuid NOT NULL REFERENCES users (id),
    doctor_id                    uuid NOT NULL REFERENCES doctors (user_id),
    last_sequence_number         bigint NOT NULL DEFAULT 0,
    patient_read_sequence_number bigint NOT NULL DEFAULT 0,
    doctor_read_sequence_number  bigint NOT NULL DEFAULT 0,
    last_activity_at             timestamptz NOT NULL,
    UNIQUE (patient_id, doctor_id)
) WITH (fillfactor = 70);

CREATE INDEX threads_doctor_id_idx ON threads (doctor_id);

-- sequence_number counts from 1 in each thread, without gaps, in commit order.
CREATE TABLE messages (
    id                uuid PRIMARY KEY,
    thread_id         uuid NOT NULL REFERENCES threads (id) ON DELETE CASCADE,
    sequence_number   bigint NOT NULL,
    sender_id         uuid NOT NULL,
    client_message_id text NOT NULL,
    body              bytea NOT NULL,
    attachment_path   text,
    sent_at           timestamptz NOT NULL,
    read_at           timestamptz,
    UNIQUE (thread_id, sequence_number),
    CONSTRAINT messages_client_message_id_key UNIQUE (sender_id, client_message_id)
);

CREATE UNIQUE INDEX messages_attachment_path_key ON messages (attachment_path)
    WHERE attachment_path IS NOT NULL;

-- The thread that each socket has on screen. The app renews the row before expires_at.
CREATE TABLE thread_viewers (
    socket_id  text PRIMARY KEY,
    thread_id  uuid NOT NULL REFERENCES threads (id) ON DELETE CASCADE,
    user_id    uuid NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX thread_viewers_thread_id_idx ON thread_viewers (thread_id);

-- Returns one row, whose closed_reason is null while the pair can exchange messages at `instant`.
-- The rule is in SQL so that one statement can check it and store a message.
-- +goose StatementBegin
CREATE FUNCTION get_thread_state(patient uuid, doctor uuid, instant timestamptz)
RETURNS TABLE (is_doctor_verified boolean, closed_reason text, closes_at timestamptz)
LANGUAGE sql STABLE AS $$
    SELECT
        doctors.status = 'verified',
        CASE
            WHEN doctors.status <> 'verified' THEN 'doctor_unavailable'
            WHEN pair.has_active_appointment IS NULL THEN 'no_booking'
            WHEN pair.has_active_appointment OR pair.thread_closes_at > instant THEN NULL
            ELSE 'follow_up_ended'
        END,
        CASE WHEN NOT pair.has_active_appointment THEN pair.thread_closes_at END
    FROM doctors
    LEFT JOIN booked_pairs AS pair ON pair.patient_id = patient AND pair.doctor_id = doctor
    WHERE doctors.user_id = doctor
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION get_thread_state;
DROP TABLE thread_viewers, messages, threads;
