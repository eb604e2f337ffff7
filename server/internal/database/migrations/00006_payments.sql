-- +goose Up

-- One row for each proof that a patient sends. proof_path, sender and
-- reject_reason are erased after the patient's account is deleted.
CREATE TABLE payments (
    id              uuid PRIMARY KEY,
    appointment_id  uuid NOT NULL REFERENCES appointments,
    patient_id      uuid NOT NULL REFERENCES users,
    amount_egp      integer NOT NULL CHECK (amount_egp > 0),
    reference       text NOT NULL,
    status          text NOT NULL CHECK (status IN ('submitted', 'confirmed', 'rejected')),
    attempt_number  integer NOT NULL DEFAULT 1,
    method          text NOT NULL CHECK (method IN ('instapay', 'wallet', 'bank')),
    sender          bytea,
    proof_path      text,
    reject_reason   bytea,
    reviewed_by     uuid REFERENCES users,
    reviewed_at     timestamptz,
    idempotency_key text,
    created_at      timestamptz NOT NULL,
    CONSTRAINT payments_attempt_key UNIQUE (appointment_id, attempt_number),
    CONSTRAINT payments_idempotency_key UNIQUE (patient_id, idempotency_key)
);
CREATE UNIQUE INDEX payments_live_attempt_key ON payments (appointment_id) WHERE status <> 'rejected';
CREATE INDEX payments_queue_idx ON payments (appointment_id) WHERE status = 'submitted';

ALTER TABLE appointments ADD CONSTRAINT appointments_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES payments;

-- reason and opened_by are set when staff open the refund. destination is a copy
-- of the patient's destination, made when the money is sent.
CREATE TABLE refunds (
    id             uuid PRIMARY KEY,
    payment_id     uuid NOT NULL REFERENCES payments,
    appointment_id uuid NOT NULL REFERENCES appointments,
    patient_id     uuid NOT NULL REFERENCES users,
    amount_egp     integer NOT NULL CHECK (amount_egp > 0),
    status         text NOT NULL CHECK (status IN ('due', 'sent')),
    reason         bytea,
    destination    bytea,
    opened_by      uuid REFERENCES users,
    sent_by        uuid REFERENCES users,
    sent_at        timestamptz,
    created_at     timestamptz NOT NULL,
    CONSTRAINT refunds_payment_id_key UNIQUE (payment_id)
);
CREATE INDEX refunds_appointment_id_idx ON refunds (appointment_id);
CREATE INDEX refunds_patient_id_idx ON refunds (patient_id);
CREATE INDEX refunds_queue_idx ON refunds (created_at, id) WHERE status = 'due';

-- The row outlives the account until no money can be due.
CREATE TABLE refund_destinations (
    patient_id  uuid PRIMARY KEY REFERENCES users,
    destination bytea NOT NULL
);

-- +goose Down
ALTER TABLE appointments DROP CONSTRAINT appointments_payment_id_fkey;
DROP TABLE refund_destinations, refunds, payments;
