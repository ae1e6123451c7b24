"""Store subscriptions and operator grants, from which a user's plan is derived."""
