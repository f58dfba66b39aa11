import { type ErrorCode, getErrorCode } from './errors';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  // Any request
  network_unavailable: 'We could not reach the server. Check your connection and try again.',
  request_timeout: 'The server took too long to answer. Try again.',
  server_failure: 'The server is having trouble. Try again in a few minutes.',
  unexpected_response: 'This network may need you to sign in to it first. Check it and try again.',
  invalid_request: 'The server could not accept these details. Check them and try again.',
  payload_too_large: 'This is too large to send.',
  forbidden: 'You do not have access to this. Ask your admin if you need it.',
  not_found: 'This is no longer available.',
  service_unavailable: 'The server is not available right now. Try again in a few minutes.',

  // Accounts
  invalid_credentials: 'That email and password do not match. Check them and try again.',
  invalid_token: 'You have been signed out. Sign in again to continue.',
  email_taken: 'This email already has an account. Sign in instead.',
  server_not_found: 'No Shiftproof server answered. Check the address and your connection.',
  registration_closed: 'This server is by invite only. Ask your admin for an invite.',
  already_member: 'This email already belongs to a member of the organisation.',
  invite_invalid: 'That code does not match. Check it, and use the email that it was sent to.',
  invite_expired: 'This invite has expired. Ask your admin for a new one.',
  invite_used: 'This invite has already been used. If that was you, sign in.',
  invite_revoked: 'This invite was withdrawn or replaced. Use a newer email, or ask your admin.',
  reset_code_invalid: 'That code does not match. Check it against the email.',
  reset_code_expired: 'This code has expired. Send yourself a new one.',
  reset_code_used: 'This code has already been used. Sign in, or send yourself a new one.',
  wrong_password: 'That is not your current password.',
  sso_cancelled: 'Single sign-on was cancelled. Try again, or use a password.',
  sso_failed: 'Single sign-on did not work. Try again, or ask your admin.',
  sso_email_unverified: 'Your sign-on provider has not verified your email. Ask your admin.',
  rate_limited: 'Too many attempts. Wait 5 minutes, then try again.',

  // Members
  last_admin: 'An organisation needs an admin. Make someone else an admin first.',
  account_deleted: 'Your account has been deleted, and its data erased from this phone.',

  // Sync
  user_mismatch: 'This change belongs to another account. It will sync when they sign in.',
  invalid_entry: 'The server could not accept this change.',
  invalid_cursor: 'This phone needs to download its data again.',
  missing_reference: 'Something that this change depends on is no longer on the server.',

  // Media
  invalid_media_file: 'This image could not be read. Take it again.',
  media_already_uploaded: 'A different copy of this image is already on the server.',
  media_limit_reached: 'You can add up to 5 photos. Remove one to add another.',
  evidence_locked: 'This photo is proof of finished work, so it cannot be removed.',
  camera_denied: 'Shiftproof needs the camera to take photos as evidence. Allow it in Settings.',
  camera_unavailable: 'The camera could not be opened. Close other camera apps and try again.',
  photo_too_large: 'This photo could not be made small enough. Take it again.',

  // Exports
  invalid_pack_period: 'Choose a period of up to 92 days that ends today or earlier.',
  export_too_large: 'One PDF holds up to 1,000 photos and 15,000 answers. Choose fewer days.',
  pack_queue_full: 'You already have 3 packs on the way. Wait for one to finish.',
  pack_expired: 'This pack is no longer on the server. Create it again.',
  download_failed: 'The download stopped. Check your connection and free space, then try again.',

  // Sites and templates
  import_too_large: 'This file is too large. The limit is 1 MB, 1,000 rows and 50 columns.',
  import_not_utf8: 'This file is in a format that cannot be read. Save it as CSV UTF-8 or XLSX.',
  import_unreadable: 'This is not a workbook that can be read. Save it as XLSX or CSV UTF-8.',
  import_empty: 'This file has no rows.',
  region_in_use: 'Move the sites in this region to another one first.',

  // Clock
  already_clocked_in: 'You were already clocked in at that time.',
  already_clocked_out: 'You have already clocked out of this shift.',
  clock_out_before_clock_in: 'The time you left cannot be before the time you clocked in.',
  clock_reason_required: 'A reason is needed when you are outside the zone or have no location.',

  // Time reviews
  own_time_review: 'Another supervisor or an admin has to review your own time.',
  correction_required: 'There is no clock-out. Correct the times to say when this shift ended.',
  invalid_correction: 'The end must be after the start, within 24 hours of it, and in the past.',

  // Checklists
  required_item_unanswered: 'A required item has no answer yet.',

  // Tasks and handover
  invalid_status_transition: 'This task cannot be moved to that status.',
  task_photo_required: 'Add a photo of the fix before you mark this task done.',
  task_already_assigned: 'Someone else has already taken this task.',
  assignee_unavailable: 'That person no longer works at this site. Choose someone else.',
};

const FALLBACK_MESSAGE = 'Something went wrong. Your saved work is safe. Try again.';

export function describeErrorCode(code: string | undefined): string {
  return code && code in ERROR_MESSAGES ? ERROR_MESSAGES[code as ErrorCode] : FALLBACK_MESSAGE;
}

/** Returns what happened and what to do next, in the user's words. */
export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
