export const common = {
  back: 'Back',
  backToRecipes: 'Back to My Recipes',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  next: 'Next',
  off: 'Off',
  on: 'On',
  quoted: '“{{text}}”',
  retry: 'Retry',
  tooLong: 'That is too long. Use {{limit}} characters at most.',
};

export const errors = {
  network: 'Could not reach Tamarindo. Check your connection and try again.',
  storage_failed: 'Could not save on this phone. Free up some space and try again.',
  draft_changed: 'You changed the draft meanwhile, so the reply was not applied.',
  invalid_request: 'That request was not accepted. Check what you entered and try again.',
  invalid_link: 'That is not a link to an Instagram video.',
  invalid_code: 'That code is wrong or has expired. Try again, or get a new one.',
  unauthorized: 'Your session has ended. Please sign in again.',
  not_found: 'That is no longer there.',
  recipe_deleted: 'That recipe was deleted.',
  payload_too_large: 'That is too large to send. Shorten it and try again.',
  rate_limited: 'Too many tries for now.',
  daily_limit: 'You have used all of today’s requests.',
  service_limit: 'The assistant is fully booked for today.',
  recipe_limit: 'Your cookbook is full. Delete some recipes so that new ones can sync.',
  import_limit: 'Several videos are being imported already. Wait for one to finish.',
  mail_unavailable: 'We could not send the email. Try again in a moment.',
  ai_unavailable: 'The assistant is not available right now. Try again in a moment.',
  ai_timeout: 'The assistant took too long to answer. Try again.',
  ai_refused: 'The assistant cannot help with that. Try rephrasing it.',
  ai_invalid_reply: 'The recipe did not come out right. Try again.',
  wishes_not_met:
    'The recipe did not fit your diet or the foods you avoid, so we left it out. Try again.',
  service_unavailable: 'Tamarindo is not answering right now. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Try again.',
};

export const time = {
  hours: '{{value}} h',
  minutes: '{{value}} min',
  seconds: '{{value}} s',
  /** Joins the parts of "1 h 5 min". */
  separator: ' ',
  resetsToday: 'The limit resets today at {{time}}.',
  resetsTomorrow: 'The limit resets tomorrow at {{time}}.',
};

export const crash = {
  title: 'Something boiled over',
  message: 'The app hit a problem. Your recipes and drafts are still here.',
};
