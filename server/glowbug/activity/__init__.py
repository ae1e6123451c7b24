"""The local dates on which a learner was active."""
