-- +goose Up
CREATE TABLE outcomes (
    id                  uuid PRIMARY KEY,
    appointment_id      uuid NOT NULL REFERENCES appointments (id),
    patient_id          uuid NOT NULL REFERENCES users (id),
    doctor_id           uuid NOT NULL REFERENCES doctors (user_id),
    -- Encrypted JSON: diagnosis, advice, prescriptions and follow_up, with the
    -- doctor's and the patient's identity as of signing.
    content             bytea NOT NULL,
    status              text NOT NULL CHECK (status IN ('draft', 'signed')),
    corrects_outcome_id uuid UNIQUE REFERENCES outcomes (id),
    updated_at          timestamptz NOT NULL,
    signed_at           timestamptz,
    CHECK ((status = 'signed') = (signed_at IS NOT NULL))
);

-- A visit has one original outcome, one chain of corrections and at most one draft.
CREATE UNIQUE INDEX outcomes_one_original ON outcomes (appointment_id) WHERE corrects_outcome_id IS NULL;
CREATE UNIQUE INDEX outcomes_one_draft ON outcomes (appointment_id) WHERE status = 'draft';
CREATE INDEX outcomes_appointment ON outcomes (appointment_id, signed_at, id);
CREATE INDEX outcomes_patient ON outcomes (patient_id, signed_at, id);
CREATE INDEX outcomes_doctor ON outcomes (doctor_id);

-- +goose StatementBegin
CREATE FUNCTION refuse_signed_outcome_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% refused: a signed outcome is immutable', TG_OP
        USING ERRCODE = 'integrity_constraint_violation', CONSTRAINT = 'outcomes_signed_immutable';
END;
$$;
-- +goose StatementEnd

CREATE TRIGGER outcomes_signed_immutable BEFORE UPDATE OR DELETE ON outcomes
    FOR EACH ROW WHEN (OLD.status = 'signed') EXECUTE FUNCTION refuse_signed_outcome_change();
CREATE TRIGGER outcomes_no_truncate BEFORE TRUNCATE ON outcomes
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_signed_outcome_change();

-- +goose Down
DROP TABLE outcomes;
DROP FUNCTION refuse_signed_outcome_change();
