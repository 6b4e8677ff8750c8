import type { Translations } from '../it';

export const errors: Translations['errors'] = {
  timeout: 'The server did not answer in time. Try again in a moment.',
  network_error: 'We cannot reach Salpa. Check your connection and try again.',
  unauthorized: 'Your session has expired. Sign in again to continue.',
  invalid_code: 'Code not valid. Check it or ask for a new one.',
  invalid_signature: 'We could not verify the request.',
  forbidden: 'This account is not allowed to do that.',
  not_found: 'What you are looking for is no longer available.',
  method_not_allowed: 'That is not available. Update the app and try again.',
  payload_too_large: 'That is too large to send.',
  unsupported_file_type: 'That type of file is not supported.',
  validation_failed: 'Some details are not valid. Check them and try again.',
  invalid_email: 'Check the email address: it does not look valid.',
  invalid_date: 'One of the dates does not exist or has passed. Check the day, month and year.',
  invalid_party:
    'A party has 1 to 9 people, with at least one adult and at most one infant per adult.',
  text_not_understood:
    'I could not tell what holiday you are after. Try naming a place, a time or who is going.',
  rate_limited: 'Too many requests in a short time. Wait a few minutes and try again.',
  internal_error: 'There was a problem on our side. Try again shortly.',
  service_unavailable: 'Salpa is not available right now. Try again shortly.',
  mail_unavailable: 'We cannot send the email right now. Try again shortly.',
  gateway_unavailable:
    'Card payments are not responding. Your booking is safe: try again or choose bank transfer.',
  flight_sold_out: 'The flight is full for this departure. Try another date.',
  hotel_sold_out: 'The hotel is full for this departure. Try another date.',
  party_too_large: 'No room fits your whole party. You can split it into two bookings.',
  sales_closed: 'Sales for this departure have closed. Try another date.',
  withdrawn: 'This departure is no longer on sale. Try another date.',
  option_unavailable: 'The room, board or an extra you chose is no longer available.',
  price_changed: 'The price has changed. Check the new total before you continue.',
  plan_changed: 'The payment dates have changed. Choose how to pay again.',
  terms_changed: 'The booking conditions have been updated. Read and accept them again.',
  terms_unavailable: 'Bookings are not open yet. Try again later.',
  idempotency_conflict: 'An earlier request has already arrived. Check your bookings.',
  unpaid_booking_limit_reached:
    'You already have three bookings awaiting payment. Pay or cancel one to continue.',
  booking_cancelled: 'This booking has been cancelled.',
  booking_already_paid: 'This booking is already paid in full.',
  cancellation_requires_support: 'To cancel a booking with payments on it, write to support.',
  invalid_payment_amount: 'The amount to pay has changed. Check it and try again.',
  card_unavailable: 'Card payment is not available. You can pay by bank transfer.',
  account_has_open_booking:
    'You have an open booking. You can delete your account after you return or cancel.',
  account_has_refund_due:
    'We still owe you a refund. You can delete your account once you receive it.',
  traveller_limit_reached: 'You can save up to 20 travellers. Remove one to add another.',
  state_conflict: 'Something changed in the meantime. Refresh and try again.',
};
