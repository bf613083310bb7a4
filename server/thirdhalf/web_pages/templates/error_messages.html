{% set name_errors = {
  "name_required": "Add your name, so the group knows who voted.",
  "name_too_long": "Use 30 characters or fewer.",
  "name_taken": "Someone here already has that name. Add an initial, or if it was you, ask the organiser for your personal link.",
} %}
{% set voting_closed = "Voting has closed, so that tap wasn't counted." %}
{% set page_errors = {
  "session_locked": voting_closed,
  "session_restaurant_voting": voting_closed,
  "session_finalised": voting_closed,
  "session_cancelled": voting_closed,
  "session_done": voting_closed,
  "session_voting": "Voting on times is open again, so that tap wasn't counted.",
  "session_started": "The game has started, so answers can't change now.",
  "slot_not_found": "The times have changed. Pick yours again.",
  "option_not_found": "The restaurants have changed. Pick yours again.",
  "participant_not_found": "Your earlier answer was removed. Answer again first.",
  "too_many_participants": "This session can't take any more people.",
  "too_many_answers": "A lot of answers came from this network, so that one wasn't saved. Try again in 5 minutes.",
} %}
{% set email_errors = {
  "email_invalid": "Enter an email like name@example.com.",
  "too_many_emails": "We've sent a lot of emails just now. Check your inbox, or try again in an hour.",
} %}
