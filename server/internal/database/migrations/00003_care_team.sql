-- +goose Up
-- A row exists while the pair has an upcoming, running or completed appointment.
CREATE TABLE care_team_grants (
    patient_id uuid NOT NULL REFERENCES users (id),
    doctor_id  uuid NOT NULL REFERENCES doctors (user_id),
    granted_at timestamptz NOT NULL,
    revoked_at timestamptz,
    PRIMARY KEY (patient_id, doctor_id)
);

CREATE INDEX care_team_grants_doctor ON care_team_grants (doctor_id);

-- +goose Down
DROP TABLE care_team_grants;
