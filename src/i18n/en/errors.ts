import type { ErrorTexts } from '../errorTexts';

export const errors = {
  codes: {
    network: 'We can’t reach Tammeni. Check your connection and try again.',
    timeout: 'The connection is too slow. Try again.',
    unknown: 'Something went wrong. Try again.',
    invalid_request: 'Some details need fixing. Check them and try again.',
    unauthenticated: 'Your session has ended. Sign in again.',
    invalid_identity_token:
      'We couldn’t confirm your account. Try signing in again.',
    forbidden: 'Your account doesn’t have access to this.',
    not_found: 'This is no longer available.',
    payload_too_large: 'This is too large to send.',
    rate_limited: 'Too many attempts. Wait a moment and try again.',
    internal_error: 'Something went wrong on our side. Try again in a moment.',
    service_unavailable:
      'Tammeni is briefly unavailable. Try again in a moment.',
    identity_provider_unavailable:
      'Sign-in is briefly unavailable. Try again in a moment.',
    stale_state:
      'This changed a moment ago, so we refreshed it. Take another look.',
    idempotency_key_reused:
      'Your earlier attempt already went through. Check it before trying again.',
    role_locked: 'The account type can’t change after your details are saved.',
    profile_required: 'Complete your profile before booking.',
    invalid_image: 'We couldn’t read this image. Choose another one.',
    image_too_large: 'This image is too large. Choose one under 5 MB.',
    own_item_review: 'This one is yours, so a colleague has to review it.',
    doctor_not_verified: 'This doctor’s account isn’t verified right now.',
    syndicate_number_taken:
      'A verified doctor already has this syndicate number.',
    has_upcoming_appointments:
      'These details can’t change while you have upcoming appointments.',
    slot_taken: 'Slot just taken',
    slot_unavailable: 'This time is no longer offered. Choose another one.',
    patient_overlap: 'You already have an appointment at this time.',
    fee_changed: 'The fee has changed. Check the new fee and confirm again.',
    too_many_unconfirmed:
      'You have 3 unconfirmed appointments. Book again once one is confirmed or released.',
    change_deadline_passed:
      'Appointments can be changed or cancelled up to 12 hours before the start.',
    already_reviewed: 'A colleague has already handled this.',
    already_refunded: 'This payment already has a refund.',
    refund_destination_required:
      'We need to know where to send the refund first.',
    proposal_already_open: 'The patient hasn’t answered the last proposal yet.',
    proposal_closed: 'This proposal is no longer open.',
    doctor_unavailable: 'This doctor is no longer free at that time.',
    join_not_open: 'The call opens 10 minutes before the start.',
    join_closed: 'The time to join this call has passed.',
    not_in_call: 'You’re no longer in this call. Join again.',
    call_replaced: 'You joined this call from another device.',
    call_ended: 'This visit has ended.',
    both_must_join:
      'A visit can be completed only after you both joined the call.',
    no_show_not_allowed:
      'A no-show can be recorded from the call, 15 minutes after the start, if the patient never joined.',
    message_empty: 'Write a message or add an image.',
    message_too_long: 'A message can have up to 2,000 characters.',
    thread_closed: 'This conversation is closed. A new booking opens it again.',
    booking_required: 'Messaging opens once there is a booking.',
    invalid_attachment: 'This image can’t be sent. Add it again.',
    record_not_shared: 'The patient isn’t sharing their record with you.',
    outcome_signed:
      'A signed outcome can’t be edited. Write a correction instead.',
    outcome_not_allowed:
      'An outcome can be written only for a visit that took place.',
  },
  fields: {
    required: 'This is required.',
    invalid: 'This doesn’t look right. Check it.',
    too_short: 'This is too short.',
    too_long: 'This is too long. Shorten it.',
    too_small: 'This number is too small.',
    too_large: 'This number is too large.',
    invalid_phone: 'Enter a valid mobile number, such as 01012345678.',
    underage: 'You must be 18 or older to use Tammeni.',
    consent_required: 'We need your consent to continue.',
    invalid_image: 'Add this image again.',
    windows_overlap: 'These hours overlap another period.',
    window_too_short: 'This period is shorter than one visit.',
    end_before_start: 'The end can’t be before the start.',
    in_the_past: 'This date has passed.',
  },
} as const satisfies ErrorTexts;
