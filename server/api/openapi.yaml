openapi: 3.0.3
info:
  title: Tammeni API
  version: 1.1.0
  description: >-
    Instants are RFC 3339 with Cairo's offset. Every response carries the
    server's time in the X-Server-Time header. An optional property is omitted
    when it has no value. String lengths count Unicode code points.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      description: >-
        Answers while the process runs.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      description: >-
        Answers 503 while the database is unreachable.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [account]
      description: >-
        Verifies a Google identity token. The first sign-in creates the user.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [account]
      description: >-
        Verifies an Apple identity token and its raw nonce, and exchanges the authorization code for later revocation.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      description: >-
        Ends the session and disconnects its sockets.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      description: >-
        Returns the signed-in user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      tags: [account]
      description: >-
        Sets the locale or the role. The role is locked once a profile or credentials are saved.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [privacy]
      description: >-
        Deletes the account. Signed outcomes and minimal payment rows are retained.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion-preview:
    get:
      operationId: getDeletionPreview
      tags: [privacy]
      description: >-
        Lists what deleting the account would cancel, refund and retain.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportAccount
      tags: [privacy]
      description: >-
        Returns all of a patient's data.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Error' }
  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [privacy]
      description: >-
        The public privacy page.
      security: []
      parameters:
        - {
            name: locale,
            in: query,
            schema: { $ref: '#/components/schemas/Locale' },
          }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /account-deletion:
    get:
      operationId: getAccountDeletionPage
      tags: [privacy]
      description: >-
        The public page that explains account deletion.
      security: []
      parameters:
        - {
            name: locale,
            in: query,
            schema: { $ref: '#/components/schemas/Locale' },
          }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /me/patient-profile:
    get:
      operationId: getPatientProfile
      tags: [account]
      description: >-
        Answers 404 until a profile is saved.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PatientProfile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: savePatientProfile
      tags: [account]
      description: >-
        Creates or replaces the profile. The first save needs has_consented.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PatientProfileRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PatientProfile' }
        default: { $ref: '#/components/responses/Error' }
  /uploads:
    post:
      operationId: createUpload
      tags: [uploads]
      description: >-
        Stores a JPEG, PNG or WebP image of up to 5 MiB, upright and without metadata. The type is read from the bytes.
      parameters:
        - {
            name: purpose,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/UploadPurpose' },
          }
      requestBody:
        required: true
        content:
          image/*:
            schema: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Error' }
  /specialties:
    get:
      operationId: listSpecialties
      tags: [doctors]
      description: >-
        Lists every specialty in display order.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpecialtyList' }
        default: { $ref: '#/components/responses/Error' }
  /doctors:
    get:
      operationId: listDoctors
      tags: [doctors]
      description: >-
        Lists verified doctors by next free slot. Doctors without a free slot come last.
      parameters:
        - {
            name: specialty_id,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 1000 },
          }
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
        - { name: sex, in: query, schema: { $ref: '#/components/schemas/Sex' } }
        - {
            name: max_fee_egp,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 100000 },
          }
        - {
            name: language,
            in: query,
            schema: { $ref: '#/components/schemas/Language' },
          }
        - { name: available_today, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DoctorList' }
        default: { $ref: '#/components/responses/Error' }
  /doctors/{id}:
    get:
      operationId: getDoctor
      tags: [doctors]
      description: >-
        Answers 404 unless the doctor is verified.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Doctor' }
        default: { $ref: '#/components/responses/Error' }
  /doctors/{id}/slots:
    get:
      operationId: listSlots
      tags: [availability]
      description: >-
        Lists a verified doctor's free slots for 14 Cairo days from today, ascending.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        default: { $ref: '#/components/responses/Error' }
  /doctors/{id}/photo:
    get:
      operationId: getDoctorPhoto
      tags: [doctors]
      description: >-
        An unverified doctor's photo is readable by that doctor and staff only.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /doctors/{id}/license:
    get:
      operationId: getDoctorLicense
      tags: [verification]
      description: >-
        Readable by that doctor and staff only.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /me/credentials:
    get:
      operationId: getCredentials
      tags: [credentials]
      description: >-
        Returns the doctor's credentials; an empty draft before the first save.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Credentials' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: submitCredentials
      tags: [credentials]
      description: >-
        Saves complete credentials and submits them for review. A verified doctor stays verified unless a name, the specialty, the syndicate number or the license changes; those changes are refused while the doctor has an upcoming appointment.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CredentialsRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Credentials' }
        default: { $ref: '#/components/responses/Error' }
  /me/credentials/draft:
    put:
      operationId: saveCredentialsDraft
      tags: [credentials]
      description: >-
        Replaces the draft of a doctor whose status is draft or rejected, without submitting it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CredentialsDraft' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Credentials' }
        default: { $ref: '#/components/responses/Error' }
  /me/availability:
    get:
      operationId: getAvailability
      tags: [availability]
      description: >-
        Returns the doctor's weekly windows and time off.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveAvailability
      tags: [availability]
      description: >-
        Replaces the windows and slot length, and the time off when it is present. Booked appointments never move.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: '#/components/responses/Error' }
  /me/availability/preview:
    post:
      operationId: previewAvailability
      tags: [availability]
      description: >-
        Returns the slots that a request would produce and the booked appointments outside them. Saves nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvailabilityPreview' }
        default: { $ref: '#/components/responses/Error' }
  /me/schedule-counts:
    get:
      operationId: getScheduleCounts
      tags: [appointments]
      description: >-
        Counts for the doctor's Schedule.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleCounts' }
        default: { $ref: '#/components/responses/Error' }
  /appointments:
    get:
      operationId: listAppointments
      tags: [appointments]
      description: >-
        Lists the caller's appointments. The upcoming scope ascends by start; the others, and no scope, descend.
      parameters:
        - {
            name: scope,
            in: query,
            schema: { $ref: '#/components/schemas/AppointmentScope' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppointmentList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAppointment
      tags: [appointments]
      description: >-
        Holds a slot in pending_payment and grants the doctor access to the record.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppointmentRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}:
    get:
      operationId: getAppointment
      tags: [appointments]
      description: >-
        Answers 404 unless the caller is the appointment's patient or doctor.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/reschedule:
    post:
      operationId: rescheduleAppointment
      tags: [appointments]
      description: >-
        Moves the appointment to another slot of the same doctor, keeping its fee and payment.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RescheduleRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/cancel:
    post:
      operationId: cancelAppointment
      tags: [appointments]
      description: >-
        Cancels as the patient. After change_deadline_at only an unpaid hold can be released, which expires it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/absence:
    post:
      operationId: reportAbsence
      tags: [appointments]
      description: >-
        The doctor reports that they cannot attend.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/complete:
    post:
      operationId: completeAppointment
      tags: [appointments]
      description: >-
        The doctor closes a visit that both sides joined.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/no-show:
    post:
      operationId: markNoShow
      tags: [appointments]
      description: >-
        The doctor, in the call 15 minutes or more after the start, reports that the patient never joined.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/join:
    post:
      operationId: joinCall
      tags: [calls]
      description: >-
        Admits a participant within the join window and sets in_progress.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallAccess' }
        default: { $ref: '#/components/responses/Error' }
  /connection-check:
    get:
      operationId: getConnectionCheck
      tags: [calls]
      description: >-
        Returns 64 KiB of incompressible bytes for measuring throughput.
      responses:
        '200':
          description: OK
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /reassignments/{id}/accept:
    post:
      operationId: acceptReassignment
      tags: [reassignments]
      description: >-
        The patient accepts the proposed doctor.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /reassignments/{id}/decline:
    post:
      operationId: declineReassignment
      tags: [reassignments]
      description: >-
        The patient declines; the appointment stays as it was.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Error' }
  /payment-instructions:
    get:
      operationId: getPaymentInstructions
      tags: [payments]
      description: >-
        Returns the receiving accounts and the confirmation hours.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentInstructions' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/payments:
    post:
      operationId: submitPayment
      tags: [payments]
      description: >-
        Submits a proof of transfer. An expired hold accepts one too.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/proof:
    get:
      operationId: getPaymentProof
      tags: [payments]
      description: >-
        Readable by the paying patient and staff only.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /me/refund-destination:
    put:
      operationId: saveRefundDestination
      tags: [refunds]
      description: >-
        Sets where the patient's due and later refunds are sent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundDestination' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefundDestination' }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/outcomes:
    get:
      operationId: listAppointmentOutcomes
      tags: [record]
      description: >-
        Lists a visit's outcomes, newest first. Only the author receives a draft.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OutcomeList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveOutcomeDraft
      tags: [record]
      description: >-
        Creates the visit's one draft, or replaces its content. Once the visit has a signed outcome, a draft must name it in corrects_outcome_id.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OutcomeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Outcome' }
        default: { $ref: '#/components/responses/Error' }
  /outcomes:
    get:
      operationId: listOutcomes
      tags: [record]
      description: >-
        Lists signed outcomes, newest first. A doctor passes patient_id and needs an active grant.
      parameters:
        - {
            name: patient_id,
            in: query,
            schema: { type: string, format: uuid },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OutcomeList' }
        default: { $ref: '#/components/responses/Error' }
  /outcomes/{id}:
    get:
      operationId: getOutcome
      tags: [record]
      description: >-
        Returns a signed outcome to its patient or their care team, and a draft to its author.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Outcome' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOutcomeDraft
      tags: [record]
      description: >-
        Discards a draft.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /outcomes/{id}/sign:
    post:
      operationId: signOutcome
      tags: [record]
      description: >-
        Locks the outcome and publishes it to the patient's record.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: updated_at
          in: query
          description: The `updated_at` of the draft as previewed. A draft saved since then gets `stale_state`.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Outcome' }
        default: { $ref: '#/components/responses/Error' }
  /care-team:
    get:
      operationId: listCareTeam
      tags: [record]
      description: >-
        Lists the doctors who have access, then those whose access the patient revoked and can grant again.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CareTeam' }
        default: { $ref: '#/components/responses/Error' }
  /care-team/{doctor_id}:
    put:
      operationId: grantAccess
      tags: [record]
      description: >-
        Grants access again after a revocation.
      parameters:
        - {
            name: doctor_id,
            in: path,
            required: true,
            schema: { type: string, format: uuid },
          }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeAccess
      tags: [record]
      description: >-
        Ends the doctor's access to the record at once.
      parameters:
        - {
            name: doctor_id,
            in: path,
            required: true,
            schema: { type: string, format: uuid },
          }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /threads:
    get:
      operationId: listThreads
      tags: [messages]
      description: >-
        Lists the caller's threads, most recently active first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openThread
      tags: [messages]
      description: >-
        Returns the thread with a participant and its newest messages.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/messages:
    get:
      operationId: listMessages
      tags: [messages]
      description: >-
        Lists messages newest first; with after_sequence_number, the later ones oldest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: after_sequence_number,
            in: query,
            schema: { type: integer, format: int64, minimum: 0 },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/attachment:
    get:
      operationId: getMessageAttachment
      tags: [messages]
      description: >-
        Readable by the thread's two participants only.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      description: >-
        Lists the caller's notifications, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      description: >-
        Marks the given notifications as read, or all when ids is absent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [notifications]
      description: >-
        Registers the session's device for push delivery.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterPushToken
      tags: [notifications]
      description: >-
        Stops push delivery to the session's device.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /staff/summary:
    get:
      operationId: getStaffSummary
      tags: [verification]
      description: >-
        Counts the items in each staff queue.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffSummary' }
        default: { $ref: '#/components/responses/Error' }
  /staff/doctors:
    get:
      operationId: listStaffDoctors
      tags: [verification]
      description: >-
        Lists doctors by status, pending_review by default, oldest submission first.
      parameters:
        - {
            name: status,
            in: query,
            schema: { $ref: '#/components/schemas/DoctorStatus' },
          }
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDoctorList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/doctors/{id}:
    get:
      operationId: getStaffDoctor
      tags: [verification]
      description: >-
        Returns a doctor's submitted credentials.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDoctor' }
        default: { $ref: '#/components/responses/Error' }
  /staff/doctors/{id}/approve:
    post:
      operationId: approveDoctor
      tags: [verification]
      description: >-
        Verifies the doctor. Answers 409 if the credentials were resubmitted since submitted_at.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApprovalRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDoctor' }
        default: { $ref: '#/components/responses/Error' }
  /staff/doctors/{id}/reject:
    post:
      operationId: rejectDoctor
      tags: [verification]
      description: >-
        Rejects pending credentials.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDoctor' }
        default: { $ref: '#/components/responses/Error' }
  /staff/doctors/{id}/revoke:
    post:
      operationId: revokeDoctor
      tags: [verification]
      description: >-
        Revokes a verification.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffDoctor' }
        default: { $ref: '#/components/responses/Error' }
  /staff/payments:
    get:
      operationId: listStaffPayments
      tags: [payments]
      description: >-
        Lists submitted proofs by the appointment's start.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPaymentList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/payments/{id}:
    get:
      operationId: getStaffPayment
      tags: [payments]
      description: >-
        Returns a payment in any status.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPayment' }
        default: { $ref: '#/components/responses/Error' }
  /staff/payments/{id}/confirm:
    post:
      operationId: confirmPayment
      tags: [payments]
      description: >-
        Confirms the transfer. For a cancelled or expired appointment it opens a refund instead of reviving it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPayment' }
        default: { $ref: '#/components/responses/Error' }
  /staff/payments/{id}/reject:
    post:
      operationId: rejectPayment
      tags: [payments]
      description: >-
        Rejects the proof and leaves time for a new one.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPayment' }
        default: { $ref: '#/components/responses/Error' }
  /staff/refunds:
    get:
      operationId: listStaffRefunds
      tags: [refunds]
      description: >-
        Lists due refunds, oldest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffRefundList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRefund
      tags: [refunds]
      description: >-
        Opens a refund of a reviewed payment. A payment is refunded at most once.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffRefund' }
        default: { $ref: '#/components/responses/Error' }
  /staff/refunds/{id}:
    get:
      operationId: getStaffRefund
      tags: [refunds]
      description: >-
        Returns a refund in any status.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffRefund' }
        default: { $ref: '#/components/responses/Error' }
  /staff/refunds/{id}/mark-sent:
    post:
      operationId: markRefundSent
      tags: [refunds]
      description: >-
        Records that the money was sent.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        description: >-
          The destination that staff transferred to, which the patient may have replaced since.
          Without a body, the refund records no destination.
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundDestination' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffRefund' }
        default: { $ref: '#/components/responses/Error' }
  /staff/appointments:
    get:
      operationId: listStaffAppointments
      tags: [reassignments]
      description: >-
        Lists upcoming appointments by start, absent doctors' first. With reference, finds that appointment in any status.
      parameters:
        - {
            name: reference,
            in: query,
            schema: { type: string, maxLength: 100 },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAppointmentList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/appointments/{id}:
    get:
      operationId: getStaffAppointment
      tags: [reassignments]
      description: >-
        Returns an appointment without its reason.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAppointmentDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/appointments/{id}/candidates:
    get:
      operationId: listReassignmentCandidates
      tags: [reassignments]
      description: >-
        Lists verified doctors of the same specialty who are free for the whole interval,
        most experienced first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DoctorSummaryList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/reassignments:
    post:
      operationId: proposeReassignment
      tags: [reassignments]
      description: >-
        Proposes another doctor to the patient.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReassignmentRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reassignment' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer }
  parameters:
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    Cursor:
      name: cursor
      in: query
      description: The next_cursor of the previous page.
      schema: { type: string, maxLength: 300 }
    Limit:
      {
        name: limit,
        in: query,
        schema: { type: integer, minimum: 1, maximum: 100 },
      }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key returns the first result.
      schema:
        { type: string, minLength: 1, maxLength: 100, pattern: '^[!-~]+$' }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical English, for logs and developers.
          type: string
        fields:
          description: Maps a dotted field path, such as windows.2.end_time, to its error.
          type: object
          additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
    ErrorCode:
      type: string
      description: The app translates the code into the language of the user.
      enum:
        - invalid_request
        - unauthenticated
        - invalid_identity_token
        - forbidden
        - not_found
        - payload_too_large
        - rate_limited
        - internal_error
        - service_unavailable
        - identity_provider_unavailable
        - stale_state
        - idempotency_key_reused
        - role_locked
        - profile_required
        - invalid_image
        - image_too_large
        - own_item_review
        - doctor_not_verified
        - syndicate_number_taken
        - has_upcoming_appointments
        - slot_taken
        - slot_unavailable
        - patient_overlap
        - fee_changed
        - too_many_unconfirmed
        - change_deadline_passed
        - already_reviewed
        - already_refunded
        - refund_destination_required
        - proposal_already_open
        - proposal_closed
        - doctor_unavailable
        - join_not_open
        - join_closed
        - call_replaced
        - call_ended
        - not_in_call
        - both_must_join
        - no_show_not_allowed
        - message_empty
        - message_too_long
        - thread_closed
        - booking_required
        - invalid_attachment
        - record_not_shared
        - outcome_signed
        - outcome_not_allowed
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_small
        - too_large
        - invalid_phone
        - underage
        - consent_required
        - invalid_image
        - windows_overlap
        - window_too_short
        - end_before_start
        - in_the_past
    Locale:
      type: string
      enum: [ar, en]
    Role:
      type: string
      enum: [patient, doctor]
    Sex:
      type: string
      enum: [female, male]
    Language:
      type: string
      enum: [ar, en, fr, de, it, es]
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    GoogleSignInRequest:
      type: object
      required: [id_token]
      properties:
        id_token: { type: string, minLength: 1, maxLength: 8192 }
        locale: { $ref: '#/components/schemas/Locale' }
    AppleSignInRequest:
      type: object
      required: [id_token, nonce, authorization_code]
      properties:
        id_token: { type: string, minLength: 1, maxLength: 8192 }
        nonce: { type: string, minLength: 1, maxLength: 256 }
        authorization_code: { type: string, minLength: 1, maxLength: 2048 }
        locale: { $ref: '#/components/schemas/Locale' }
    Session:
      type: object
      required: [session_token, user]
      properties:
        session_token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, role, is_staff, locale, has_profile, created_at]
      properties:
        id: { type: string, format: uuid }
        role: { nullable: true, allOf: [{ $ref: '#/components/schemas/Role' }] }
        is_staff: { type: boolean }
        locale: { $ref: '#/components/schemas/Locale' }
        has_profile:
          description: Whether a patient profile or credentials are saved, which locks the role.
          type: boolean
        created_at: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        role: { $ref: '#/components/schemas/Role' }
        locale: { $ref: '#/components/schemas/Locale' }
    PatientProfileRequest:
      type: object
      required: [full_name, birth_date, sex, phone]
      properties:
        full_name: { type: string, minLength: 1, maxLength: 100 }
        birth_date: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
        phone:
          description: Any usual spelling; Egyptian unless it has a country code.
          type: string
          minLength: 1
          maxLength: 40
        has_consented:
          description: Explicit consent to the processing of health data.
          type: boolean
    PatientProfile:
      type: object
      required:
        [full_name, birth_date, sex, phone, consent_version, consented_at]
      properties:
        full_name: { type: string }
        birth_date: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
        phone: { type: string }
        consent_version: { type: string }
        consented_at: { type: string, format: date-time }
    PatientSummary:
      type: object
      required: [id, full_name]
      properties:
        id: { type: string, format: uuid }
        full_name:
          description: Empty after the account is deleted.
          type: string
        sex: { $ref: '#/components/schemas/Sex' }
        age: { type: integer }
    DeletionPreview:
      type: object
      required: [upcoming_appointment_count, refund_egp, signed_outcome_count]
      properties:
        upcoming_appointment_count: { type: integer }
        refund_egp:
          description: Money that is due, or may be once a submitted proof is reviewed.
          type: integer
        refund_destination: { $ref: '#/components/schemas/RefundDestination' }
        signed_outcome_count: { type: integer }
    AccountExport:
      type: object
      required:
        [
          exported_at,
          user,
          appointments,
          payments,
          outcomes,
          care_team,
          messages,
          notifications,
        ]
      properties:
        exported_at: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        patient_profile: { $ref: '#/components/schemas/PatientProfile' }
        appointments:
          { type: array, items: { $ref: '#/components/schemas/Appointment' } }
        payments:
          { type: array, items: { $ref: '#/components/schemas/Payment' } }
        refund_destination: { $ref: '#/components/schemas/RefundDestination' }
        outcomes:
          { type: array, items: { $ref: '#/components/schemas/Outcome' } }
        care_team:
          {
            type: array,
            items: { $ref: '#/components/schemas/CareTeamMember' },
          }
        messages:
          { type: array, items: { $ref: '#/components/schemas/Message' } }
        notifications:
          { type: array, items: { $ref: '#/components/schemas/Notification' } }
    UploadPurpose:
      type: string
      enum: [payment_proof, license, doctor_photo, message_attachment]
    Upload:
      type: object
      required: [path]
      properties:
        path: { type: string }
    Specialty:
      type: object
      required: [id, slug, name_ar, name_en]
      properties:
        id: { type: integer }
        slug: { type: string }
        name_ar: { type: string }
        name_en: { type: string }
    SpecialtyList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Specialty' } }
        next_cursor: { type: string, nullable: true }
    DoctorSummary:
      type: object
      required:
        [
          id,
          full_name_ar,
          full_name_en,
          sex,
          specialty,
          years_experience,
          fee_egp,
          is_verified,
        ]
      properties:
        id: { type: string, format: uuid }
        full_name_ar: { type: string }
        full_name_en: { type: string }
        sex: { $ref: '#/components/schemas/Sex' }
        specialty: { $ref: '#/components/schemas/Specialty' }
        years_experience: { type: integer }
        fee_egp: { type: integer }
        is_verified: { type: boolean }
        photo_path:
          description: Present when the doctor has a photo, and changes with it.
          type: string
    DoctorSummaryList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/DoctorSummary' } }
        next_cursor: { type: string, nullable: true }
    DoctorListItem:
      type: object
      required:
        [
          id,
          full_name_ar,
          full_name_en,
          sex,
          specialty,
          years_experience,
          fee_egp,
          is_verified,
          slot_minutes,
          next_slots,
        ]
      properties:
        id: { type: string, format: uuid }
        full_name_ar: { type: string }
        full_name_en: { type: string }
        sex: { $ref: '#/components/schemas/Sex' }
        specialty: { $ref: '#/components/schemas/Specialty' }
        years_experience: { type: integer }
        fee_egp: { type: integer }
        is_verified: { type: boolean }
        photo_path:
          description: Present when the doctor has a photo, and changes with it.
          type: string
        slot_minutes: { type: integer }
        next_slots:
          description: Up to three free slots, all on the day of the first.
          type: array
          items: { $ref: '#/components/schemas/Slot' }
    DoctorList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/DoctorListItem' },
          }
        next_cursor: { type: string, nullable: true }
    Doctor:
      type: object
      required:
        [
          id,
          full_name_ar,
          full_name_en,
          sex,
          specialty,
          years_experience,
          fee_egp,
          is_verified,
          syndicate_no,
          bio_ar,
          bio_en,
          languages,
          slot_minutes,
        ]
      properties:
        id: { type: string, format: uuid }
        full_name_ar: { type: string }
        full_name_en: { type: string }
        sex: { $ref: '#/components/schemas/Sex' }
        specialty: { $ref: '#/components/schemas/Specialty' }
        years_experience: { type: integer }
        fee_egp: { type: integer }
        is_verified: { type: boolean }
        photo_path:
          description: Present when the doctor has a photo, and changes with it.
          type: string
        syndicate_no: { type: string }
        bio_ar: { type: string }
        bio_en: { type: string }
        languages:
          { type: array, items: { $ref: '#/components/schemas/Language' } }
        slot_minutes: { type: integer }
    DoctorStatus:
      type: string
      enum: [draft, pending_review, verified, rejected]
    CredentialsRequest:
      type: object
      required:
        [
          full_name_ar,
          full_name_en,
          sex,
          specialty_id,
          syndicate_no,
          license_image_path,
          years_experience,
          fee_egp,
          bio_ar,
          bio_en,
          languages,
        ]
      properties:
        full_name_ar: { type: string, minLength: 1, maxLength: 100 }
        full_name_en: { type: string, minLength: 1, maxLength: 100 }
        sex: { $ref: '#/components/schemas/Sex' }
        specialty_id: { type: integer, minimum: 1, maximum: 1000 }
        syndicate_no:
          description: 1 to 8 digits.
          type: string
          minLength: 1
          maxLength: 20
        license_image_path: { type: string, maxLength: 200 }
        photo_path: { type: string, maxLength: 200 }
        years_experience: { type: integer, minimum: 0, maximum: 70 }
        fee_egp: { type: integer, minimum: 1, maximum: 20000 }
        bio_ar: { type: string, minLength: 1, maxLength: 1000 }
        bio_en: { type: string, minLength: 1, maxLength: 1000 }
        languages:
          {
            type: array,
            minItems: 1,
            maxItems: 6,
            items: { $ref: '#/components/schemas/Language' },
          }
    CredentialsDraft:
      type: object
      properties:
        full_name_ar: { type: string, maxLength: 100 }
        full_name_en: { type: string, maxLength: 100 }
        sex: { $ref: '#/components/schemas/Sex' }
        specialty_id: { type: integer, minimum: 1, maximum: 1000 }
        syndicate_no:
          description: 1 to 8 digits.
          type: string
          maxLength: 20
        license_image_path: { type: string, maxLength: 200 }
        photo_path: { type: string, maxLength: 200 }
        years_experience: { type: integer, minimum: 0, maximum: 70 }
        fee_egp: { type: integer, minimum: 1, maximum: 20000 }
        bio_ar: { type: string, maxLength: 1000 }
        bio_en: { type: string, maxLength: 1000 }
        languages:
          {
            type: array,
            maxItems: 6,
            items: { $ref: '#/components/schemas/Language' },
          }
    Credentials:
      type: object
      required:
        [
          status,
          slot_minutes,
          is_revoked,
          has_availability,
          has_upcoming_appointments,
        ]
      properties:
        status: { $ref: '#/components/schemas/DoctorStatus' }
        full_name_ar: { type: string, maxLength: 100 }
        full_name_en: { type: string, maxLength: 100 }
        sex: { $ref: '#/components/schemas/Sex' }
        specialty_id: { type: integer, minimum: 1, maximum: 1000 }
        syndicate_no:
          description: 1 to 8 digits.
          type: string
          maxLength: 20
        license_image_path: { type: string, maxLength: 200 }
        photo_path: { type: string, maxLength: 200 }
        years_experience: { type: integer, minimum: 0, maximum: 70 }
        fee_egp: { type: integer, minimum: 1, maximum: 20000 }
        bio_ar: { type: string, maxLength: 1000 }
        bio_en: { type: string, maxLength: 1000 }
        languages:
          {
            type: array,
            maxItems: 6,
            items: { $ref: '#/components/schemas/Language' },
          }
        slot_minutes: { type: integer }
        reject_reason: { type: string }
        is_revoked:
          description: Whether the rejection revoked an earlier verification.
          type: boolean
        submitted_at: { type: string, format: date-time }
        has_availability: { type: boolean }
        has_upcoming_appointments: { type: boolean }
    StaffDoctor:
      type: object
      required:
        [
          doctor,
          status,
          license_image_path,
          submitted_at,
          is_revoked,
          duplicate_doctors,
          upcoming_appointment_count,
        ]
      properties:
        doctor: { $ref: '#/components/schemas/Doctor' }
        status: { $ref: '#/components/schemas/DoctorStatus' }
        license_image_path: { type: string }
        submitted_at: { type: string, format: date-time }
        reject_reason: { type: string }
        is_revoked: { type: boolean }
        duplicate_doctors:
          description: Other verified or pending doctors with the same syndicate number.
          type: array
          items: { $ref: '#/components/schemas/DoctorSummary' }
        upcoming_appointment_count: { type: integer }
    StaffDoctorList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/StaffDoctor' } }
        next_cursor: { type: string, nullable: true }
    StaffSummary:
      type: object
      required:
        [verification_count, payment_count, refund_count, reassignment_count]
      properties:
        verification_count: { type: integer }
        payment_count: { type: integer }
        refund_count: { type: integer }
        reassignment_count:
          description: Upcoming appointments whose doctor cannot attend.
          type: integer
    ApprovalRequest:
      type: object
      properties:
        submitted_at: { type: string, format: date-time }
    ReasonRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 300 }
    Slot:
      type: object
      required: [starts_at, ends_at]
      properties:
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
    SlotList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        next_cursor: { type: string, nullable: true }
    AvailabilityWindow:
      type: object
      description: Cairo wall-clock time. An end_time before start_time lies on the next day.
      required: [weekday, start_time, end_time]
      properties:
        weekday:
          description: 0 is Sunday.
          type: integer
          minimum: 0
          maximum: 6
        start_time: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        end_time:
          { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$' }
    TimeOff:
      type: object
      description: Cairo dates, both included.
      required: [start_date, end_date]
      properties:
        start_date: { type: string, format: date }
        end_date: { type: string, format: date }
    SlotMinutes:
      type: integer
      enum: [15, 20, 30]
    AvailabilityRequest:
      type: object
      required: [slot_minutes, windows]
      properties:
        slot_minutes: { $ref: '#/components/schemas/SlotMinutes' }
        windows:
          {
            type: array,
            maxItems: 56,
            items: { $ref: '#/components/schemas/AvailabilityWindow' },
          }
        time_off:
          {
            type: array,
            maxItems: 50,
            items: { $ref: '#/components/schemas/TimeOff' },
          }
    Availability:
      type: object
      required: [slot_minutes, windows, time_off]
      properties:
        slot_minutes: { $ref: '#/components/schemas/SlotMinutes' }
        windows:
          {
            type: array,
            items: { $ref: '#/components/schemas/AvailabilityWindow' },
          }
        time_off:
          { type: array, items: { $ref: '#/components/schemas/TimeOff' } }
    AvailabilityPreview:
      type: object
      required: [slots, affected_appointments]
      properties:
        slots: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        affected_appointments:
          { type: array, items: { $ref: '#/components/schemas/Appointment' } }
    AppointmentStatus:
      type: string
      enum:
        - pending_payment
        - payment_submitted
        - confirmed
        - in_progress
        - completed
        - cancelled
        - no_show
        - expired
    AppointmentScope:
      type: string
      enum: [upcoming, past, to_sign]
    CancelledBy:
      type: string
      enum: [patient, doctor, system]
    CancellationReason:
      type: string
      enum:
        - patient_request
        - doctor_absent
        - payment_unreviewed
        - visit_not_held
        - account_deleted
    AppointmentRequest:
      type: object
      required: [doctor_id, starts_at, fee_egp]
      properties:
        doctor_id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        reason: { type: string, maxLength: 500 }
        fee_egp:
          description: The fee that the patient saw.
          type: integer
          minimum: 1
          maximum: 100000
    RescheduleRequest:
      type: object
      required: [starts_at]
      properties:
        starts_at: { type: string, format: date-time }
    Appointment:
      type: object
      required:
        [
          id,
          patient_id,
          doctor_id,
          patient,
          doctor,
          status,
          starts_at,
          ends_at,
          reason,
          fee_egp,
          reference,
          created_at,
          change_deadline_at,
          can_reschedule,
          join_opens_at,
          join_closes_at,
          no_show_opens_at,
          call_channel,
          is_other_side_in_call,
          is_doctor_absent,
        ]
      properties:
        id: { type: string, format: uuid }
        patient_id: { type: string, format: uuid }
        doctor_id: { type: string, format: uuid }
        patient: { $ref: '#/components/schemas/PatientSummary' }
        doctor: { $ref: '#/components/schemas/DoctorSummary' }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        reason: { type: string }
        fee_egp: { type: integer }
        reference: { type: string }
        created_at: { type: string, format: date-time }
        hold_expires_at:
          description: Present while pending_payment, and after expiry.
          type: string
          format: date-time
        change_deadline_at:
          description: The last instant at which the patient can reschedule or cancel.
          type: string
          format: date-time
        can_reschedule:
          description: Whether the status and the doctor's verification allow a reschedule until change_deadline_at.
          type: boolean
        join_opens_at: { type: string, format: date-time }
        join_closes_at:
          description: The last instant at which the caller can join or rejoin.
          type: string
          format: date-time
        no_show_opens_at: { type: string, format: date-time }
        call_channel: { type: string }
        patient_joined_at: { type: string, format: date-time }
        doctor_joined_at: { type: string, format: date-time }
        is_other_side_in_call: { type: boolean }
        is_doctor_absent: { type: boolean }
        cancelled_by: { $ref: '#/components/schemas/CancelledBy' }
        cancellation_reason: { $ref: '#/components/schemas/CancellationReason' }
        # The latest attempt. For the patient only, as are refund and reassignment.
        payment: { $ref: '#/components/schemas/Payment' }
        refund: { $ref: '#/components/schemas/Refund' }
        # The open proposal.
        reassignment: { $ref: '#/components/schemas/Reassignment' }
        outcome_id:
          description: The newest signed outcome.
          type: string
          format: uuid
    AppointmentList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Appointment' } }
        next_cursor: { type: string, nullable: true }
    ScheduleCounts:
      type: object
      required: [today_count, week_count, to_sign_count]
      properties:
        today_count: { type: integer }
        week_count:
          description: Today and the next six days.
          type: integer
        to_sign_count: { type: integer }
    ReassignmentStatus:
      type: string
      enum: [proposed, accepted, declined, closed]
    Reassignment:
      type: object
      required:
        [
          id,
          appointment_id,
          from_doctor_id,
          to_doctor_id,
          to_doctor,
          status,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        appointment_id: { type: string, format: uuid }
        from_doctor_id: { type: string, format: uuid }
        to_doctor_id: { type: string, format: uuid }
        to_doctor: { $ref: '#/components/schemas/DoctorSummary' }
        status: { $ref: '#/components/schemas/ReassignmentStatus' }
        created_at: { type: string, format: date-time }
    ReassignmentRequest:
      type: object
      required: [appointment_id, to_doctor_id]
      properties:
        appointment_id: { type: string, format: uuid }
        to_doctor_id: { type: string, format: uuid }
    StaffAppointment:
      type: object
      description: An appointment as staff see it, without the reason for the visit.
      required:
        [
          id,
          reference,
          status,
          starts_at,
          ends_at,
          fee_egp,
          patient_name,
          doctor,
          is_doctor_absent,
          can_reassign,
        ]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        fee_egp: { type: integer }
        patient_name:
          description: Empty after the account is deleted.
          type: string
        doctor: { $ref: '#/components/schemas/DoctorSummary' }
        is_doctor_absent: { type: boolean }
        can_reassign: { type: boolean }
        # The latest proposal.
        reassignment: { $ref: '#/components/schemas/Reassignment' }
    StaffAppointmentList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/StaffAppointment' },
          }
        next_cursor: { type: string, nullable: true }
    StaffAppointmentDetail:
      type: object
      required: [appointment, payments, refunds]
      properties:
        appointment: { $ref: '#/components/schemas/StaffAppointment' }
        patient_phone: { type: string }
        payments:
          { type: array, items: { $ref: '#/components/schemas/Payment' } }
        refunds: { type: array, items: { $ref: '#/components/schemas/Refund' } }
    TransferMethod:
      type: string
      enum: [instapay, wallet, bank]
    ReceivingAccount:
      type: object
      required: [method, address]
      properties:
        method: { $ref: '#/components/schemas/TransferMethod' }
        address: { type: string }
        holder_name: { type: string }
    PaymentInstructions:
      type: object
      required:
        [
          accounts,
          weekdays,
          opening_time,
          closing_time,
          is_open,
          next_confirmation_at,
        ]
      properties:
        accounts:
          {
            type: array,
            items: { $ref: '#/components/schemas/ReceivingAccount' },
          }
        weekdays:
          description: Days on which the team confirms transfers; 0 is Sunday.
          type: array
          items: { type: integer }
        opening_time:
          description: Cairo wall-clock time as HH:MM, as is closing_time.
          type: string
        closing_time: { type: string }
        is_open: { type: boolean }
        next_confirmation_at:
          description: The next working time of the team; the current time while it is open.
          type: string
          format: date-time
    PaymentStatus:
      type: string
      enum: [submitted, confirmed, rejected]
    PaymentRequest:
      type: object
      required: [proof_path, method, sender]
      properties:
        proof_path: { type: string, minLength: 1, maxLength: 200 }
        method: { $ref: '#/components/schemas/TransferMethod' }
        sender:
          description: The number or address that the transfer came from.
          type: string
          minLength: 1
          maxLength: 100
    Payment:
      type: object
      required:
        [
          id,
          appointment_id,
          amount_egp,
          reference,
          status,
          method,
          sender,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        appointment_id: { type: string, format: uuid }
        amount_egp: { type: integer }
        reference: { type: string }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        method: { $ref: '#/components/schemas/TransferMethod' }
        sender: { type: string }
        reject_reason: { type: string }
        created_at: { type: string, format: date-time }
        reviewed_at: { type: string, format: date-time }
    StaffPayment:
      type: object
      required: [payment, appointment, attempt_number]
      properties:
        payment: { $ref: '#/components/schemas/Payment' }
        appointment: { $ref: '#/components/schemas/StaffAppointment' }
        attempt_number:
          description: 1 for the first proof of the appointment.
          type: integer
    StaffPaymentList:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/StaffPayment' } }
        next_cursor: { type: string, nullable: true }
        total_count: { type: integer }
    RefundStatus:
      type: string
      enum: [due, sent]
    RefundDestination:
      type: object
      required: [method, address]
      properties:
        method: { $ref: '#/components/schemas/TransferMethod' }
        address: { type: string, minLength: 1, maxLength: 100 }
    RefundRequest:
      type: object
      required: [payment_id, amount_egp, reason]
      properties:
        payment_id: { type: string, format: uuid }
        amount_egp: { type: integer, minimum: 1, maximum: 100000 }
        reason: { type: string, minLength: 1, maxLength: 300 }
    Refund:
      type: object
      required: [id, payment_id, appointment_id, amount_egp, status, created_at]
      properties:
        id: { type: string, format: uuid }
        payment_id: { type: string, format: uuid }
        appointment_id: { type: string, format: uuid }
        amount_egp: { type: integer }
        status: { $ref: '#/components/schemas/RefundStatus' }
        reason:
          description: Present when staff opened the refund.
          type: string
        destination: { $ref: '#/components/schemas/RefundDestination' }
        created_at: { type: string, format: date-time }
        sent_at: { type: string, format: date-time }
    StaffRefund:
      type: object
      required: [refund, payment, appointment]
      properties:
        refund: { $ref: '#/components/schemas/Refund' }
        payment: { $ref: '#/components/schemas/Payment' }
        appointment: { $ref: '#/components/schemas/StaffAppointment' }
    StaffRefundList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/StaffRefund' } }
        next_cursor: { type: string, nullable: true }
    Prescription:
      type: object
      required: [drug, dose, duration]
      properties:
        drug: { type: string, maxLength: 200 }
        dose: { type: string, maxLength: 200 }
        duration: { type: string, maxLength: 100 }
    OutcomeRequest:
      type: object
      description: A draft may be incomplete. Signing needs a diagnosis, and a drug in each prescription.
      required: [diagnosis, advice, prescriptions, follow_up]
      properties:
        diagnosis: { type: string, maxLength: 2000 }
        advice: { type: string, maxLength: 4000 }
        prescriptions:
          {
            type: array,
            maxItems: 30,
            items: { $ref: '#/components/schemas/Prescription' },
          }
        follow_up: { type: string, maxLength: 2000 }
        corrects_outcome_id: { type: string, format: uuid }
    OutcomeStatus:
      type: string
      enum: [draft, signed]
    OutcomeAuthor:
      type: object
      description: The doctor as of signing.
      required: [id, full_name_ar, full_name_en, sex, specialty, syndicate_no]
      properties:
        id: { type: string, format: uuid }
        full_name_ar: { type: string }
        full_name_en: { type: string }
        sex: { $ref: '#/components/schemas/Sex' }
        specialty: { $ref: '#/components/schemas/Specialty' }
        syndicate_no: { type: string }
    Outcome:
      type: object
      required:
        [
          id,
          appointment_id,
          patient_id,
          status,
          diagnosis,
          advice,
          prescriptions,
          follow_up,
          doctor,
          patient_name,
          patient_birth_date,
          visit_starts_at,
          updated_at,
        ]
      properties:
        id: { type: string, format: uuid }
        appointment_id: { type: string, format: uuid }
        patient_id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/OutcomeStatus' }
        diagnosis: { type: string }
        advice: { type: string }
        prescriptions:
          { type: array, items: { $ref: '#/components/schemas/Prescription' } }
        follow_up: { type: string }
        doctor: { $ref: '#/components/schemas/OutcomeAuthor' }
        patient_name: { type: string }
        patient_birth_date: { type: string, format: date }
        visit_starts_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
        signed_at: { type: string, format: date-time }
        corrects_outcome_id: { type: string, format: uuid }
        superseded_by_outcome_id: { type: string, format: uuid }
    OutcomeList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Outcome' } }
        next_cursor: { type: string, nullable: true }
    CareTeamMember:
      type: object
      required: [doctor_id, doctor, granted_at]
      properties:
        doctor_id: { type: string, format: uuid }
        doctor: { $ref: '#/components/schemas/DoctorSummary' }
        granted_at: { type: string, format: date-time }
        revoked_at: { type: string, format: date-time }
        last_opened_at: { type: string, format: date-time }
    CareTeam:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/CareTeamMember' },
          }
        next_cursor: { type: string, nullable: true }
    ThreadClosedReason:
      type: string
      enum: [follow_up_ended, no_booking, doctor_unavailable]
    ThreadRequest:
      type: object
      required: [participant_id]
      properties:
        participant_id: { type: string, format: uuid }
    Thread:
      type: object
      required:
        [
          id,
          patient,
          doctor,
          is_open,
          unread_count,
          last_sequence_number,
          other_read_sequence_number,
        ]
      properties:
        id: { type: string, format: uuid }
        patient: { $ref: '#/components/schemas/PatientSummary' }
        doctor: { $ref: '#/components/schemas/DoctorSummary' }
        is_open: { type: boolean }
        closes_at:
          description: Absent while the pair has an upcoming or running appointment.
          type: string
          format: date-time
        closed_reason: { $ref: '#/components/schemas/ThreadClosedReason' }
        last_message: { $ref: '#/components/schemas/Message' }
        unread_count: { type: integer }
        last_sequence_number: { type: integer, format: int64 }
        other_read_sequence_number:
          description: The other participant has read every message up to this number.
          type: integer
          format: int64
    ThreadList:
      type: object
      required: [items, next_cursor, unread_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        next_cursor: { type: string, nullable: true }
        unread_count: { type: integer }
    Message:
      type: object
      required:
        [
          id,
          thread_id,
          sequence_number,
          sender_id,
          client_message_id,
          body,
          sent_at,
        ]
      properties:
        id: { type: string, format: uuid }
        thread_id: { type: string, format: uuid }
        sequence_number: { type: integer, format: int64 }
        sender_id: { type: string, format: uuid }
        client_message_id: { type: string }
        body: { type: string }
        attachment_path: { type: string }
        sent_at: { type: string, format: date-time }
        read_at: { type: string, format: date-time }
    MessageList:
      type: object
      required: [items, next_cursor, thread]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        next_cursor: { type: string, nullable: true }
        thread: { $ref: '#/components/schemas/Thread' }
    NotificationKind:
      type: string
      enum:
        - appointment_booked
        - appointment_rescheduled
        - appointment_cancelled
        - appointment_completed
        - appointment_missed
        - hold_expired
        - payment_confirmed
        - payment_rejected
        - refund_due
        - refund_sent
        - doctor_absent
        - reassignment_proposed
        - reassigned_to_you
        - reassigned_from_you
        - call_waiting
        - message_received
        - outcome_signed
        - credentials_approved
        - credentials_rejected
        - verification_revoked
    Notification:
      type: object
      description: Holds identifiers only. The app words each kind in the language of the user.
      required: [id, kind, created_at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        appointment_id: { type: string, format: uuid }
        outcome_id: { type: string, format: uuid }
        thread_id: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        read_at: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, next_cursor, unread_count]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Notification' } }
        next_cursor: { type: string, nullable: true }
        unread_count: { type: integer }
    NotificationReadRequest:
      type: object
      properties:
        ids:
          { type: array, maxItems: 100, items: { type: string, format: uuid } }
    PushTokenRequest:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
    IceServer:
      type: object
      required: [urls, username, credential]
      properties:
        urls: { type: array, items: { type: string } }
        username: { type: string }
        credential: { type: string }
    CallAccess:
      type: object
      required: [call_channel, connection_id, ice_servers, appointment]
      properties:
        call_channel: { type: string }
        connection_id: { type: string, format: uuid }
        ice_servers:
          { type: array, items: { $ref: '#/components/schemas/IceServer' } }
        appointment: { $ref: '#/components/schemas/Appointment' }

    # Socket.IO payloads. events.md lists the events.
    Acknowledgement:
      type: object
      properties:
        error: { $ref: '#/components/schemas/Error' }
    Resource:
      type: string
      enum:
        - me
        - credentials
        - appointments
        - outcomes
        - care_team
        - threads
        - notifications
        - staff
    ResourceChangedEvent:
      type: object
      description: Tells the app which of its queries to fetch again.
      required: [resources]
      properties:
        resources:
          { type: array, items: { $ref: '#/components/schemas/Resource' } }
    ThreadJoinRequest:
      type: object
      required: [thread_id]
      properties:
        thread_id: { type: string, format: uuid }
    ThreadJoinAcknowledgement:
      type: object
      properties:
        error: { $ref: '#/components/schemas/Error' }
        last_sequence_number: { type: integer, format: int64 }
    MessageSendRequest:
      type: object
      required: [thread_id, client_message_id]
      properties:
        thread_id: { type: string, format: uuid }
        client_message_id: { type: string, minLength: 1, maxLength: 64 }
        body:
          description: At most 2,000 code points.
          type: string
        attachment_path: { type: string, maxLength: 200 }
    MessageSendAcknowledgement:
      type: object
      properties:
        error: { $ref: '#/components/schemas/Error' }
        message: { $ref: '#/components/schemas/Message' }
    MessageReadRequest:
      type: object
      required: [thread_id, sequence_number]
      properties:
        thread_id: { type: string, format: uuid }
        sequence_number: { type: integer, format: int64, minimum: 1 }
    MessageReadEvent:
      type: object
      required: [thread_id, reader_id, sequence_number, read_at]
      properties:
        thread_id: { type: string, format: uuid }
        reader_id: { type: string, format: uuid }
        sequence_number: { type: integer, format: int64 }
        read_at: { type: string, format: date-time }
    CallConnection:
      description: One device's entry into a call. Payload of `call:leave` and `call:replaced`.
      type: object
      required: [call_channel, connection_id]
      properties:
        call_channel: { type: string, minLength: 1, maxLength: 64 }
        connection_id: { type: string, format: uuid }
    CallVideoState:
      description: '`paused`: the app is in the background. `suspended`: the network cannot carry video.'
      type: string
      enum: [active, disabled, paused, suspended]
    CallMediaState:
      type: object
      required: [is_muted, is_audio_only, video_state]
      properties:
        is_muted: { type: boolean }
        is_audio_only:
          { type: boolean, description: Asks both sides to stop sending video. }
        video_state: { $ref: '#/components/schemas/CallVideoState' }
    CallUpdate:
      description: Payload of `call:update`, sent on each change and every 10 seconds. It renews the sender's presence.
      type: object
      required: [call_channel, connection_id, media_state]
      properties:
        call_channel: { type: string, minLength: 1, maxLength: 64 }
        connection_id: { type: string, format: uuid }
        media_state: { $ref: '#/components/schemas/CallMediaState' }
    CallPresence:
      description: '`absent`: no recent `call:update`. `left`: hung up.'
      type: string
      enum: [present, absent, left]
    CallParticipant:
      description: The other side of a call. Payload of `call:participant`.
      type: object
      required: [call_channel, connection_id, version, presence, media_state]
      properties:
        call_channel: { type: string, minLength: 1, maxLength: 64 }
        connection_id: { type: string, format: uuid }
        version:
          {
            type: integer,
            description: 'Increases with each change. A lower version is stale.',
          }
        presence: { $ref: '#/components/schemas/CallPresence' }
        media_state: { $ref: '#/components/schemas/CallMediaState' }
    CallUpdateAcknowledgement:
      type: object
      properties:
        error: { $ref: '#/components/schemas/Error' }
        other_participant: { $ref: '#/components/schemas/CallParticipant' }
    CallSignalType:
      type: string
      enum: [offer, answer, candidate, restart_request]
    CallCandidate:
      type: object
      required: [candidate, sdp_m_line_index]
      properties:
        candidate: { type: string, minLength: 1, maxLength: 1024 }
        sdp_m_line_index: { type: integer, minimum: 0, maximum: 15 }
    CallSignal:
      description: Payload of `call:signal`, relayed unchanged. The doctor sends offers; the patient sends answers and restart requests.
      type: object
      required:
        [
          call_channel,
          connection_id,
          recipient_connection_id,
          type,
          generation,
          offer_number,
        ]
      properties:
        call_channel: { type: string, minLength: 1, maxLength: 64 }
        connection_id: { type: string, format: uuid }
        recipient_connection_id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CallSignalType' }
        generation:
          {
            type: integer,
            minimum: 0,
            maximum: 1000000,
            description: Increases with each new peer connection of the doctor.,
          }
        offer_number:
          {
            type: integer,
            minimum: 0,
            maximum: 1000000,
            description: The offer that this signal belongs to.,
          }
        sdp:
          {
            type: string,
            minLength: 1,
            maxLength: 32768,
            description: Required for `offer` and `answer`.,
          }
        candidate: { $ref: '#/components/schemas/CallCandidate' }
